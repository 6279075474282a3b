/** A project's keys begin with its id, so that it is saved and wiped as one. */
export const cacheKeys = {
  health: ['health'] as const,

  project: (projectId: string) => [projectId] as const,
  snapshot: (projectId: string) => [projectId, 'snapshot'] as const,
  device: (projectId: string) => [projectId, 'device'] as const,
  /** Fetched again whenever the server announces a notification, or may have. */
  notices: (projectId: string) => [projectId, 'notices'] as const,

  /** The keys below are fetched again whenever the project changes. */
  live: (projectId: string) => [projectId, 'live'] as const,
  roster: (projectId: string) => [projectId, 'live', 'roster'] as const,
  meeting: (projectId: string, id: string) => [projectId, 'live', 'meeting', id] as const,
  history: (projectId: string, range: unknown) => [projectId, 'live', 'history', range] as const,
  conflicts: (projectId: string, query: unknown) =>
    [projectId, 'live', 'conflicts', query] as const,
  series: (projectId: string, plan: unknown) => [projectId, 'live', 'series', plan] as const,
};
