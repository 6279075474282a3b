import { isPollClosed, toMillis } from '@quorate/core';

import type { PollRepository } from '../../../server/src/features/polls/repository';
import { jointWithout, patched, type Rows, upserted } from './rows';

export const listDuePolls = ({ polls }: Rows, now: string) =>
  polls.filter((poll) => poll.status === 'open' && isPollClosed(poll, toMillis(now)));

export function createMemoryPollRepository(rows: Rows): PollRepository {
  const find = (id: string) => rows.polls.find((poll) => poll.id === id);
  function replaceVotes(id: string, memberId: string, optionIds: readonly string[]) {
    const others = find(id)!.votes.filter((vote) => vote.memberId !== memberId);
    const votes = [...others, ...[...optionIds].sort().map((optionId) => ({ optionId, memberId }))];
    rows.polls = patched(rows.polls, id, { votes });
  }
  return {
    get: async (id) => find(id),
    count: async () => rows.polls.length,
    async save(poll) {
      const { options = [], votes = [] } = find(poll.id) ?? {};
      rows.polls = upserted(rows.polls, [{ ...poll, options, votes }]);
    },
    async replaceOptions(id, options) {
      rows.polls = patched(rows.polls, id, { options: [...options], votes: [] });
    },
    replaceVotes: async (...choice) => replaceVotes(...choice),
    async closeDue(now) {
      const due = listDuePolls(rows, now);
      for (const { id } of due) rows.polls = patched(rows.polls, id, { status: 'closed' });
      return due.length;
    },
    async dropFromJoint(commissionId) {
      rows.polls = upserted(rows.polls, jointWithout(rows.polls, commissionId));
    },
    async remove(id) {
      rows.polls = rows.polls.filter((poll) => poll.id !== id);
    },
    async removeVotesOf(memberId) {
      for (const { id } of rows.polls) replaceVotes(id, memberId, []);
    },
  };
}
