import type { Candidate, Schedule } from '../conflicts';
import type { Absence, Slot } from '../model';
import { attendeesOf } from '../seating';
import { HOUR, MINUTE, type Span, toSlot, toSpan } from '../time';
import { absencesDuring, engagementsDuring } from './engagements';
import { bestOpening, byMissing, isFree, type Missing, type Opening } from './openings';
import { type SearchDay, searchDays } from './searchDays';

export { isFree };

const OFFERED = 3;
const SIMILAR_HOUR = 2 * HOUR;
/** People mind another hour more than another day: a day's distance weighs like this shift. */
const SHIFT_PER_DAY = 30 * MINUTE;

export type Suggestion = Slot & Missing;

export interface SlotSearch {
  now: number;
  absences?: readonly Absence[];
  /** Time to keep clear of: the other dates of a series, or the planner's other projects. */
  avoid?: readonly Span[];
}

const shiftOf = ({ from, day }: Opening): number => Math.abs(from - day.usual);
const isSimilar = (opening: Opening): boolean => shiftOf(opening) <= SIMILAR_HOUR;
/** An earlier day gives less notice, so it counts as a little further off. */
const daysOff = ({ day }: Opening): number => (day.offset < 0 ? 0.5 - day.offset : day.offset);
const upsetOf = (opening: Opening): number => shiftOf(opening) + daysOff(opening) * SHIFT_PER_DAY;

function byMerit(a: Opening, b: Opening): number {
  return byMissing(a, b) || +isSimilar(b) - +isSimilar(a) || upsetOf(a) - upsetOf(b);
}

/** One that day, one on a nearby day and one on the same weekday, as far as there are any. */
function oneOfEachKind(ranked: readonly Opening[]): Opening[] {
  const otherDays = ranked.filter((opening) => opening.day.offset !== 0 && isSimilar(opening));
  return [
    ranked.find(({ day }) => day.offset === 0),
    otherDays.find(({ day }) => !day.sameWeekday),
    otherDays.find(({ day }) => day.sameWeekday),
  ].filter((opening) => opening !== undefined);
}

/**
 * Up to three other slots of the candidate's length in which all its people are free, the nearest
 * day first. When four weeks hold none, those that miss the fewest people. Hours are device time.
 */
export function suggestSlots(
  schedule: Schedule,
  candidate: Candidate,
  { now, absences = [], avoid = [] }: SlotSearch
): Suggestion[] {
  const current = toSpan(candidate);
  const days = searchDays(current, now);
  const reach = {
    from: Math.min(...days.map(({ earliest }) => earliest)),
    to: Math.max(...days.map(({ latest }) => latest)) + current.to - current.from,
  };
  const invited = attendeesOf(schedule.seating, candidate.commissionIds);
  const taken = {
    meetings: engagementsDuring(schedule, candidate, reach),
    absences: absencesDuring(absences, invited, reach),
  };
  const rank = (among: readonly SearchDay[], barred: readonly Span[]): Opening[] =>
    among.flatMap((day) => bestOpening(day, current, { ...taken, barred }) ?? []).sort(byMerit);

  const ranked = rank(days, avoid);
  const [best] = ranked;
  if (!best) return [];
  const equals = ranked.filter((opening) => byMissing(opening, best) === 0);
  const choice = new Set([...oneOfEachKind(equals), ...(isFree(best) ? equals : ranked)]);
  const offered = [...choice].slice(0, OFFERED);

  // With only a free day or two, those may hold a second slot.
  const freeDays = offered.filter(isFree).map(({ day }) => day);
  while (offered.length < OFFERED) {
    const another = rank(freeDays, [...avoid, ...offered]).find(isFree);
    if (!another) break;
    offered.push(another);
  }

  return offered
    .sort((a, b) => byMissing(a, b) || daysOff(a) - daysOff(b))
    .map(({ from, to, booked, unavailable }) => ({ ...toSlot({ from, to }), booked, unavailable }));
}
