import type { Absence } from '@quorate/core';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useProjectWrite } from '@/features/project/hooks/useProjectWrite';
import { explainError } from '@/i18n/messages';
import { say } from '@/stores/snackbar';

import { useSaveAbsence } from './useSaveAbsence';

const sayWhy = (error: unknown): void => say(explainError(error));

/** Removes at once, and offers to put it back. */
export function useRemoveAbsence(): UseMutationResult<void, Error, Absence> {
  const { t } = useTranslation();
  const restore = useSaveAbsence(true);
  return useProjectWrite((api, { id }: Absence) => api.deleteAbsence(id), {
    onSuccess: (_, absence) =>
      say(t('absences.removed'), {
        label: t('absences.undo'),
        onPress: () => void restore.mutateAsync(absence).catch(sayWhy),
      }),
    onError: sayWhy,
  });
}
