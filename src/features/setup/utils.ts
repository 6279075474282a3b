import { i18n } from '@/i18n/i18n';

import type { Preview } from './preview';

/** "6 commissions · 33 members" */
export function describeRoster(roster: Record<'commissions' | 'members', unknown[]>): string {
  return [
    i18n.t('common.commissions', { count: roster.commissions.length }),
    i18n.t('common.members', { count: roster.members.length }),
  ].join(' · ');
}

/** "32 members, 12 commissions and 80 seats", without what there is none of. */
export function describeAdditions({ members, commissions, seats }: Preview['added']): string {
  const parts = [
    members > 0 && i18n.t('common.members', { count: members }),
    commissions > 0 && i18n.t('common.commissions', { count: commissions }),
    seats > 0 && i18n.t('setup.seats', { count: seats }),
  ].filter((part) => part !== false);
  const last = parts.pop() ?? '';
  return parts.length > 0 ? i18n.t('setup.and', { first: parts.join(', '), last }) : last;
}
