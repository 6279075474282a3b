import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Routes } from '@/app/routes';

/** Leaves the editor for the saved meeting's details, which may be the screen just behind it. */
export function useShowSaved(meetingId: string | null): void {
  const navigation = useNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (!meetingId || !focused) return;
    const behind = navigation.getState()?.routes.at(-2);
    const shown = behind?.name === 'MeetingDetail' && (behind.params as Routes['MeetingDetail']);
    if (shown && shown.meetingId === meetingId) navigation.goBack();
    else navigation.dispatch(StackActions.replace('MeetingDetail', { meetingId }));
  }, [navigation, focused, meetingId]);
}
