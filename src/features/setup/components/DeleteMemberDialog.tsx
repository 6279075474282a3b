import type { Member } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { WriteDialog } from '@/components/WriteDialog';
import { useProject } from '@/features/project/hooks/useProject';
import { formatNames } from '@/i18n/format';
import { say } from '@/stores/snackbar';

import { useDeleteMember } from '../hooks/useRosterEdits';
import { useShownRoster } from '../hooks/useShownRoster';

export function DeleteMemberDialog({
  member: { id, firstName: name, claimed },
  onDismiss,
}: {
  member: Member;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { me, snapshot } = useProject();
  const { commissions, isSeated } = useShownRoster();
  const removal = useDeleteMember(id, () => say(t('setup.deleted', { name })));

  const isTheirs = ({ memberId }: { memberId: string }): boolean => memberId === id;
  const seats = commissions
    .filter((commission) => isSeated({ memberId: id, commissionId: commission.id }))
    .map((commission) => commission.name);
  const counts = [
    ['seats', seats.length],
    ['votes', snapshot.polls.filter(({ votes }) => votes.some(isTheirs)).length],
    ['absences', snapshot.absences.filter(isTheirs).length],
  ] as const;
  const losses = counts.filter(([, count]) => count > 0);

  return (
    <WriteDialog
      title={t('setup.deleteTitle', { name })}
      message={t(losses.length > 0 ? 'setup.member.losses' : 'setup.member.noLosses')}
      write={removal}
      confirm={{
        kind: 'danger',
        label: t('common.delete'),
        onPress: () => removal.mutate(),
      }}
      onDismiss={onDismiss}>
      {losses.map(([kind, count]) => (
        <Text key={kind}>{t(`setup.member.${kind}`, { count, names: formatNames(seats, 5) })}</Text>
      ))}
      {claimed && (
        <Banner text={t(id === me.id ? 'setup.member.isYou' : 'setup.member.joined', { name })} />
      )}
    </WriteDialog>
  );
}
