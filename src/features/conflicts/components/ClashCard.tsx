import type { Clash, MeetingSummary } from '@quorate/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { Rule } from '@/components/RowCard';
import { SoftCard } from '@/components/SoftCard';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useProject } from '@/features/project/hooks/useProject';
import { formatNames } from '@/i18n/format';
import { useOffline } from '@/stores/connection';
import { useFontScale } from '@/theme/fontScale';

import { timesBeside } from '../utils';
import { MeetingChips } from './MeetingChips';

const MAX_NAME_COUNT = 6;

interface MeetingRowProps {
  meeting: MeetingSummary;
  day: string;
  onMove: (meetingId: string) => void;
}

function MeetingRow({ meeting, day, onMove }: MeetingRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const fontScale = useFontScale();
  const { id, title, commissionIds } = meeting;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 px-4">
      <Touchable
        className="shrink grow gap-1 py-3"
        style={{ flexBasis: 144 * fontScale }}
        onPress={() => navigation.dispatch(StackActions.push('MeetingDetail', { meetingId: id }))}>
        <Text variant="strong">{title}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="small" tone="muted" className="max-w-full">
            {timesBeside(meeting, day)}
          </Text>
          <MeetingChips commissionIds={commissionIds} maxCount={2} />
        </View>
      </Touchable>
      <PillButton
        label={t('conflicts.move.button')}
        aria-label={t('conflicts.move.buttonFor', { title })}
        disabled={offline}
        className="my-1.5"
        onPress={() => onMove(id)}
      />
    </View>
  );
}

/** Two meetings that overlap, under the names of the people expected at both. */
export const ClashCard = memo(function ClashCard({
  clash: { first, second, memberIds },
  onMove,
}: Pick<MeetingRowProps, 'onMove'> & { clash: Clash }): ReactNode {
  const { t } = useTranslation();
  const { me, membersIn } = useProject();
  const others = membersIn(memberIds).flatMap(({ id, firstName }) =>
    id === me.id ? [] : firstName
  );
  const names = [
    memberIds.includes(me.id) && t('conflicts.list.you'),
    formatNames(others, MAX_NAME_COUNT),
  ];

  return (
    <SoftCard
      role="group"
      aria-label={t('conflicts.list.pair', { first: first.title, second: second.title })}>
      <View className="flex-row gap-2 bg-danger-soft px-4 py-2">
        <Icon name="alert" size={18} tone="danger" />
        <Text variant="label" tone="danger" className="flex-1">
          {names.filter(Boolean).join(', ')}
        </Text>
      </View>
      <MeetingRow meeting={first} day={second.start} onMove={onMove} />
      <Rule />
      <MeetingRow meeting={second} day={second.start} onMove={onMove} />
    </SoftCard>
  );
});
