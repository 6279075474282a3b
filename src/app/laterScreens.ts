// All that joining does not need. It is one bundle, since Expo's export moves whatever two
// on-demand bundles share into the script that the first visit waits for.
export { Tabs } from './Tabs';
export { AbsenceEditorScreen } from '@/features/absences/components/AbsenceEditorScreen';
export { AbsencesScreen } from '@/features/absences/components/AbsencesScreen';
export { CalendarFeedScreen } from '@/features/agenda/components/CalendarFeedScreen';
export { CommissionDetailScreen } from '@/features/commissions/components/CommissionDetailScreen';
export { ConflictsScreen } from '@/features/conflicts/components/ConflictsScreen';
export { ShareCodeScreen } from '@/features/join/components/ShareCodeScreen';
export { MeetingDetailScreen } from '@/features/meetings/components/MeetingDetailScreen';
export { MeetingEditorScreen } from '@/features/meetings/components/MeetingEditorScreen';
export { PollDetailScreen } from '@/features/polls/components/PollDetailScreen';
export { PollEditorScreen } from '@/features/polls/components/PollEditorScreen';
export { CommissionSeatsScreen } from '@/features/setup/components/CommissionSeatsScreen';
export { PasteRosterScreen } from '@/features/setup/components/PasteRosterScreen';
export { ProjectSetupScreen } from '@/features/setup/components/ProjectSetupScreen';
