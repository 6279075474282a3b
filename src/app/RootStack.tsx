import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { OverlayHost } from '@/components/OverlayHost';
import { CreateProjectScreen } from '@/features/join/components/CreateProjectScreen';
import { JoinScreen } from '@/features/join/components/JoinScreen';
import { PickCommissionsScreen } from '@/features/join/components/PickCommissionsScreen';
import { PickNameScreen } from '@/features/join/components/PickNameScreen';
import { WelcomeScreen } from '@/features/join/components/WelcomeScreen';
import { ProjectGate } from '@/features/project/components/ProjectGate';

import { screensBundle } from './bundles';
import { homeRoute } from './navigation';
import type { Routes } from './routes';
import { getScreenOptions } from './screenOptions';

const Stack = createNativeStackNavigator<Routes>();

const { createComponent } = screensBundle;
const AbsenceEditor = createComponent((screens) => screens.AbsenceEditorScreen);
const Absences = createComponent((screens) => screens.AbsencesScreen);
const CalendarFeed = createComponent((screens) => screens.CalendarFeedScreen);
const CommissionDetail = createComponent((screens) => screens.CommissionDetailScreen);
const CommissionSeats = createComponent((screens) => screens.CommissionSeatsScreen);
const Conflicts = createComponent((screens) => screens.ConflictsScreen);
const MeetingDetail = createComponent((screens) => screens.MeetingDetailScreen);
const MeetingEditor = createComponent((screens) => screens.MeetingEditorScreen);
const PasteRoster = createComponent((screens) => screens.PasteRosterScreen);
const PollDetail = createComponent((screens) => screens.PollDetailScreen);
const PollEditor = createComponent((screens) => screens.PollEditorScreen);
const ProjectSetup = createComponent((screens) => screens.ProjectSetupScreen);
const ShareCode = createComponent((screens) => screens.ShareCodeScreen);
const Tabs = createComponent((screens) => screens.Tabs);

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <OverlayHost>{children}</OverlayHost>;
}

/** The host is inside the gate, so that a screen's dialogs and sheets can read `ProjectContext`. */
function renderProjectLayout(props: { children: ReactNode }): ReactElement {
  return <ProjectGate>{renderScreenLayout(props)}</ProjectGate>;
}

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={homeRoute()}
      screenLayout={renderScreenLayout}
      screenOptions={getScreenOptions}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CreateProject" component={CreateProjectScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="PickName" component={PickNameScreen} />
      <Stack.Group screenLayout={renderProjectLayout}>
        <Stack.Screen name="PickCommissions" component={PickCommissionsScreen} />
        <Stack.Screen name="ProjectSetup" component={ProjectSetup} />
        <Stack.Screen name="PasteRoster" component={PasteRoster} />
        <Stack.Screen name="ShareCode" component={ShareCode} />
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="MeetingEditor" component={MeetingEditor} />
        <Stack.Screen name="MeetingDetail" component={MeetingDetail} />
        <Stack.Screen name="Conflicts" component={Conflicts} />
        <Stack.Screen name="Absences" component={Absences} />
        <Stack.Screen name="AbsenceEditor" component={AbsenceEditor} />
        <Stack.Screen name="CalendarFeed" component={CalendarFeed} />
        <Stack.Screen name="CommissionDetail" component={CommissionDetail} />
        <Stack.Screen name="CommissionSeats" component={CommissionSeats} />
        <Stack.Screen name="PollEditor" component={PollEditor} />
        <Stack.Screen name="PollDetail" component={PollDetail} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
