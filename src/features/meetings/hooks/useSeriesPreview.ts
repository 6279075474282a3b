import type { Occurrence } from '@quorate/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useProject } from '@/features/project/hooks/useProject';
import { cacheKeys } from '@/services/cache/keys';

import type { SeriesRequest } from '../types';

interface Preview {
  /** Those of a stored series have ids. */
  occurrences: (Occurrence & { id?: string })[];
}

/** The dates of a new or a moved series, each with its conflicts. */
export function useSeriesPreview(request: SeriesRequest): UseQueryResult<Preview> {
  const { id, api } = useProject();
  return useQuery({
    queryKey: cacheKeys.series(id, request),
    queryFn: (): Promise<Preview> =>
      'plan' in request
        ? api.previewSeries(request.plan)
        : api.previewSeriesMove(request.seriesId, request.move),
    gcTime: 0,
  });
}
