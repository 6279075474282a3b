import { isPollClosed, type Poll } from '@quorate/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { WriteNotice } from '@/components/WriteNotice';
import { useProject } from '@/features/project/hooks/useProject';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/stores/connection';
import { say } from '@/stores/snackbar';

import { usePoll } from '../hooks/usePoll';
import { useVote } from '../hooks/useVote';
import { withChoice } from '../utils';
import { Ballot } from './Ballot';
import { MissingPoll } from './MissingPoll';
import { PollActions } from './PollActions';
import { PollHeading } from './PollHeading';
import { WinnerButton } from './WinnerButton';

function PollDetail({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me, snapshot } = useProject();
  const offline = useOffline();
  const vote = useVote(poll.id);
  const closed = isPollClosed(poll, useNow());
  const hasWinningSlot = closed && poll.kind === 'date' && poll.votes.length > 0;

  function cast(optionIds: string[]): void {
    vote.mutate(optionIds, {
      onSuccess: () => say(t(optionIds.length > 0 ? 'polls.voteSaved' : 'polls.voteWithdrawn')),
    });
  }

  return (
    <Screen
      title={t('polls.one')}
      subtitle={snapshot.project.name}
      actions={
        !closed && (
          <IconButton
            icon="pencil-outline"
            label={t('polls.edit')}
            tone="onBrand"
            disabled={offline}
            onPress={() => navigation.navigate('PollEditor', { pollId: poll.id })}
          />
        )
      }
      footer={
        (hasWinningSlot || offline || vote.error) && (
          <>
            <WriteNotice error={vote.error} />
            {hasWinningSlot && <WinnerButton poll={poll} />}
          </>
        )
      }>
      <PollHeading poll={poll} closed={closed} />
      <Ballot
        poll={vote.isPending ? withChoice(poll, me.id, vote.variables) : poll}
        closed={closed}
        onVote={cast}
      />
      <PollActions poll={poll} closed={closed} />
    </Screen>
  );
}

export function PollDetailScreen({ route }: ScreenProps<'PollDetail'>): ReactNode {
  const { poll, looking } = usePoll(route.params.pollId);
  return poll ? <PollDetail key={poll.id} poll={poll} /> : <MissingPoll looking={looking} />;
}
