import type { Routes, TabRoutes } from './routes';

export const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Agenda: 'app/agenda',
  Commissions: 'app/commissions',
  Polls: 'app/polls',
  Settings: 'app/settings',
};

export const STACK_PATHS: Record<Exclude<keyof Routes, 'Tabs'>, string> = {
  Welcome: 'app/welcome',
  CreateProject: 'app/create',
  Join: 'join/:code?',
  PickName: 'app/my-name',
  PickCommissions: 'app/my-commissions',
  ProjectSetup: 'app/setup',
  PasteRoster: 'app/setup/paste',
  ShareCode: 'app/share',
  MeetingEditor: 'app/edit-meeting/:meetingId?',
  MeetingDetail: 'app/meetings/:meetingId',
  Conflicts: 'app/conflicts',
  Absences: 'app/unavailable',
  AbsenceEditor: 'app/edit-absence/:absenceId?',
  CalendarFeed: 'app/calendar',
  CommissionDetail: 'app/commissions/:commissionId',
  CommissionSeats: 'app/commissions/:commissionId/members',
  PollEditor: 'app/edit-poll/:pollId?',
  PollDetail: 'app/polls/:pollId',
};
