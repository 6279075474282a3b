import type { Notice } from '@quorate/core';

import { capitalised, formatLongDay, formatTime } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

function bodyOf({ type, at, count }: Notice): string {
  if (at === null) return type === 'poll_new' ? i18n.t('notifications.voteWanted') : '';
  const when = i18n.t('notifications.when', { day: formatLongDay(at), time: formatTime(at) });
  if (type === 'poll_new') return i18n.t('notifications.voteBy', { when });
  const text =
    type === 'conflict' ? i18n.t('notifications.bookedTwice', { when }) : capitalised(when);
  return count > 1 ? i18n.t('notifications.andOthers', { text, count: count - 1 }) : text;
}

/** What happened and when, in the reader's language and time. */
export function wordingOf(notice: Notice): { title: string; body: string } {
  return {
    title: i18n.t(`notifications.types.${notice.type}`, { title: notice.title }),
    body: bodyOf(notice),
  };
}
