import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowCard } from '@/components/RowCard';
import { useProject } from '@/features/project/hooks/useProject';
import { MemberDialog } from '@/features/setup/components/MemberDialog';
import { formatNames } from '@/i18n/format';

export function PersonalSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me, myCommissionIds, commissionsIn } = useProject();
  const [renaming, setRenaming] = useState(false);
  const commissions = commissionsIn(myCommissionIds).map(({ name }) => name);

  return (
    <>
      <RowCard>
        <Row
          title={t('settings.name')}
          detail={me.firstName}
          leading={<Icon name="account-outline" tone="primary" />}
          onPress={() => setRenaming(true)}
        />
        <Row
          title={t('settings.commissions')}
          detail={formatNames(commissions, 3) || t('settings.noCommission')}
          leading={<Icon name="account-group-outline" tone="primary" />}
          onPress={() => navigation.navigate('PickCommissions')}
        />
        <Row
          title={t('agenda.unavailable')}
          leading={<Icon name="account-clock-outline" tone="primary" />}
          onPress={() => navigation.navigate('Absences')}
        />
        <Row
          title={t('agenda.feed.title')}
          leading={<Icon name="calendar-export" tone="primary" />}
          onPress={() => navigation.navigate('CalendarFeed')}
        />
      </RowCard>
      {renaming && (
        <MemberDialog
          member={me}
          title={t('settings.name')}
          renameOnly
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
