import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack, resume } from '@/app/navigation';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/Button';
import { CommissionChecklist } from '@/components/CommissionChecklist';
import { EmptyState } from '@/components/EmptyState';
import { Initials } from '@/components/Initials';
import { Screen } from '@/components/Screen';
import { SoftCard } from '@/components/SoftCard';
import { Text } from '@/components/Text';
import { UnsavedGuard } from '@/components/UnsavedGuard';
import { WriteNotice } from '@/components/WriteNotice';
import { SeatClashes } from '@/features/conflicts/components/SeatClashes';
import { useProject } from '@/features/project/hooks/useProject';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useLeaveWhenDone } from '@/hooks/useLeaveWhenDone';
import { useOffline } from '@/stores/connection';
import { amendSession } from '@/stores/sessions';
import { say } from '@/stores/snackbar';

import { useAskForNotifications } from '../hooks/useAskForNotifications';
import { useMySeats } from '../hooks/useMySeats';

/** The last step of joining, and later Settings' "My commissions". */
export function PickCommissionsScreen({ navigation }: ScreenProps<'PickCommissions'>): ReactNode {
  const { t } = useTranslation();
  const { id, session, me, schedule } = useProject();
  const offline = useOffline();
  const isCompact = useIsCompactLayout();
  const askForNotifications = useAskForNotifications();
  const { commissions, chosenIds, added, dropped, changed, choose, save } = useMySeats();
  const [joining] = useState(session.resumeAt === 'PickCommissions');
  const [done, setDone] = useState(false);

  const backToNames = joining ? () => navigation.popTo('PickName') : undefined;
  useAndroidBack(backToNames);

  useLeaveWhenDone(done, () => {
    if (joining) {
      amendSession(id, { resumeAt: null });
      resume();
    } else {
      if (save.isSuccess) say(t('join.commissions.saved'));
      goBack();
    }
  });

  function submit(): void {
    if (joining) askForNotifications();
    if (changed) save.mutate(undefined, { onSuccess: () => setDone(true) });
    else setDone(true);
  }

  const project = session.projectName;
  return (
    <Screen
      title={t('join.commissions.title')}
      subtitle={joining ? t('join.step', { project, step: 2 }) : project}
      onBack={backToNames}
      footer={
        <>
          <SeatClashes seats={added} dropped={dropped} />
          {changed && <WriteNotice error={save.error} />}
          <Button
            label={t('common.save')}
            busy={save.isPending || done}
            disabled={offline && changed}
            onPress={submit}
          />
        </>
      }>
      <View className="flex-row items-center gap-3 px-1 pb-1">
        {!isCompact && <Initials name={me.firstName} size={48} />}
        <View className="flex-1">
          <Text variant="heading">
            {joining ? t('join.commissions.hello', { name: me.firstName }) : me.firstName}
          </Text>
          {commissions.length > 0 && (
            <Text variant="small" tone="muted">
              {t('join.commissions.hint')}
            </Text>
          )}
        </View>
      </View>
      {commissions.length === 0 ? (
        <EmptyState
          icon="account-group-outline"
          title={t('join.commissions.none')}
          hint={t('join.commissions.noneHint')}
        />
      ) : (
        <SoftCard className="gap-2 px-4 py-3" pointerEvents={save.isPending ? 'none' : 'auto'}>
          <CommissionChecklist
            commissions={commissions}
            chosenIds={chosenIds}
            onChange={choose}
            detailOf={(commission) =>
              t('common.members', {
                count: schedule.seating.membersOf.get(commission.id)?.length ?? 0,
              })
            }
          />
        </SoftCard>
      )}
      <UnsavedGuard active={!joining && changed && !done} />
    </Screen>
  );
}
