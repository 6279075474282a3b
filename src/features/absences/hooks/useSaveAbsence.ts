import type { Absence, NewAbsence } from '@quorate/core';
import type { UseMutationResult } from '@tanstack/react-query';

import { useProjectWrite } from '@/features/project/hooks/useProjectWrite';

export function useSaveAbsence(isNew: boolean): UseMutationResult<Absence, Error, NewAbsence> {
  return useProjectWrite(async (api, { id, start, end }: NewAbsence) => {
    // A repeated create answers with what an earlier try stored, which the form may have left since.
    const stored = isNew ? await api.addAbsence({ id, start, end }) : null;
    return stored?.start === start && stored.end === end
      ? stored
      : api.editAbsence(id, { start, end });
  });
}
