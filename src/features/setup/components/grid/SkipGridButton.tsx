import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

/** Lets a keyboard bypass the grid's tab stops. It is visible only while it has the focus. */
export function SkipGridButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      className="absolute bottom-1 min-h-11 max-w-full justify-center rounded-3xl bg-primary px-4 opacity-0 focus:opacity-100"
      style={{ pointerEvents: 'none' }}
      onPress={onPress}>
      <Text variant="label" tone="onPrimary">
        {t('setup.grid.skip')}
      </Text>
    </Touchable>
  );
}
