import { sortByName } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { enterProject, navigationRef } from '@/app/navigation';
import { Button } from '@/components/Button';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { useProject } from '@/features/project/hooks/useProject';
import { habits } from '@/i18n/habits';
import { changeAgendaView } from '@/stores/agendaView';
import { type Session, useSessions } from '@/stores/sessions';

import { useShownProjects } from '../hooks/useShownProjects';

/** The sheet that opens the agenda of another of the device's projects, or of all at once. */
export function ProjectSwitcher({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id } = useProject();
  const sessions = useSessions((state) => state.sessions);
  const { held, across } = useShownProjects();

  function show(projectId: string, all = false): void {
    onDismiss();
    changeAgendaView({ allProjectsIn: all ? projectId : null });
    if (projectId === id) navigationRef.navigate('Tabs', { screen: 'Agenda' });
    else enterProject(projectId);
  }

  function addProject(): void {
    onDismiss();
    changeAgendaView({ allProjectsIn: null });
    navigationRef.navigate('Welcome');
  }

  function detailOf({ projectId, memberId }: Session): string | undefined {
    if (memberId === null) return t('agenda.projects.unfinished');
    const name = held.find((project) => project.id === projectId)?.me.firstName;
    return name && t('agenda.projects.as', { name });
  }

  return (
    <Sheet title={t('common.myProjects')} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={t('common.myProjects')} className="-mx-4">
        {held.length > 1 && (
          <RadioRow
            label={t('agenda.projects.all')}
            detail={t('agenda.projects.allDetail', { number: held.length })}
            checked={across}
            onPress={() => show(id, true)}
          />
        )}
        {sortByName(sessions, ({ projectName }) => projectName, habits.language).map((session) => (
          <RadioRow
            key={session.projectId}
            label={session.projectName}
            detail={detailOf(session)}
            checked={!across && session.projectId === id}
            onPress={() => show(session.projectId)}
          />
        ))}
      </View>
      <Button kind="outline" icon="plus" label={t('agenda.projects.add')} onPress={addProject} />
    </Sheet>
  );
}
