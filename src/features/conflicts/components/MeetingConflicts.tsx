import {
  absentDuring,
  attendeesOf,
  type ConflictGroup,
  findConflicts,
  groupByMeeting,
  type Meeting,
  toMillis,
} from '@quorate/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowCard } from '@/components/RowCard';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useProject } from '@/features/project/hooks/useProject';
import { useNow } from '@/hooks/useNow';
import { formatNames } from '@/i18n/format';
import { useOffline } from '@/stores/connection';

import { asCandidate, isCut, timesBeside } from '../utils';
import { AbsenceNotice } from './AbsenceNotice';
import { MeetingChips } from './MeetingChips';
import { MoveSheet } from './MoveSheet';
import { SeeEverybody } from './SeeEverybody';

const MOST = { names: 8 };

function OtherMeeting({ meeting, people, day }: ConflictGroup & { day: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={() =>
        navigation.dispatch(StackActions.push('MeetingDetail', { meetingId: meeting.id }))
      }>
      <View className="flex-1 gap-1">
        <Text variant="strong">{meeting.title}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="small" tone="muted">
            {timesBeside(meeting, day)}
          </Text>
          <MeetingChips commissionIds={meeting.commissionIds} maxCount={3} />
        </View>
        <Text variant="small" tone="danger">
          {formatNames([...people.values()], MOST.names)}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** A stored meeting's current conflicts, each leading to the other meeting, and who is unavailable. */
export function MeetingConflicts({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const { schedule, snapshot } = useProject();
  const offline = useOffline();
  const upcoming = toMillis(meeting.end) > useNow();
  const [moving, setMoving] = useState(false);
  if (meeting.status === 'cancelled') return null;

  const conflicts = findConflicts(schedule, asCandidate(meeting));
  const groups = groupByMeeting(conflicts);
  const invited = attendeesOf(schedule.seating, meeting.commissionIds);

  return (
    <>
      {conflicts.length > 0 && (
        <View role="region" aria-label={t('conflicts.title')} className="gap-3">
          <SectionTitle title={t('conflicts.title')}>
            <Badge kind="conflict" label={t('conflicts.caught', { count: conflicts.length })} />
          </SectionTitle>
          <RowCard>
            {groups.map((group) => (
              <OtherMeeting key={group.meeting.id} {...group} day={meeting.start} />
            ))}
            {isCut(groups, MOST) && <SeeEverybody conflicts={conflicts} day={meeting.start} />}
            {upcoming && (
              <Row
                title={t('conflicts.move.find')}
                tone="primary"
                leading={<Icon name="calendar-search" tone="primary" />}
                trailing={null}
                disabled={offline}
                onPress={() => setMoving(true)}
              />
            )}
          </RowCard>
        </View>
      )}
      {upcoming && <AbsenceNotice memberIds={absentDuring(snapshot.absences, invited, meeting)} />}
      {moving && <MoveSheet meeting={meeting} onDismiss={() => setMoving(false)} />}
    </>
  );
}
