import { nameKey } from '../names';
import type { Reading } from './reading';
import type { KnownNames, NameRole, RosterForm } from './types';
import { soundsLikeCommission } from './vocabulary';

/** What tells a person's name from a commission's. */
export interface Clues {
  knownAs(text: string): NameRole | undefined;
  isCommission(text: string): boolean;
  /** Above 0 for texts that name commissions, below for people. Known names outweigh wording. */
  leaning(texts: readonly string[], by?: Reading['swappedBy']): number;
}

export function gatherClues({ members = [], commissions = [] }: KnownNames): Clues {
  const roles = new Map<string, NameRole>();
  for (const name of commissions) roles.set(nameKey(name), 'commission');
  for (const name of members) roles.set(nameKey(name), 'member');
  const knownAs: Clues['knownAs'] = (text) => (roles.size ? roles.get(nameKey(text)) : undefined);

  function weigh(text: string, by: Reading['swappedBy']): number {
    const role =
      knownAs(text) ??
      text
        .split(/[,;]| and | et /)
        .map(knownAs)
        .find(Boolean);
    if (role) return role === 'commission' ? 1 : -1;
    return by === 'anyClue' && soundsLikeCommission(text) ? 0.001 : 0;
  }

  return {
    knownAs,
    isCommission: (text) => weigh(text, 'anyClue') > 0,
    leaning: (texts, by = 'anyClue') =>
      texts.reduce((sum, text) => sum + weigh(text, by), 0) / Math.max(texts.length, 1),
  };
}

const OPPOSITE: Record<RosterForm, RosterForm> = {
  people: 'commissions',
  commissions: 'people',
  linePerCommission: 'linePerPerson',
  linePerPerson: 'linePerCommission',
  linePerSeat: 'linePerSeat',
  commissionHeadings: 'personHeadings',
  personHeadings: 'commissionHeadings',
  columnPerCommission: 'columnPerPerson',
  columnPerPerson: 'columnPerCommission',
  grid: 'transposedGrid',
  transposedGrid: 'grid',
};

export function swap(reading: Reading): Reading {
  const allAside = reading.entries.every(({ aside }) => aside);
  const entries = reading.entries.map((entry) =>
    entry.aside && !allAside
      ? entry
      : { ...entry, people: entry.commissions, commissions: entry.people }
  );
  return { ...reading, form: OPPOSITE[reading.form], entries };
}

/** Swaps a reading whose people look more like commissions than its commissions do. */
export function orient(reading: Reading, clues: Clues): Reading {
  if (!reading.swappedBy) return reading;
  const leaningOf = (side: 'people' | 'commissions'): number =>
    clues.leaning(
      reading.entries.flatMap((entry) => (entry.aside ? [] : entry[side].map(({ text }) => text))),
      reading.swappedBy
    );
  return leaningOf('people') > leaningOf('commissions') ? swap(reading) : reading;
}
