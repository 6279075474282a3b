import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { MAX_LABEL_FONT_SCALE, useFieldGrowth } from './useFieldGrowth';

const MIN_HEIGHT = 50;

const STATES = {
  idle: { border: 'border border-outline', tone: 'muted' },
  active: { border: 'border-2 border-primary', tone: 'primary' },
  invalid: { border: 'border-2 border-danger', tone: 'danger' },
} as const;

interface FieldFrameProps {
  label: string;
  active: boolean;
  invalid?: boolean;
  /** "column" stretches the control without `grow`, which on phones would fill the parent's row. */
  direction?: 'row' | 'column';
  children: ReactNode;
}

/** The outline and label of a text field, around a control that names itself. */
export function FieldFrame({
  label,
  active,
  invalid,
  direction = 'row',
  children,
}: FieldFrameProps): ReactNode {
  const { border, tone } = STATES[invalid ? 'invalid' : active ? 'active' : 'idle'];
  const { extraHeight, extraMarginTop } = useFieldGrowth();
  return (
    <View style={{ marginTop: 6 + extraMarginTop }}>
      <View className={clsx('absolute inset-0 rounded-xl bg-card', border)} />
      <View style={{ minHeight: MIN_HEIGHT + extraHeight, flexDirection: direction }}>
        {children}
      </View>
      <View aria-hidden pointerEvents="none" className="absolute -top-4 left-3 h-8 justify-center">
        <View className="absolute inset-x-0 top-4 h-1 bg-card" />
        <View>
          <Text
            variant="tiny"
            tone={tone}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            className="px-1"
            style={{ fontWeight: '400' }}>
            {label}
          </Text>
        </View>
      </View>
    </View>
  );
}
