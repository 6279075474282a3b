import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/app/navigation';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/Button';
import { COLUMN } from '@/components/column';
import { IconButton } from '@/components/IconButton';
import { PinnedArea } from '@/components/PinnedArea';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { WriteNotice } from '@/components/WriteNotice';
import { useProject } from '@/features/project/hooks/useProject';
import { CommissionDialog } from '@/features/setup/components/CommissionDialog';
import { CommissionGone } from '@/features/setup/components/CommissionGone';
import { FailedChanges } from '@/features/setup/components/FailedChanges';
import { useShownRoster } from '@/features/setup/hooks/useShownRoster';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/stores/connection';

import { meetingsOf } from '../utils';
import { CommissionMeetings } from './CommissionMeetings';
import { CommissionMembers } from './CommissionMembers';

const VIEWS = ['members', 'meetings'] as const;

export function CommissionDetailScreen({
  route,
  navigation,
}: ScreenProps<'CommissionDetail'>): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = useProject();
  const roster = useShownRoster();
  const now = useNow();
  const offline = useOffline();
  const [view, setView] = useState<(typeof VIEWS)[number]>('members');
  const [editing, setEditing] = useState(false);

  const { commissionId } = route.params;
  const commission = roster.commissions.find(({ id }) => id === commissionId);
  if (!commission) return <CommissionGone />;

  const members = roster.members.filter(({ id }) =>
    roster.isSeated({ memberId: id, commissionId })
  );
  const meetings = meetingsOf(snapshot.meetings, commissionId, now);
  const planned = meetings.upcoming.filter(({ status }) => status === 'scheduled').length;

  const footer = (
    <>
      <FailedChanges />
      <WriteNotice />
      <Button
        icon={view === 'members' ? 'format-list-checks' : 'plus'}
        label={t(view === 'members' ? 'commissions.chooseMembers' : 'commissions.newMeeting')}
        disabled={offline}
        onPress={() =>
          navigation.navigate(view === 'members' ? 'CommissionSeats' : 'MeetingEditor', {
            commissionId,
          })
        }
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      title={commission.name}
      subtitle={[
        t('common.members', { count: members.length }),
        t('commissions.planned', { count: planned }),
      ].join(' · ')}
      actions={
        <IconButton
          icon="pencil-outline"
          tone="onBrand"
          label={t('commissions.edit')}
          disabled={offline || roster.unsaved.has(commissionId)}
          onPress={() => setEditing(true)}
        />
      }
      footer={footer}>
      <View className={`${COLUMN} py-2`}>
        <PinnedArea>
          <Segments
            label={t('commissions.show')}
            options={VIEWS.map((value) => ({ value, label: t(`commissions.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </PinnedArea>
      </View>
      {view === 'members' ? (
        <CommissionMembers commissionId={commissionId} members={members} />
      ) : (
        <CommissionMeetings {...meetings} now={now} />
      )}
      {editing && (
        <CommissionDialog
          commission={commission}
          onClose={() => setEditing(false)}
          onDeleted={() => navigation.isFocused() && goBack()}
        />
      )}
    </Screen>
  );
}
