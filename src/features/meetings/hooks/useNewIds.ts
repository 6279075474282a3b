import { useState } from 'react';

import { useProject } from '@/features/project/hooks/useProject';
import { newId } from '@/services/ids';

export interface NewIds {
  /** The same id for the same name, so that a retry repeats it. */
  idFor(name: string): string;
  /** Meetings that a save stored although its answer was lost. The form cannot clash with them. */
  storedIds: string[];
}

export function useNewIds(): NewIds {
  const { meetingsById } = useProject();
  const [made] = useState(() => new Map<string, string>());
  return {
    idFor(name) {
      const id = made.get(name) ?? newId();
      made.set(name, id);
      return id;
    },
    storedIds: [...made.values()].filter((id) => meetingsById.has(id)),
  };
}
