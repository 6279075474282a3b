import type { Rhythm } from '@quorate/core';

/** An invented town. Odile, its clerk, sits on no commission. */
export const DEMO_COUNCIL = {
  name: 'Valmont Town Council',
  creator: 'Léa',
  members: ['Odile'],
  commissions: {
    Finance: ['Léa', 'Marc', 'Nadia', 'Hugo', 'Claire', 'Karim', 'Pierre D.'],
    Urbanism: ['Marc', 'Inès', 'Fabien', 'Nadia', 'Thomas', 'Sofia', 'Jean-Luc', 'Amadou'],
    'Schools and youth': ['Élodie', 'Karim', 'Zoé', 'Camille', 'Yasmine', 'Léa'],
    Culture: ['Inès', 'Zoé', 'Mathilde', 'Antoine', 'Mei', 'Marc'],
    Environment: ['Sofia', 'Hugo', 'Noémie', 'Gaël', 'Amadou', 'Léa'],
    'Roads and works': ['Fabien', 'Jean-Luc', 'Pierre M.', 'Bruno', 'Thomas'],
    'Social care': ['Claire', 'Yasmine', 'Françoise', 'Samir', 'Élodie'],
    'Sport and clubs': ['Camille', 'Bruno', 'Tiago', 'Antoine', 'Karim', 'Anaïs'],
    'Shops and markets': ['Pierre D.', 'Mei', 'Hélène', 'Samir', 'Nadia'],
    'Public safety': ['Pierre M.', 'Gaël', 'Victor', 'Françoise', 'Marc'],
  },
};

type CommissionName = keyof typeof DEMO_COUNCIL.commissions;

export interface DemoMeeting {
  title: string;
  commissions: CommissionName[];
  hours: [start: string, end: string];
  location: string;
  notes?: string;
}

const ALL_COMMISSIONS = Object.keys(DEMO_COUNCIL.commissions) as CommissionName[];

/** A commission's regular sitting: its weekday (Monday is 1) and the week of the month it starts in. */
type Sitting = [
  CommissionName,
  title: string,
  Rhythm,
  weekday: number,
  week: number,
  DemoMeeting['hours'],
];

export const DEMO_SITTINGS: Sitting[] = [
  ['Finance', 'Budget follow-up', 'twoWeeks', 2, 1, ['18:00', '19:30']],
  ['Urbanism', 'Building permits', 'twoWeeks', 4, 2, ['18:30', '20:00']],
  ['Schools and youth', 'School life', 'nthWeekday', 3, 1, ['17:30', '19:00']],
  ['Culture', 'Season programme', 'nthWeekday', 3, 2, ['19:00', '20:30']],
  ['Environment', 'Climate plan', 'nthWeekday', 3, 3, ['18:00', '19:30']],
  ['Roads and works', 'Works in progress', 'week', 5, 1, ['08:30', '09:30']],
  ['Social care', 'Aid requests', 'nthWeekday', 1, 2, ['14:00', '16:00']],
  ['Sport and clubs', 'Clubs and facilities', 'nthWeekday', 1, 3, ['19:00', '20:30']],
  ['Shops and markets', 'Town centre', 'nthWeekday', 1, 1, ['12:15', '13:45']],
  ['Public safety', 'Safety review', 'nthWeekday', 5, 4, ['10:00', '11:30']],
];

export const FULL_COUNCIL: DemoMeeting = {
  title: 'Full council',
  commissions: ALL_COMMISSIONS,
  hours: ['19:00', '22:00'],
  location: 'Council chamber',
  notes: 'Open to the public.',
};

/** By working days from today. Those that share a day clash. */
export const DEMO_ONE_OFFS: (DemoMeeting & { day: number; cancelled?: true })[] = [
  {
    day: 1,
    title: 'Site visit: the old mill',
    commissions: ['Urbanism', 'Environment'],
    hours: ['11:30', '12:15'],
    location: 'Rue du Moulin',
    notes: 'Meet at the footbridge. Bring boots.',
  },
  {
    day: 2,
    title: 'Grants to associations',
    commissions: ['Finance'],
    hours: ['16:00', '17:30'],
    location: 'Town hall, room 2',
    notes: '1. Last year’s accounts\n2. Eleven new requests\n3. Any other business',
  },
  {
    day: 2,
    title: 'Station district plan',
    commissions: ['Urbanism'],
    hours: ['16:30', '17:30'],
    location: 'Planning office',
  },
  {
    day: 4,
    title: 'Library opening hours',
    commissions: ['Culture'],
    hours: ['16:00', '17:00'],
    location: 'Library',
    cancelled: true,
  },
  {
    day: 8,
    title: 'Summer festival',
    commissions: ['Culture', 'Sport and clubs'],
    hours: ['16:00', '17:30'],
    location: 'Village hall',
  },
  {
    day: 8,
    title: 'School canteen tender',
    commissions: ['Schools and youth'],
    hours: ['16:45', '17:30'],
    location: 'Town hall, room 1',
  },
];
