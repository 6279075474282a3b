import type { PushPermission } from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useForeground } from '@/hooks/useForeground';
import { useServices } from '@/services/services';

const GLANCE_MS = 1500;

/** The system's answer. No event tells when it changes, so it is read again while it is in view. */
export function usePermission(): PushPermission | undefined {
  const { push } = useServices();
  const focused = useIsFocused();
  const foreground = useForeground();
  return useQuery({
    queryKey: ['push-permission'],
    queryFn: () => push.permission(),
    enabled: focused && foreground,
    refetchInterval: GLANCE_MS,
  }).data;
}
