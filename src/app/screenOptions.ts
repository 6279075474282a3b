import type { ParseKeys } from 'i18next';

import { i18n } from '@/i18n/i18n';

import type { Routes, TabRoutes } from './routes';

type RouteName = keyof Routes | keyof TabRoutes;

/** Fixed labels only: the browser's history keeps titles, so they contain no user data. */
const TITLE_KEYS = {
  Welcome: null,
  Tabs: null,
  CreateProject: 'join.create.title',
  Join: 'join.code.title',
  PickName: 'join.name.title',
  PickCommissions: 'join.commissions.title',
  ProjectSetup: 'commissions.grid',
  PasteRoster: 'setup.paste.title',
  ShareCode: 'join.share.title',
  MeetingEditor: 'meetings.title',
  MeetingDetail: 'meetings.title',
  Conflicts: 'conflicts.title',
  Absences: 'absences.title',
  AbsenceEditor: 'absences.title',
  CalendarFeed: 'agenda.feed.title',
  CommissionDetail: 'setup.commission',
  CommissionSeats: 'commissions.chooseMembers',
  PollEditor: 'polls.one',
  PollDetail: 'polls.one',
  Agenda: 'common.tabs.Agenda',
  Commissions: 'common.tabs.Commissions',
  Polls: 'common.tabs.Polls',
  Settings: 'common.tabs.Settings',
} as const satisfies Record<RouteName, ParseKeys | null>;

/** Screens draw their own header, so `title` is only the browser tab's: "Agenda · Quorate". */
export function getScreenOptions({ route }: { route: { name: RouteName } }): {
  headerShown: boolean;
  title: string;
} {
  const titleKey = TITLE_KEYS[route.name];
  const appName = i18n.t('join.welcome.name');
  return { headerShown: false, title: titleKey ? `${i18n.t(titleKey)} · ${appName}` : appName };
}
