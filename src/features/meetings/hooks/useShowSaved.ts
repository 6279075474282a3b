import { StackActions, useNavigation } from '@react-navigation/native';

import type { Routes } from '@/app/routes';
import { useLeaveWhenDone } from '@/hooks/useLeaveWhenDone';

/** Leaves the editor for the saved meeting's details, which may be the screen just behind it. */
export function useShowSaved(meetingId: string | null): void {
  const navigation = useNavigation();
  useLeaveWhenDone(meetingId !== null, () => {
    const behind = navigation.getState()?.routes.at(-2);
    const shown = behind?.name === 'MeetingDetail' && (behind.params as Routes['MeetingDetail']);
    if (shown && shown.meetingId === meetingId) navigation.goBack();
    else navigation.dispatch(StackActions.replace('MeetingDetail', { meetingId }));
  });
}
