import type { Member } from '@quorate/core';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { CardSlice } from '@/components/CardSlice';
import { COLUMN } from '@/components/column';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { useProject } from '@/features/project/hooks/useProject';
import { MemberDialog } from '@/features/setup/components/MemberDialog';
import { formatNames } from '@/i18n/format';

interface CommissionMembersProps {
  commissionId: string;
  members: Member[];
}

export function CommissionMembers({ commissionId, members }: CommissionMembersProps): ReactNode {
  const { t } = useTranslation();
  const { me, schedule, commissionsIn } = useProject();
  const [openId, setOpenId] = useState<string | null>(null);
  const open = members.find(({ id }) => id === openId);

  function otherSeats(memberId: string): string | undefined {
    const others = commissionsIn(schedule.seating.commissionsOf.get(memberId) ?? [])
      .filter(({ id }) => id !== commissionId)
      .map(({ name }) => name);
    return others.length > 0
      ? t('commissions.alsoIn', { names: formatNames(others, 2) })
      : undefined;
  }

  return (
    <>
      <FlatList
        data={members}
        initialNumToRender={15}
        windowSize={7}
        contentContainerClassName={clsx(COLUMN, 'pb-6 pt-1')}
        ListEmptyComponent={
          <EmptyState icon="account-plus-outline" title={t('commissions.noMembers')} />
        }
        renderItem={({ item: { id, firstName }, index }) => (
          <CardSlice index={index} count={members.length}>
            <Row
              title={id === me.id ? t('commissions.you', { name: firstName }) : firstName}
              detail={otherSeats(id)}
              leading={<Initials name={firstName} />}
              trailing={<Icon name="pencil-outline" size={20} />}
              onPress={() => setOpenId(id)}
            />
          </CardSlice>
        )}
      />
      {open && <MemberDialog member={open} onClose={() => setOpenId(null)} />}
    </>
  );
}
