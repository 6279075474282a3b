import { type Commission, type CommissionInput, type RosterImport, tidyLine } from '@quorate/core';
import { useState } from 'react';

import { useProjectWrite } from '@/features/project/hooks/useProjectWrite';
import { newId } from '@/services/ids';

export function useRenameMember(id: string) {
  return useProjectWrite((api, firstName: string) => api.renameMember(id, { firstName }));
}

/** `onDeleted` runs although the dialog that asked has gone with its subject. */
export function useDeleteMember(id: string, onDeleted: () => void) {
  return useProjectWrite((api) => api.deleteMember(id), { onSuccess: onDeleted });
}

export function useDeleteCommission(id: string, onDeleted: () => void) {
  return useProjectWrite((api) => api.deleteCommission(id), { onSuccess: onDeleted });
}

/** Edits the commission, or else creates one. */
export function useSaveCommission(commission?: Commission) {
  const [id] = useState(newId);
  return useProjectWrite(async (api, input: CommissionInput) => {
    if (commission) return api.editCommission(commission.id, input);
    // A try that timed out may have been stored, and the form changed since.
    const stored = await api.addCommission({ id, ...input });
    const same = stored.name === tidyLine(input.name) && stored.colour === input.colour;
    return same ? stored : api.editCommission(id, input);
  });
}

export function useImportRoster() {
  return useProjectWrite((api, roster: RosterImport) => api.importRoster(roster));
}
