import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

/** The project's name under the greeting. Its touch target is taller than the line that it takes. */
export function ProjectButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('agenda.projects.switch', { name })}
      className="-my-3 max-w-full flex-row items-center gap-1 self-start rounded-xl py-3"
      onPress={onPress}>
      <Text
        variant="small"
        tone="onBrand"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        className="shrink">
        {name}
      </Text>
      <Icon name="chevron-down" size={18} tone="onBrand" />
    </Touchable>
  );
}
