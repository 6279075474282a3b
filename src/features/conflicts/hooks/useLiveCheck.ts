import { type Candidate, checkConflicts, type ConflictReport, NO_CONFLICTS } from '@quorate/core';
import { replaceEqualDeep, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { useProject } from '@/features/project/hooks/useProject';
import { failedWith } from '@/services/api/ApiError';
import type { ProjectApi } from '@/services/api/types';
import { cacheKeys } from '@/services/cache/keys';
import { useOffline } from '@/stores/connection';

import type { LiveCheck } from '../types';
import { useSteady } from './useSteady';

const PAUSE_MS = 300;
const ALL_CLEAR: ConflictReport = { conflicts: [], fingerprint: NO_CONFLICTS };

function askServer(api: ProjectApi, candidate: Candidate): Promise<ConflictReport> {
  const { commissionIds, start, end, replaces } = candidate;
  return api.checkConflicts({
    commissionIds: [...commissionIds],
    start,
    end,
    meetingId: replaces?.[0],
  });
}

/** Who is already booked: from the snapshot in the same render, then from the server. */
export function useLiveCheck(input: Candidate | null): LiveCheck {
  const { id, api, schedule, snapshot } = useProject();
  const cache = useQueryClient();
  const offline = useOffline();
  const candidate = useSteady(input);
  const [settled] = useDebounce(candidate, PAUSE_MS);

  const localReport = useMemo(
    () => (candidate ? checkConflicts(schedule, candidate) : ALL_CLEAR),
    [schedule, candidate]
  );

  // An answer is filed under its inputs and the revision known when it was asked for, so that
  // other inputs or a newer snapshot leave it behind.
  const queryKey = cacheKeys.conflicts(id, { candidate, revision: snapshot.revision });
  // The route sets one stored meeting aside. Several dates of a series have their own preview.
  const askable = (candidate?.replaces?.length ?? 0) <= 1;
  const { data: serverReport } = useQuery({
    queryKey,
    queryFn: candidate ? () => askServer(api, candidate) : skipToken,
    enabled: askable && settled === candidate && !offline,
    // A response equal to `localReport` leaves `data` undefined, so it causes no render.
    select: (report) =>
      replaceEqualDeep(localReport, report) === localReport ? undefined : report,
    staleTime: Infinity,
    gcTime: 0,
  });

  function adopt(error: unknown): ConflictReport | null {
    if (!failedWith(error, 'conflicts_changed')) return null;
    const { conflicts, fingerprint } = error.details;
    if (!conflicts || !fingerprint) return null;
    const report = { conflicts, fingerprint };
    cache.setQueryData(queryKey, report);
    return report;
  }

  return { candidate, report: serverReport ?? localReport, adopt };
}
