import type {
  NotificationRepository,
  SentNotification,
} from '../../../server/src/features/notifications/repository';
import { type Rows, upserted } from './rows';

export const listDueNotifications = ({ notifications }: Rows, now: string) =>
  notifications.filter(({ sentAt, dueAt }) => sentAt === null && dueAt <= now);

export function createMemoryNotificationRepository(rows: Rows): NotificationRepository {
  return {
    listRecent: async (refIds, since) =>
      rows.notifications.filter(
        ({ refId, sentAt }) => refIds.includes(refId) && (sentAt === null || sentAt > since)
      ),
    listDue: async (now) => listDueNotifications(rows, now),
    listSentTo: async (memberId, since, limit) =>
      rows.notifications
        .filter((entry): entry is SentNotification => entry.memberId === memberId && !!entry.sentAt)
        .filter(({ sentAt }) => sentAt >= since)
        .sort((a, b) => a.sentAt.localeCompare(b.sentAt))
        .reverse()
        .slice(0, limit),
    async save(notifications) {
      rows.notifications = upserted(rows.notifications, notifications);
    },
    async remove(ids) {
      rows.notifications = rows.notifications.filter(({ id }) => !ids.includes(id));
    },
  };
}
