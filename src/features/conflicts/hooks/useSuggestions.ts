import { type Candidate, type Span, type Suggestion, suggestSlots } from '@quorate/core';
import { useMemo } from 'react';

import { useProject } from '@/features/project/hooks/useProject';
import { useNow } from '@/hooks/useNow';

import { useBookedElsewhere } from './useBookedElsewhere';
import { useSteady } from './useSteady';

/** Other slots for a candidate, clear of `avoid` and of my meetings in other projects. */
export function useSuggestions(input: Candidate, avoid: readonly Span[] = []): Suggestion[] {
  const { schedule, snapshot } = useProject();
  const { absences } = snapshot;
  const now = useNow();
  const candidate = useSteady(input);
  const barred = useSteady(avoid);
  const elsewhere = useBookedElsewhere(candidate.commissionIds);

  return useMemo(
    () => suggestSlots(schedule, candidate, { now, absences, avoid: [...barred, ...elsewhere] }),
    [schedule, candidate, now, absences, barred, elsewhere]
  );
}
