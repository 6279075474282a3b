import type { Poll } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { SoftCard } from '@/components/SoftCard';
import { Text } from '@/components/Text';
import { useProject } from '@/features/project/hooks/useProject';

import { describeClosing } from '../utils';
import { PollAudience } from './PollAudience';

export function PollHeading({ poll, closed }: { poll: Poll; closed: boolean }): ReactNode {
  const { t } = useTranslation();
  const name = useProject().schedule.seating.firstNames.get(poll.authorMemberId);
  const facts = [
    name ? t('polls.askedBy', { name }) : t('polls.askedByFormerMember'),
    !closed && poll.closesAt && describeClosing(poll.closesAt),
  ];

  return (
    <SoftCard className="gap-1 p-4">
      <Text role="heading" aria-level={2} variant="heading" maxFontSizeMultiplier={1.8}>
        {poll.question}
      </Text>
      <Text variant="small" tone="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <View className="mt-2 flex-row flex-wrap items-center gap-1.5">
        <Badge
          kind={closed ? 'neutral' : 'primary'}
          label={t(closed ? 'polls.closed' : 'polls.open')}
        />
        <PollAudience poll={poll} />
      </View>
    </SoftCard>
  );
}
