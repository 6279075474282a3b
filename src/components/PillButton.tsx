import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
}

/** A small outlined action, such as "Today". Its touch target extends above and below the outline. */
export function PillButton({ label, icon, className, ...rest }: PillButtonProps): ReactNode {
  return (
    <Touchable
      className={clsx(
        'min-h-11 max-w-full justify-center rounded-3xl py-1',
        rest.disabled && 'opacity-40',
        className
      )}
      {...rest}>
      <View className="flex-row items-center gap-1 rounded-3xl border border-primary-line px-3 py-1.5">
        {icon && <Icon name={icon} size={16} tone="primary" />}
        <Text variant="tag" tone="primary" className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
