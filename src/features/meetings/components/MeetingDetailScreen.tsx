import { toMillis } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/app/navigation';
import type { ScreenProps } from '@/app/routes';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { WriteDialog } from '@/components/WriteDialog';
import { WriteNotice } from '@/components/WriteNotice';
import { OtherProjectsNotice } from '@/features/agenda/components/OtherProjectsNotice';
import { MeetingConflicts } from '@/features/conflicts/components/MeetingConflicts';
import { useProject } from '@/features/project/hooks/useProject';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/stores/connection';
import { say } from '@/stores/snackbar';

import { useDeleteMeeting } from '../hooks/useDeleteMeeting';
import { useMeeting } from '../hooks/useMeeting';
import { followingDates } from '../utils';
import { CancelDialog } from './CancelDialog';
import { EditScopeDialog } from './EditScopeDialog';
import { InvitedPeople } from './InvitedPeople';
import { MeetingFacts } from './MeetingFacts';
import { MissingMeeting } from './MissingMeeting';

export function MeetingDetailScreen({
  route,
  navigation,
}: ScreenProps<'MeetingDetail'>): ReactNode {
  const { t } = useTranslation();
  const { me, snapshot } = useProject();
  const offline = useOffline();
  const now = useNow();
  const lookup = useMeeting(route.params.meetingId);
  const [openDialog, setOpenDialog] = useState<'edit' | 'cancel' | 'delete' | null>(null);
  const deletion = useDeleteMeeting(() => {
    say(t('meetings.delete.done'));
    if (navigation.isFocused()) goBack();
  });

  const { meeting } = lookup;
  if (!meeting) return <MissingMeeting {...lookup} />;
  const isScheduled = meeting.status === 'scheduled';
  const isCreator = meeting.createdByMemberId === me.id;
  const isUpcoming = isScheduled && toMillis(meeting.end) > now;
  const following = followingDates(snapshot.meetings, meeting);

  const closeDialog = (): void => {
    setOpenDialog(null);
    if (deletion.isError) deletion.reset();
  };
  const openEditor = (scope?: 'following'): void => {
    closeDialog();
    navigation.push('MeetingEditor', { meetingId: meeting.id, ...(scope && { scope }) });
  };

  return (
    <Screen
      title={t('meetings.title')}
      subtitle={snapshot.project.name}
      footer={
        isScheduled && (
          <>
            <WriteNotice />
            <Button
              icon="pencil-outline"
              label={t('common.edit')}
              disabled={offline}
              onPress={() => (following.length > 0 ? setOpenDialog('edit') : openEditor())}
            />
          </>
        )
      }>
      {!isScheduled && (
        <Banner icon="calendar-remove-outline" text={t('meetings.ended.cancelled')} />
      )}
      <MeetingFacts meeting={meeting} following={following} now={now} />
      <MeetingConflicts meeting={meeting} />
      {isUpcoming && (
        <OtherProjectsNotice slots={[meeting]} commissionIds={meeting.commissionIds} />
      )}
      <InvitedPeople meeting={meeting} />
      {(isScheduled || isCreator) && (
        <RowCard className="mt-2">
          {isScheduled && (
            <Row
              title={t('meetings.cancel.action')}
              tone="danger"
              leading={<Icon name="calendar-remove-outline" tone="danger" />}
              trailing={null}
              disabled={offline}
              onPress={() => setOpenDialog('cancel')}
            />
          )}
          {isCreator && (
            <Row
              title={t('common.delete')}
              tone="danger"
              leading={<Icon name="trash-can-outline" tone="danger" />}
              trailing={null}
              disabled={offline}
              onPress={() => setOpenDialog('delete')}
            />
          )}
        </RowCard>
      )}

      {openDialog === 'edit' && (
        <EditScopeDialog
          meeting={meeting}
          followingMeetings={following}
          onSelect={openEditor}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'cancel' && (
        <CancelDialog meeting={meeting} following={following} onDismiss={closeDialog} />
      )}
      {openDialog === 'delete' && (
        <WriteDialog
          title={t('meetings.delete.title')}
          message={[
            t('meetings.delete.message'),
            isUpcoming && t('meetings.delete.orCancel'),
            meeting.seriesId && t('meetings.delete.seriesStays'),
          ]
            .filter(Boolean)
            .join(' ')}
          write={deletion}
          confirm={{
            kind: 'danger',
            label: t('common.delete'),
            onPress: () => deletion.mutate(meeting.id),
          }}
          dismissLabel={t('meetings.keep')}
          onDismiss={closeDialog}
        />
      )}
    </Screen>
  );
}
