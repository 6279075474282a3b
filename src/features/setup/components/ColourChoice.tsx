import { type Colour, COLOURS } from '@quorate/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTints } from '@/theme/usePalette';

export function ColourChoice({
  value,
  onChange,
}: {
  value: Colour;
  onChange: (colour: Colour) => void;
}): ReactNode {
  const { t } = useTranslation();
  const tints = useTints();
  const isCompact = useIsCompactLayout();
  return (
    <View role="radiogroup" aria-label={t('setup.colour')} className="flex-row flex-wrap">
      {COLOURS.map((colour) => {
        const chosen = colour === value;
        return (
          <Touchable
            key={colour}
            role="radio"
            aria-checked={chosen}
            className={clsx(
              'items-center gap-1 rounded-xl px-1 py-2',
              isCompact ? 'min-w-[50%]' : 'min-w-[25%]'
            )}
            style={chosen && { backgroundColor: tints[colour].soft }}
            onPress={() => onChange(colour)}>
            <View
              className="size-8 items-center justify-center rounded-full"
              style={{ backgroundColor: tints[colour].solid }}>
              {chosen && <Icon name="check" size={20} tone="onBrand" />}
            </View>
            <Text variant="tiny" tone={chosen ? 'ink' : 'muted'}>
              {t(`setup.colours.${colour}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
