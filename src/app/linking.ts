import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { Routes } from './routes';

export function linkingFor(serverUrl: string): LinkingOptions<Routes> {
  return {
    prefixes: [createURL('/'), 'quorate://', serverUrl],
    config: {
      screens: {
        Welcome: 'app/welcome',
        CreateProject: 'app/create',
        Join: 'join/:code?',
        PickName: 'app/my-name',
        PickCommissions: 'app/my-commissions',
        ProjectSetup: 'app/setup',
        PasteRoster: 'app/setup/paste',
        ShareCode: 'app/share',
        Tabs: {
          screens: {
            Agenda: 'app/agenda',
            Commissions: 'app/commissions',
            Polls: 'app/polls',
            Settings: 'app/settings',
          },
        },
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
      },
    },
  };
}
