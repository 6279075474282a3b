import { formatSlot } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import type { Entry } from './types';

/** All that a card or a block shows, in the order in which a screen reader should say it. */
export function describeEntry(
  { meeting, project }: Entry,
  withProject: boolean | undefined,
  remarks: readonly (string | false | undefined)[]
): string {
  return [
    meeting.title,
    meeting.status === 'cancelled' && i18n.t('agenda.card.cancelled'),
    ...remarks,
    formatSlot(meeting),
    ...project.commissionsIn(meeting.commissionIds).map(({ name }) => name),
    meeting.location,
    withProject && project.snapshot.project.name,
  ]
    .filter(Boolean)
    .join(', ');
}
