import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import type { TabRoutes } from './routes';

const ICONS = {
  Agenda: 'calendar-text-outline',
  Commissions: 'account-group-outline',
  Polls: 'poll',
  Settings: 'cog-outline',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="navigation"
      className="border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-readable flex-row self-center">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          const tone = isSelected ? 'primary' : 'muted';
          const onPress = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              className="shrink grow items-center gap-0.5 rounded-xl py-2"
              onPress={onPress}>
              <View
                className={clsx(
                  'h-8 w-14 items-center justify-center rounded-2xl',
                  isSelected ? 'bg-primary-soft' : 'bg-card'
                )}>
                <Icon name={ICONS[name]} size={24} tone={tone} />
              </View>
              {/* Four labels share the width, so their font scale is limited. */}
              <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
