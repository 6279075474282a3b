import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { Text, type Tone } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface DialogActionProps {
  icon: IconName;
  label: string;
  tone: Tone;
  onPress: () => void;
}

/** A lesser action inside a dialog, which leaves the buttons at its foot to saving and leaving. */
export function DialogAction({ icon, label, tone, onPress }: DialogActionProps): ReactNode {
  return (
    <Touchable className="min-h-11 flex-row items-center gap-2 rounded-xl p-1" onPress={onPress}>
      <Icon name={icon} size={20} tone={tone} />
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
