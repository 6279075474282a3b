import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { useProject } from '@/features/project/hooks/useProject';

import { NotificationSettings } from './NotificationSettings';
import { PersonalSettings } from './PersonalSettings';
import { ProjectSettings } from './ProjectSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = useProject();
  return (
    <Screen title={t('settings.title')} subtitle={snapshot.project.name} exit="none">
      <PersonalSettings />
      <NotificationSettings />
      <ProjectSettings />
    </Screen>
  );
}
