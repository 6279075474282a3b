import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/app/navigation';
import { Screen } from '@/components/Screen';
import { UnsavedGuard } from '@/components/UnsavedGuard';
import { useProject } from '@/features/project/hooks/useProject';
import { amendSession } from '@/stores/sessions';

import { useNameEntry } from '../hooks/useNameEntry';
import { useShownRoster } from '../hooks/useShownRoster';
import { useTicks } from '../hooks/useTicks';
import { describeRoster } from '../utils';
import { AddingArea } from './AddingArea';
import { ClashTray } from './ClashTray';
import { CommissionDialog } from './CommissionDialog';
import { DoneFooter } from './DoneFooter';
import { SeatGrid } from './grid/SeatGrid';
import { MemberDialog } from './MemberDialog';

export function ProjectSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, session, snapshot } = useProject();
  const roster = useShownRoster();
  const { tick, ticked, forget } = useTicks();
  const newMember = useNameEntry('member');
  const newCommission = useNameEntry('commission');
  const [openId, setOpenId] = useState<string | null>(null);
  const member = roster.members.find((one) => one.id === openId);
  const commission = roster.commissions.find((one) => one.id === openId);

  function leave(): void {
    if (session.resumeAt === null) return goBack();
    amendSession(id, { resumeAt: 'ShareCode' });
    navigation.navigate('ShareCode');
  }

  return (
    <Screen
      wide
      scroll={false}
      title={t('setup.title', { name: snapshot.project.name })}
      subtitle={describeRoster(roster)}
      footer={
        <DoneFooter finish={() => newCommission.submit() && newMember.submit()} onDone={leave} />
      }>
      <ClashTray seats={ticked} onDismiss={forget}>
        {(clearance) => (
          <SeatGrid clearance={clearance} onTick={tick} onOpenMember={setOpenId}>
            <AddingArea
              newMember={newMember}
              newCommission={newCommission}
              onOpenCommission={setOpenId}
            />
          </SeatGrid>
        )}
      </ClashTray>
      {member && <MemberDialog member={member} onClose={() => setOpenId(null)} />}
      {commission && (
        <CommissionDialog commission={commission} offerMembers onClose={() => setOpenId(null)} />
      )}
      <UnsavedGuard active={(newMember.text + newCommission.text).trim() !== ''} />
    </Screen>
  );
}
