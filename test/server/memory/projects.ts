import type { ProjectRepository } from '../../../server/src/features/projects/repository';
import type { Rows } from './rows';

export function createMemoryProjectRepository(rows: Rows, id: string): ProjectRepository {
  return {
    get: async () => rows.project,
    lock: async () => rows.project,
    async add(project) {
      rows.project = { ...project, id };
    },
    async update(patch) {
      rows.project = { ...rows.project!, ...patch };
    },
    async publishRevision(progress, signal) {
      rows.project = { ...rows.project!, ...progress };
      rows.signals = [...rows.signals, signal];
    },
    async erase() {
      rows.project = undefined;
    },
  };
}
