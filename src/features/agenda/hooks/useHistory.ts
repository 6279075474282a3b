import {
  byId,
  LONGEST_MEETING,
  type MeetingRange,
  type Span,
  toInstant,
  toMillis,
} from '@quorate/core';
import { queryOptions, useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { OpenProject } from '@/features/project/types';
import { cacheKeys } from '@/services/cache/keys';

import { toEntries } from '../entries';
import type { Entry } from '../types';

export interface History {
  /** The meetings of the quarters that are too old for their snapshot, each once. */
  entries: Entry[];
  /** When the latest meeting before all of the quarters began, if there is one. */
  earlier: number | null;
  state: 'ready' | 'loading' | 'failed';
  retry(): void;
}

function historyQuery({ id, api }: OpenProject, quarter: Span) {
  const range = { from: toInstant(quarter.from), to: toInstant(quarter.to) };
  return queryOptions({
    queryKey: cacheKeys.history(id, range),
    queryFn: () => api.meetingsBetween(range),
    staleTime: Infinity,
    gcTime: Infinity,
    meta: { saved: true },
  });
}

function reaches({ snapshot }: OpenProject, quarter: Span): boolean {
  return snapshot.earlier !== null && toMillis(snapshot.earlier) + LONGEST_MEETING > quarter.from;
}

/** A saved page may be older than the snapshot, which therefore has the last word on its own time. */
function olderEntries(project: OpenProject, pages: readonly MeetingRange[]): Entry[] {
  const since = toMillis(project.snapshot.since);
  const meetings = [...byId(pages.flatMap((page) => page.meetings)).values()];
  return toEntries(project, meetings).filter(
    ({ to, meeting }) => to <= since && !project.meetingsById.has(meeting.id)
  );
}

/** Fetches old meetings. `quarters` run from the latest back, and keep their identity. */
export function useHistory(projects: readonly OpenProject[], quarters: readonly Span[]): History {
  const wanted = useMemo(
    () =>
      projects.flatMap((project) =>
        quarters
          .filter((quarter) => reaches(project, quarter))
          .map((quarter) => ({ project, quarter }))
      ),
    [projects, quarters]
  );
  const results = useQueries({
    queries: wanted.map(({ project, quarter }) => historyQuery(project, quarter)),
  });
  const pages = useShallow((all: UseQueryResult<MeetingRange>[]) => all.map(({ data }) => data))(
    results
  );

  const found = useMemo(() => {
    const pagesOf = (project: OpenProject): MeetingRange[] =>
      pages.flatMap((page, position) =>
        page && wanted[position]?.project === project ? page : []
      );
    const starts = projects.flatMap(
      (project) => (pagesOf(project).at(-1) ?? project.snapshot).earlier ?? []
    );
    return {
      entries: projects.flatMap((project) => olderEntries(project, pagesOf(project))),
      earlier: starts.length > 0 ? Math.max(...starts.map(toMillis)) : null,
    };
  }, [projects, wanted, pages]);

  const missing = results.filter(({ data }) => !data);
  const waiting = missing.some(({ isError }) => isError) ? 'failed' : 'loading';
  return {
    ...found,
    state: missing.length > 0 ? waiting : 'ready',
    retry: () => missing.forEach(({ refetch }) => void refetch()),
  };
}
