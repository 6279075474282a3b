import type { ReactNode } from 'react';

import { Text } from './Text';
import { Tickable, type TickableProps } from './Tickable';

interface CheckRowProps extends Omit<TickableProps, 'children' | 'className'> {
  detail?: string;
}

export function CheckRow({ label, detail, ...rest }: CheckRowProps): ReactNode {
  return (
    <Tickable
      label={detail ? `${label}, ${detail}` : label}
      className="min-h-14 gap-4 px-4 py-2"
      {...rest}>
      <Text variant="strong">{label}</Text>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Tickable>
  );
}
