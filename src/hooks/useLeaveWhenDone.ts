import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `leave` when `isDone` is true and the screen has the focus. A notification can open another
 * screen during a save, and leaving at that time would close the wrong one.
 */
export function useLeaveWhenDone(isDone: boolean, leave: () => void): void {
  const isFocused = useIsFocused();
  const onLeave = useEffectEvent(leave);
  useEffect(() => {
    if (isDone && isFocused) onLeave();
  }, [isDone, isFocused]);
}
