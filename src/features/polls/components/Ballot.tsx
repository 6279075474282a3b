import { type Poll, pollAudience } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { PillButton } from '@/components/PillButton';
import { RowCard } from '@/components/RowCard';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { useProject } from '@/features/project/hooks/useProject';
import { useOffline } from '@/stores/connection';

import type { Tally } from '../types';
import { describeTurnout, talliesOf, voterIds } from '../utils';
import { TallyRow } from './TallyRow';

const FEW_NAMES = 8;

interface BallotProps {
  poll: Poll;
  closed: boolean;
  onVote: (optionIds: string[]) => void;
}

/** The options and their votes. For those whom an open poll asks, a tap is a vote. */
export function Ballot({ poll, closed, onVote }: BallotProps): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const offline = useOffline();
  const [allNames, setAllNames] = useState(false);

  const tallies = talliesOf(project, poll);
  const leaders = tallies.filter(({ leads }) => leads).length;
  const asked = pollAudience(project.schedule.seating, poll).has(project.me.id);
  const choice = poll.multiChoice ? 'checkbox' : 'radio';
  const control = asked && !closed ? choice : 'none';

  function choose(tapped: Tally): void {
    const chosen = poll.multiChoice
      ? tallies.filter((tally) => (tally === tapped ? !tally.mine : tally.mine))
      : [tapped];
    onVote(chosen.map(({ id }) => id));
  }

  return (
    <>
      {!closed && !asked && <Banner tone="primary" text={t('polls.notAsked')} />}
      {closed && leaders === 0 && <Banner tone="primary" text={t('polls.noWinner')} />}
      <SectionTitle title={t(`polls.ballot.${control}`)}>
        <Text variant="small" tone="muted">
          {describeTurnout(project, poll)}
        </Text>
      </SectionTitle>
      <RowCard role={control === 'radio' ? 'radiogroup' : 'group'} aria-label={poll.question}>
        {tallies.map((tally) => (
          <TallyRow
            key={tally.id}
            tally={tally}
            turnout={voterIds(poll).size}
            mostNames={allNames ? Infinity : FEW_NAMES}
            control={control}
            verdict={closed ? t(leaders > 1 ? 'polls.tied' : 'polls.winner') : undefined}
            disabled={offline}
            onPress={() => choose(tally)}
          />
        ))}
      </RowCard>
      {tallies.some(({ voters }) => voters.length > FEW_NAMES) && (
        <PillButton
          label={t(allNames ? 'polls.fewerNames' : 'polls.allNames')}
          className="self-center"
          onPress={() => setAllNames(!allNames)}
        />
      )}
    </>
  );
}
