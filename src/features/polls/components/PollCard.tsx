import { type Poll, pollAudience, pollWinners } from '@quorate/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { SoftCard } from '@/components/SoftCard';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useProject } from '@/features/project/hooks/useProject';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { describeClosing, describeTurnout, labelOf, voterIds } from '../utils';
import { PollAudience } from './PollAudience';

interface PollCardProps {
  poll: Poll;
  closed: boolean;
}

function Standing({ poll, closed }: PollCardProps): ReactNode {
  const { t } = useTranslation();
  const { me, schedule } = useProject();
  if (closed) return <Badge label={t('polls.closed')} />;
  if (voterIds(poll).has(me.id)) return <Badge label={t('polls.voted')} />;
  if (!pollAudience(schedule.seating, poll).has(me.id)) return <Badge label={t('polls.open')} />;
  return <Badge kind="primary" label={t('polls.toVote')} />;
}

export function PollCard({ poll, closed }: PollCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useProject();
  const isCompact = useIsCompactLayout();
  const [winner, ...tied] = closed ? pollWinners(poll) : [];
  const closing = !closed && poll.closesAt && describeClosing(poll.closesAt);

  return (
    <SoftCard>
      <Touchable
        className="flex-row items-center gap-2 rounded-card p-4"
        onPress={() => navigation.navigate('PollDetail', { pollId: poll.id })}>
        <View className="flex-1 gap-1">
          <Text variant="strong">{poll.question}</Text>
          {winner && (
            <Text variant="label" tone="primary">
              {tied.length > 0
                ? t('polls.tie', { total: tied.length + 1 })
                : t('polls.wonBy', { option: labelOf(winner) })}
            </Text>
          )}
          <Text variant="small" tone="muted">
            {[describeTurnout(project, poll), closing].filter(Boolean).join(' · ')}
          </Text>
          <View className="mt-1 flex-row flex-wrap items-center gap-1.5">
            <Standing poll={poll} closed={closed} />
            <PollAudience poll={poll} most={3} />
          </View>
        </View>
        {!isCompact && <Icon name="chevron-right" />}
      </Touchable>
    </SoftCard>
  );
}
