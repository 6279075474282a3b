import {
  addTo,
  type MeetingSummary,
  type Notice,
  type NotificationType,
  type Poll,
} from '@quorate/core';

/** Something that one member should hear. */
export interface News extends Pick<Notice, 'type' | 'refId' | 'title' | 'at' | 'count'> {
  memberId: string;
}

const WEIGHT: Record<NotificationType, number> = {
  meeting_cancelled: 3,
  conflict: 2,
  meeting_changed: 1,
  meeting_new: 0,
  poll_new: 0,
};

export function meetingNews(
  type: NotificationType,
  { id: refId, title, start: at }: MeetingSummary,
  memberIds: Iterable<string>
): News[] {
  return [...memberIds].map((memberId) => ({ memberId, type, refId, title, at, count: 1 }));
}

export function pollNews(poll: Poll, memberIds: readonly string[]): News[] {
  const { id: refId, question: title, closesAt: at } = poll;
  return memberIds.map((memberId) => ({ memberId, type: 'poll_new', refId, title, at, count: 1 }));
}

function leading(a: News, b: News): News {
  if ((a.type === 'conflict') !== (b.type === 'conflict')) return a.type === 'conflict' ? a : b;
  return (b.at ?? '') < (a.at ?? '') ? b : a;
}

/** Reduces `news` to one item per member: their first conflict, otherwise their first meeting. */
export function mergeNewsByMember(news: readonly News[]): News[] {
  const itemsByMember = new Map<string, News[]>();
  for (const item of news) addTo(itemsByMember, item.memberId, item);
  return [...itemsByMember.values()].map((items) => {
    const primaryItem = items.reduce(leading);
    const otherMeetingCount = new Set(items.map(({ refId }) => refId)).size - 1;
    return { ...primaryItem, count: primaryItem.count + otherMeetingCount };
  });
}

/** Later news of one meeting, merged into what is waiting: the weightier type, the newer facts. */
export function merged<T extends News>(waiting: T, later: News): T {
  return {
    ...waiting,
    ...later,
    type: WEIGHT[waiting.type] > WEIGHT[later.type] ? waiting.type : later.type,
    count: Math.max(waiting.count, later.count),
  };
}
