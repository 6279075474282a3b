import type { ReactNode } from 'react';

import { Text, type Tone } from './Text';

export interface RowTextProps {
  title: string;
  /** The title's colour. */
  tone?: Tone;
  detail?: string;
  maxDetailLines?: number;
}

export function RowText({ title, tone, detail, maxDetailLines }: RowTextProps): ReactNode {
  return (
    <>
      <Text variant="strong" tone={tone}>
        {title}
      </Text>
      {detail ? (
        <Text variant="small" tone="muted" numberOfLines={maxDetailLines}>
          {detail}
        </Text>
      ) : null}
    </>
  );
}
