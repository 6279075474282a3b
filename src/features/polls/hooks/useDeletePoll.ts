import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useProjectWrite } from '@/features/project/hooks/useProjectWrite';
import { say } from '@/stores/snackbar';

/** Deletes a poll and returns to the list. */
export function useDeletePoll(pollId: string): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useProjectWrite((api) => api.deletePoll(pollId), {
    onSuccess() {
      if (navigation.isFocused())
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Polls' }));
      say(t('polls.deletion.done'));
    },
  });
}
