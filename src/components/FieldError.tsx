import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { explainProblem } from '@/i18n/messages';

import { Text } from './Text';

/** The line under a field. It takes a schema's message, or a text that is translated already. */
export function FieldError({ message, id }: { message?: string | null; id?: string }): ReactNode {
  const text = message ? explainProblem(message) : null;
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Text id={id} role="alert" variant="small" tone="danger" className="px-1">
      {text}
    </Text>
  );
}
