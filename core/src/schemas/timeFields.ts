import { LIMITS } from '../limits';
import type { Slot } from '../model';
import { DAY, MINUTE, toSpan } from '../time';
import { needed } from './fields';
import { problem } from './problems';

const DATE = /^\d{4}-\d\d-\d\d$/;
const CLOCK_AND_OFFSET =
  /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
const { years, meetingMinutes } = LIMITS;

/** `Date` rolls 30 February over into March, so a real date is one that comes back unchanged. */
function isRealDate(date: string): boolean {
  return DATE.test(date) && new Date(`${date}T00:00:00Z`).toJSON()?.startsWith(date) === true;
}

function judgeYear(date: string): string | null {
  const year = Number(date.slice(0, 4));
  return year < years.min || year > years.max
    ? problem('outsideYears', `${years.min}–${years.max}`)
    : null;
}

function judgeInstant(value: unknown): string | null {
  return typeof value === 'string' &&
    isRealDate(value.slice(0, 10)) &&
    CLOCK_AND_OFFSET.test(value.slice(10))
    ? judgeYear(value)
    : problem('notAnInstant');
}

/** Building a formatter is the only way to ask `Intl` about a zone, and it is slow. */
const knownZones = new Set<string>();

/** `Intl` accepts three-letter ids that IANA does not define, and reads "BST" as Asia/Dhaka. */
const NON_IANA_ABBREVIATION = /^(?!CET|EET|EST|GMT|HST|MET|MST|PRC|ROC|ROK|UCT|UTC|WET)...$/i;

export function isZone(zone: string): boolean {
  const key = zone.toLowerCase();
  if (!/^[a-z][\w+/-]{0,63}$/i.test(zone) || NON_IANA_ABBREVIATION.test(zone)) return false;
  if (knownZones.has(key)) return true;
  try {
    new Intl.DateTimeFormat('en', { timeZone: zone });
  } catch {
    return false;
  }
  knownZones.add(key);
  return true;
}

export const instant = () => needed(judgeInstant);

export const calendarDate = () =>
  needed((value) => (isRealDate(value) ? judgeYear(value) : problem('notADate')));

export const timezone = () => needed((value) => (isZone(value) ? null : problem('notAZone')));

type SlotJudge = (slot: Slot) => string | null;

/** What is wrong with a slot as a meeting's time, as a schema's message. */
export const judgeMeetingSlot: SlotJudge = (slot) => {
  const { from, to } = toSpan(slot);
  if (to <= from) return problem('endBeforeStart');
  if (to - from < meetingMinutes.min * MINUTE) return problem('tooBrief', meetingMinutes.min);
  return to - from > meetingMinutes.max * MINUTE
    ? problem('overHours', meetingMinutes.max / 60)
    : null;
};

export const upToDays =
  (days: number): SlotJudge =>
  (slot) => {
    const { from, to } = toSpan(slot);
    if (to <= from) return problem('endBeforeStart');
    return to - from > days * DAY ? problem('overDays', days) : null;
  };

/** The instant that ends a slot whose start is the sibling field `startField`. */
export const endOf = (startField: string, judge: SlotJudge) =>
  instant().test('slot', (end, context) => {
    const start = (context.parent as Record<string, unknown>)[startField];
    if (typeof start !== 'string' || judgeInstant(start) || judgeInstant(end)) return true;
    const message = judge({ start, end });
    return message === null || context.createError({ message });
  });
