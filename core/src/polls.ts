import type { Poll, PollOption } from './model';
import { attendeesOf, type Seating } from './seating';
import { toMillis } from './time';

export function isPollClosed(poll: Pick<Poll, 'status' | 'closesAt'>, now: number): boolean {
  return poll.status === 'closed' || (poll.closesAt !== null && toMillis(poll.closesAt) <= now);
}

/** The members whom a poll asks. Only they vote. */
export function pollAudience(
  seating: Seating,
  poll: Pick<Poll, 'targetAll' | 'commissionIds'>
): Set<string> {
  return poll.targetAll
    ? new Set(seating.firstNames.keys())
    : attendeesOf(seating, poll.commissionIds);
}

/** The author closes a poll, or anyone once the author is deleted. */
export function mayClosePoll(
  seating: Seating,
  poll: Pick<Poll, 'authorMemberId'>,
  memberId: string
): boolean {
  return poll.authorMemberId === memberId || !seating.firstNames.has(poll.authorMemberId);
}

export function votersFor(poll: Pick<Poll, 'votes'>, optionId: string): string[] {
  return poll.votes.filter((vote) => vote.optionId === optionId).map((vote) => vote.memberId);
}

/** The options with the most votes: several in a tie, none without a vote. */
export function pollWinners(poll: Pick<Poll, 'options' | 'votes'>): PollOption[] {
  const counts = poll.options.map(({ id }) => votersFor(poll, id).length);
  const most = Math.max(1, ...counts);
  return poll.options.filter((_, position) => counts[position] === most);
}
