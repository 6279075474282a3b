import { isDeepStrictEqual } from 'node:util';

import {
  isPollClosed,
  mayClosePoll,
  type NewPoll,
  type Poll,
  pollAudience,
  type PollInput,
  tidyLine,
  toInstant,
  toMillis,
} from '@quorate/core';

import { type Change, type Creation, raiseRevision, repeated } from '../../changes';
import type { Context } from '../../context';
import { found, invalid, Refusal, requireWithinLimit } from '../../errors';
import { memberOf } from '../devices/access';
import { pollNews } from '../notifications/news';
import { notify } from '../notifications/service';
import { requireCommissions } from '../roster/cache';

const inUtc = (instant?: string | null): string | null =>
  instant ? toInstant(toMillis(instant)) : null;

function normaliseInput({ roster }: Change, input: PollInput): Pick<Poll, keyof PollInput> {
  const { kind, multiChoice, targetAll } = input;
  // With `targetAll` the ids are discarded, but an id of another project is still `not_found`.
  if (targetAll)
    requireCommissions(roster, input.commissionIds, [...roster.formerCommissions.keys()]);
  return {
    question: tidyLine(input.question),
    kind,
    multiChoice,
    targetAll,
    commissionIds: targetAll ? [] : input.commissionIds,
    closesAt: inUtc(input.closesAt),
    options: input.options.map(({ id, label, slotStart, slotEnd }) => ({
      id,
      label: tidyLine(label ?? '') || null,
      slotStart: kind === 'date' ? inUtc(slotStart) : null,
      slotEnd: kind === 'date' ? inUtc(slotEnd) : null,
    })),
  };
}

/** A stored poll, with the status that the clock gives it. */
async function findPoll({ data, now }: Change, id: string): Promise<Poll | undefined> {
  const poll = await data.polls.get(id);
  return poll && isPollClosed(poll, now) ? { ...poll, status: 'closed' } : poll;
}

async function requireOpen(change: Change, id: string): Promise<Poll> {
  const poll = found(await findPoll(change, id));
  if (poll.status === 'closed') throw new Refusal('poll_closed');
  return poll;
}

async function savePoll(change: Change, poll: Poll, before?: Poll): Promise<Poll> {
  const { data, roster, now } = change;
  requireCommissions(roster, poll.commissionIds, before?.commissionIds);
  if (isPollClosed(poll, now)) throw invalid('closesAt', 'The closing date must be in the future.');
  await data.polls.save(poll);
  if (poll.votes.length === 0) await data.polls.replaceOptions(poll.id, poll.options);

  const asked = before && pollAudience(roster.seating, before);
  const newlyAsked = [...pollAudience(roster.seating, poll)].filter((id) => !asked?.has(id));
  await notify(change, pollNews(poll, newlyAsked));
  return poll;
}

export async function createPoll(change: Change, input: NewPoll): Promise<Creation<Poll>> {
  const stored = await findPoll(change, input.id);
  if (stored) return repeated(change, stored);
  requireWithinLimit('polls', (await change.data.polls.count()) + 1);
  const poll: Poll = {
    id: input.id,
    authorMemberId: memberOf(change.caller),
    ...normaliseInput(change, input),
    status: 'open',
    createdAt: toInstant(change.now),
    votes: [],
  };
  return { thing: await savePoll(change, poll), isNew: true };
}

export async function editPoll(change: Change, id: string, input: PollInput): Promise<Poll> {
  const before = await requireOpen(change, id);
  const poll = { ...before, ...normaliseInput(change, input) };
  const voters = new Set(poll.votes.map(({ memberId }) => memberId));
  if (voters.size > 0 && !isDeepStrictEqual(poll.options, before.options))
    throw invalid('options', 'The options cannot change once someone has voted.');
  if (!poll.multiChoice && voters.size < poll.votes.length)
    throw invalid('multiChoice', 'Someone has already chosen several options.');
  return savePoll(change, poll, before);
}

export async function vote(change: Change, id: string, optionIds: string[]): Promise<Poll> {
  const poll = await requireOpen(change, id);
  const voter = memberOf(change.caller);
  if (!pollAudience(change.roster.seating, poll).has(voter))
    throw new Refusal('forbidden', { message: 'Only the members whom a poll asks may vote.' });
  for (const optionId of optionIds) found(poll.options.find((option) => option.id === optionId));
  if (!poll.multiChoice && optionIds.length > 1)
    throw invalid('optionIds', 'This poll takes a single choice.');
  await change.data.polls.replaceVotes(id, voter, optionIds);
  return found(await findPoll(change, id));
}

export async function closePoll(change: Change, id: string): Promise<Poll> {
  const poll: Poll = { ...found(await findPoll(change, id)), status: 'closed' };
  if (!mayClosePoll(change.roster.seating, poll, memberOf(change.caller)))
    throw new Refusal('forbidden', { message: 'Only its author may close a poll.' });
  await change.data.polls.save(poll);
  return poll;
}

export async function deletePoll({ data }: Change, id: string): Promise<void> {
  found(await data.polls.get(id));
  await data.polls.remove(id);
}

/** Votes already go by the clock. This brings the stored status, and so the snapshot, in line. */
export function closeDuePolls({ store, clock }: Context, projectId: string): Promise<void> {
  return store.write(projectId, async (data) => {
    const project = await data.project.lock();
    if (project && (await data.polls.closeDue(toInstant(clock.now()))) > 0)
      await raiseRevision(data, project);
  });
}
