import type { ReactNode } from 'react';

import { RowText } from './RowText';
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
      <RowText title={label} detail={detail} />
    </Tickable>
  );
}
