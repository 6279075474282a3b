import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Row } from './Row';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  detail?: string;
  leading?: ReactNode;
  on: boolean;
  disabled?: boolean;
  onChange: (on: boolean) => void;
}

/** A switch whose whole row can be tapped. */
export function SwitchRow({ label, on, disabled, onChange, ...row }: SwitchRowProps): ReactNode {
  // In a browser the switch is a real input, and a label element passes a click on to it.
  if (Platform.OS === 'web') {
    const input = (
      <Switch aria-label={label} value={on} disabled={disabled} onValueChange={onChange} />
    );
    return (
      <label className="cursor-pointer select-none active:opacity-60">
        <Row title={label} trailing={input} {...row} />
      </label>
    );
  }
  const drawing = (
    <View aria-hidden pointerEvents="none">
      <Switch value={on} disabled={disabled} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      accessibilityHint={row.detail}
      disabled={disabled}
      onPress={() => onChange(!on)}>
      <Row title={label} trailing={drawing} {...row} />
    </Touchable>
  );
}
