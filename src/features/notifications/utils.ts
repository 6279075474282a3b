import type { PushTarget } from '@quorate/core';

import { enterProject } from '@/app/navigation';
import { i18n } from '@/i18n/i18n';
import { sessionOf } from '@/stores/sessions';
import { say } from '@/stores/snackbar';

/** Opens the meeting or the poll that a notification is about, in its own project. */
export function openTarget({ projectId, type, refId }: PushTarget): void {
  if (!sessionOf(projectId)?.memberId) return say(i18n.t('notifications.projectGone'));
  enterProject(
    projectId,
    type === 'poll_new'
      ? { name: 'PollDetail', params: { pollId: refId } }
      : { name: 'MeetingDetail', params: { meetingId: refId } }
  );
}
