import type { Commission, Meeting, Membership, Poll, PollOption } from '@quorate/core';
import type { Generated } from 'kysely';

import type { Device } from '../features/devices/repository';
import type { Notification } from '../features/notifications/repository';
import type { ProjectRecord } from '../features/projects/repository';
import type { Tally } from '../features/tallies/repository';

type InProject<Row> = Row & { projectId: string };
type Timed = { startsAt: string; endsAt: string };
type Placed = { position: number };
type Numbered = { position: Generated<string> };
type Deletable = { deleted: Generated<boolean> };

/** Instants are ISO 8601 strings in UTC, on the way in and on the way out. */
export interface Tables {
  projects: ProjectRecord;
  members: InProject<{ id: string; firstName: string } & Numbered & Deletable>;
  commissions: InProject<Commission & Numbered & Deletable>;
  memberships: InProject<Membership>;
  devices: InProject<Device>;
  meetings: InProject<Omit<Meeting, 'commissionIds' | 'start' | 'end'> & Timed>;
  meetingCommissions: InProject<{ meetingId: string; commissionId: string } & Placed>;
  absences: InProject<{ id: string; memberId: string } & Timed>;
  polls: InProject<Omit<Poll, 'commissionIds' | 'options' | 'votes'> & Numbered>;
  pollTargets: InProject<{ pollId: string; commissionId: string } & Placed>;
  pollOptions: InProject<{ pollId: string } & PollOption & Placed>;
  pollVotes: InProject<{
    pollId: string;
    optionId: string;
    memberId: string;
    votedAt: Generated<string>;
  }>;
  notifications: InProject<Notification & Numbered>;
  tallies: Tally;
}
