import { type Council, seedCouncil } from './client';

/** A Tuesday that stays ahead. Its wall times are Paris's, unless the offset says otherwise. */
export function tuesday(start: string, end: string, offset = '+01:00') {
  const at = (clock: string) => new Date(`2083-01-12T${clock}${offset}`).toISOString();
  return { start: at(start), end: at(end) };
}

/** Urbanism shares Marc with Finance and Ines with Sports. Finance meets from 18:00 to 19:30. */
export async function seedBusyTuesday(url: string, offset?: string) {
  const council = await seedCouncil(url, {
    commissions: {
      Finance: ['Lea', 'Marc'],
      Urbanism: ['Hugo', 'Ines', 'Marc'],
      Sports: ['Ines', 'Nadia'],
    },
  });
  const book = (title: string, commission: string, start: string, end: string) =>
    council.creator.schedule({ title, commissions: [commission], ...tuesday(start, end, offset) });
  return { ...council, book, budget: await book('Budget review', 'Finance', '18:00', '19:30') };
}

/** The editor, filled in for an Urbanism meeting. */
export function urbanismEditor(council: Council, slot = tuesday('19:00', '20:00')): string {
  const query = new URLSearchParams({ ...slot, commissionId: council.commissionId('Urbanism') });
  return `/app/edit-meeting?${query}`;
}
