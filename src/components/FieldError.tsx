import type { ReactNode } from 'react';

import { explainProblem } from '@/i18n/messages';

import { Text } from './Text';

/** The line under a field. It takes a schema's message, or a text that is translated already. */
export function FieldError({ message, id }: { message?: string | null; id?: string }): ReactNode {
  if (!message) return null;
  return (
    <Text id={id} role="alert" variant="small" tone="danger" className="px-1">
      {explainProblem(message)}
    </Text>
  );
}
