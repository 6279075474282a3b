import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface RadioRowProps {
  label: string;
  detail?: string;
  checked: boolean;
  onPress: () => void;
}

export function RadioRow({ label, detail, checked, ...rest }: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      className="min-h-14 flex-row items-center gap-4 px-4 py-2"
      {...rest}>
      <Icon
        name={checked ? 'radiobox-marked' : 'radiobox-blank'}
        tone={checked ? 'primary' : 'muted'}
      />
      <View className="flex-1">
        <RowText title={label} detail={detail} />
      </View>
    </Touchable>
  );
}
