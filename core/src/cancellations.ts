import type { Meeting } from './model';
import { toMillis } from './time';

/** Scheduled, and not yet begun. */
export function isToCome(meeting: Meeting, now: number): boolean {
  return meeting.status === 'scheduled' && toMillis(meeting.start) > now;
}

/** Whether deleting a commission cancels a meeting. One that is held stays held. */
export function isCancelledWith(meeting: Meeting, commissionId: string, now: number): boolean {
  return meeting.commissionIds.every((id) => id === commissionId) && isToCome(meeting, now);
}
