import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';

import { useProjectWrite } from '@/features/project/hooks/useProjectWrite';

/** Replaces the project's code, and shows the new one. */
export function useRegenerateCode(): UseMutationResult<{ code: string }, Error, void> {
  const navigation = useNavigation();
  return useProjectWrite((api) => api.regenerateCode(), {
    onSuccess() {
      if (navigation.isFocused()) navigation.navigate('ShareCode');
    },
  });
}
