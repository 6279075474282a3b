import type { Member } from '@quorate/core';

import type { ProjectApi } from '@/services/api/types';
import type { SnapshotIndex } from '@/services/cache/snapshotIndex';
import type { NamedSession } from '@/stores/sessions';

/** A project as this device's member sees it. */
export interface OpenProject extends SnapshotIndex {
  id: string;
  session: NamedSession;
  api: ProjectApi;
  me: Member;
  myCommissionIds: readonly string[];
}
