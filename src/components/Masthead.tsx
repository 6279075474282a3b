import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/app/navigation';

import { COLUMN, WIDE_COLUMN } from './column';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Wave } from './Wave';

export interface MastheadProps {
  title: string;
  /** A line of text, or a control such as the project switcher. */
  subtitle?: ReactNode;
  exit?: 'back' | 'close' | 'none';
  onBack?: () => void;
  /** Icon buttons with the tone `onBrand`. */
  actions?: ReactNode;
  wide?: boolean;
}

export const Masthead = memo(function Masthead({
  title,
  subtitle,
  exit = 'back',
  onBack = goBack,
  actions,
  wide,
}: MastheadProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Wave>
      <View
        className={clsx(
          wide ? WIDE_COLUMN : COLUMN,
          'min-h-20 flex-row items-center gap-1 pb-2 pt-4'
        )}>
        {exit !== 'none' && (
          <IconButton
            icon={exit === 'back' ? 'arrow-left' : 'close'}
            label={t(`common.${exit}`)}
            tone="onBrand"
            className="-ml-2"
            onPress={onBack}
          />
        )}
        <View className="flex-1">
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            tone="onBrand"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="small" tone="onBrand" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        <View className="-mr-2 flex-row">{actions}</View>
      </View>
    </Wave>
  );
});
