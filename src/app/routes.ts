import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Agenda: undefined;
  Commissions: undefined;
  Polls: undefined;
  Settings: undefined;
};

/** Parameters show in a browser's address and history, so they hold ids and times, never text. */
export type Routes = {
  Welcome: undefined;
  CreateProject: undefined;
  Join: { code?: string } | undefined;
  PickName: undefined;
  PickCommissions: undefined;

  ProjectSetup: undefined;
  PasteRoster: undefined;
  ShareCode: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Edits `meetingId`, or else starts a meeting. The rest prefills the form. */
  MeetingEditor:
    | {
        meetingId?: string;
        scope?: 'following';
        start?: string;
        end?: string;
        commissionId?: string;
        pollId?: string;
      }
    | undefined;
  MeetingDetail: { meetingId: string };
  Conflicts: { whose?: 'mine' | 'everyone' } | undefined;
  Absences: undefined;
  AbsenceEditor: { absenceId?: string } | undefined;
  CalendarFeed: undefined;
  CommissionDetail: { commissionId: string };
  CommissionSeats: { commissionId: string };
  PollEditor: { pollId?: string } | undefined;
  PollDetail: { pollId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // React Navigation takes the app's routes by declaration merging only.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
