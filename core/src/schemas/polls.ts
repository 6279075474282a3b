import type { InferType } from 'yup';

import { LIMITS } from '../limits';
import { POLL_KINDS } from '../model';
import { toMillis } from '../time';
import {
  choice,
  createDistinctTest,
  distinctIds,
  flag,
  id,
  line,
  list,
  optionalLine,
  record,
} from './fields';
import { problem } from './problems';
import { endOf, instant, judgeMeetingSlot } from './timeFields';

const slotEnd = endOf('slotStart', judgeMeetingSlot);
const option = record({
  id: id(),
  label: optionalLine(LIMITS.optionLabel),
  slotStart: instant().notRequired(),
  slotEnd: slotEnd.notRequired(),
});
const { min, max } = LIMITS.pollOptions;

const textOptions = list(option.shape({ label: line(LIMITS.optionLabel) }), min, max)
  .test(distinctIds)
  .test(createDistinctTest((item) => item.label));

const dateOptions = list(option.shape({ slotStart: instant(), slotEnd }), min, max)
  .test(distinctIds)
  .test(
    createDistinctTest(({ slotStart: start, slotEnd: end }) =>
      typeof start === 'string' && typeof end === 'string'
        ? `${toMillis(start)} ${toMillis(end)}`
        : null
    )
  );

export const pollSchema = record({
  question: line(LIMITS.question),
  kind: choice(POLL_KINDS),
  multiChoice: flag(),
  targetAll: flag(),
  commissionIds: list(id(), 0, LIMITS.commissions)
    .test(distinctIds)
    .when('targetAll', { is: false, then: (ids) => ids.min(1, problem('tooFew', 1)) }),
  closesAt: instant().notRequired(),
  options: list(option, min, max).when('kind', ([kind]) =>
    kind === 'date' ? dateOptions : textOptions
  ),
});
export type PollInput = InferType<typeof pollSchema>;

export const newPollSchema = pollSchema.shape({ id: id() });
export type NewPoll = InferType<typeof newPollSchema>;

/** The voter's whole choice. An empty one withdraws the vote. */
export const voteSchema = record({ optionIds: list(id(), 0, max).test(distinctIds) });
