import type { News } from './news';

export interface Notification extends News {
  id: string;
  /** The end of the minute that it waits out, or the moment it arose if there was none. */
  dueAt: string;
  /** Null while it waits. */
  sentAt: string | null;
}

export type SentNotification = Notification & { sentAt: string };

export interface NotificationRepository {
  /** Those about the given meetings or polls that wait, or were sent after `since`. */
  listRecent(refIds: readonly string[], since: string): Promise<Notification[]>;
  /** Those whose wait is over. */
  listDue(now: string): Promise<Notification[]>;
  /** At or after `since`, newest first. */
  listSentTo(memberId: string, since: string, limit: number): Promise<SentNotification[]>;
  /** Adds or replaces. */
  save(notifications: readonly Notification[]): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
}

export interface Recipient {
  projectId: string;
  memberId: string;
  lastSentAt: string;
}

export interface NotificationDirectory {
  /** The projects with a notification whose wait is over. */
  projectsDue(now: string): Promise<string[]>;
  /** The members who were sent a notification between `from` and `to`, both excluded. */
  listRecipients(from: string, to: string): Promise<Recipient[]>;
  forgetSentBefore(instant: string): Promise<void>;
}
