import { useServices } from '@/services/services';
import { useSessions } from '@/stores/sessions';

/** Call it in the tap itself, since browsers prompt only then. Nothing waits for the answer. */
export function useAskForNotifications(): () => void {
  const { push, platform, crashes } = useServices();
  return () =>
    void push.register(useSessions.getState().deviceId, platform).catch(crashes.reportCrash);
}
