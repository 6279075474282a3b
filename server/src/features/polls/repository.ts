import type { Poll, PollOption } from '@quorate/core';

export interface PollRepository {
  get(id: string): Promise<Poll | undefined>;
  count(): Promise<number>;
  /** Adds or replaces the poll and its targets, and leaves its options and votes alone. */
  save(poll: Poll): Promise<void>;
  /** Votes go with the options that they were for. */
  replaceOptions(pollId: string, options: readonly PollOption[]): Promise<void>;
  replaceVotes(pollId: string, memberId: string, optionIds: readonly string[]): Promise<void>;
  /** Closes the open polls whose closing date has come, and says how many. */
  closeDue(now: string): Promise<number>;
  /** Takes a commission off the polls that target another too. */
  dropFromJoint(commissionId: string): Promise<void>;
  remove(id: string): Promise<void>;
  removeVotesOf(memberId: string): Promise<void>;
}

export interface PollDirectory {
  /** The projects with an open poll whose closing date has come. */
  projectsDue(now: string): Promise<string[]>;
}
