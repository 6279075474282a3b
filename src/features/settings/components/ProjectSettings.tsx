import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowCard } from '@/components/RowCard';
import { SectionTitle } from '@/components/SectionTitle';
import { WriteNotice } from '@/components/WriteNotice';
import { ProjectSwitcher } from '@/features/agenda/components/ProjectSwitcher';
import { useProject } from '@/features/project/hooks/useProject';

import { useDeleteProject } from '../hooks/useDeleteProject';
import { useLeaveProject } from '../hooks/useLeaveProject';
import { useRegenerateCode } from '../hooks/useRegenerateCode';
import { ConfirmedRow } from './ConfirmedRow';

export function ProjectSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me, session, snapshot } = useProject();
  const [switching, setSwitching] = useState(false);
  const leave = useLeaveProject(session);
  const regenerate = useRegenerateCode();
  const deletion = useDeleteProject();

  return (
    <>
      <SectionTitle title={t('settings.project')} />
      <RowCard>
        <Row
          title={t('settings.shareCode')}
          detail={snapshot.project.code}
          leading={<Icon name="qrcode" tone="primary" />}
          onPress={() => navigation.navigate('ShareCode')}
        />
        <Row
          title={t('settings.switchProject')}
          leading={<Icon name="swap-horizontal" tone="primary" />}
          onPress={() => setSwitching(true)}
        />
        <ConfirmedRow action="leave" icon="logout" kind="danger" write={leave} />
      </RowCard>
      {me.id === snapshot.project.creatorMemberId && (
        <>
          <SectionTitle title={t('settings.creator')} />
          <RowCard>
            <ConfirmedRow action="regenerate" icon="autorenew" kind="primary" write={regenerate} />
            <ConfirmedRow
              action="deletion"
              icon="trash-can-outline"
              kind="danger"
              write={deletion}
            />
          </RowCard>
        </>
      )}
      <WriteNotice />
      {switching && <ProjectSwitcher onDismiss={() => setSwitching(false)} />}
    </>
  );
}
