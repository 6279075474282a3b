import type { AbsenceDirectory, AbsenceRepository } from '../features/absences/repository';
import type { DeviceDirectory, DeviceRepository } from '../features/devices/repository';
import type { SignalBus } from '../features/events/repository';
import type { MeetingRepository } from '../features/meetings/repository';
import type {
  NotificationDirectory,
  NotificationRepository,
} from '../features/notifications/repository';
import type { PollDirectory, PollRepository } from '../features/polls/repository';
import type { ProjectDirectory, ProjectRepository } from '../features/projects/repository';
import type { RosterRepository } from '../features/roster/repository';
import type { SnapshotRepository } from '../features/snapshots/repository';
import type { TallyRepository } from '../features/tallies/repository';

/** One project's rows. Nothing here can reach another project. */
export interface Repositories {
  project: ProjectRepository;
  devices: DeviceRepository;
  roster: RosterRepository;
  meetings: MeetingRepository;
  absences: AbsenceRepository;
  polls: PollRepository;
  notifications: NotificationRepository;
  snapshot: SnapshotRepository;
}

/** The few questions that are asked across projects. */
export interface Directory {
  projects: ProjectDirectory;
  devices: DeviceDirectory;
  absences: AbsenceDirectory;
  polls: PollDirectory;
  notifications: NotificationDirectory;
  tallies: TallyRepository;
}

/** Where everything is kept. Any call rejects with `unavailable` while it cannot be reached. */
export interface Store {
  directory: Directory;
  signals: SignalBus;
  /** For single statements, outside any transaction. */
  of(projectId: string): Repositories;
  /** Reads that all see the same moment. */
  read<T>(projectId: string, work: (data: Repositories) => Promise<T>): Promise<T>;
  /** One transaction: all of it is kept, or none. */
  write<T>(projectId: string, work: (data: Repositories) => Promise<T>): Promise<T>;
  /** One transaction, during which no process counts under the same keys. */
  count<T>(keys: [string, ...string[]], work: (directory: Directory) => Promise<T>): Promise<T>;
  ping(): Promise<void>;
  close(): Promise<void>;
}
