import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  label: string;
  /** An option with an icon shows only that. */
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Set it inside a row: on phones, options that grow would take the row's entire width. */
  fitContent?: boolean;
}

/** A pill that switches between two or three options. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  fitContent,
}: SegmentsProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="max-w-full flex-row flex-wrap rounded-3xl bg-primary-soft px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            className={clsx('shrink rounded-3xl py-1', !fitContent && 'grow')}
            onPress={() => onChange(option.value)}>
            <View
              className={clsx(
                'min-h-9 min-w-11 grow items-center justify-center rounded-3xl',
                !option.icon && 'px-3',
                isSelected ? 'bg-selected' : 'bg-primary-soft'
              )}>
              {option.icon ? (
                <Icon name={option.icon} size={20} tone={tone} />
              ) : (
                <Text variant="label" tone={tone} className="max-w-full text-center">
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
