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

/** All that one action tells a person, as one piece: their first conflict, else their first meeting. */
export function onePerPerson(news: readonly News[]): News[] {
  const byMember = new Map<string, News[]>();
  for (const piece of news) addTo(byMember, piece.memberId, piece);
  return [...byMember.values()].map((pieces) => ({
    ...pieces.reduce(leading),
    count: new Set(pieces.map(({ refId }) => refId)).size,
  }));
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
