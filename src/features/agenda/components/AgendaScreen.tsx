import { HOUR, toSlot } from '@quorate/core';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Destination } from '@/app/navigation';
import { FloatingButton } from '@/components/FloatingButton';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useProject } from '@/features/project/hooks/useProject';
import { useAgendaView } from '@/stores/agendaView';
import { useOffline } from '@/stores/connection';

import { keyOf } from '../entries';
import { useAgenda } from '../hooks/useAgenda';
import { useSheet } from '../hooks/useSheet';
import { openConflicts, visit } from '../navigation';
import type { AgendaActions, Entry } from '../types';
import { AgendaList } from './AgendaList';
import { ClashSheet } from './ClashSheet';
import { FilterSheet } from './FilterSheet';
import { MyConflictsSheet } from './MyConflictsSheet';
import { ProjectButton } from './ProjectButton';
import { ProjectChooser } from './ProjectChooser';
import { ProjectSwitcher } from './ProjectSwitcher';
import { AgendaWeek } from './week/AgendaWeek';

type OpenSheet =
  | { name: 'projects' | 'filter' | 'conflicts' }
  | { name: 'clash'; entryKey: string }
  | { name: 'whichProject'; destination: Destination };

function Home(): ReactNode {
  const { t } = useTranslation();
  const active = useProject();
  const { id, me, snapshot } = active;
  const agenda = useAgenda();
  const offline = useOffline();
  const week = useAgendaView(({ layout }) => layout === 'week');
  const { sheet, open, close } = useSheet<OpenSheet>();

  function go(destination: Destination): void {
    if (agenda.across) open({ name: 'whichProject', destination });
    else visit(id, destination);
  }

  const actions: AgendaActions = {
    showClash: useCallback(
      (entry: Entry) => open({ name: 'clash', entryKey: keyOf(entry) }),
      [open]
    ),
    showFilter: () => open({ name: 'filter' }),
    // The Conflicts screen knows one project, so whatever involves another is listed here first.
    showConflicts: () =>
      agenda.across || agenda.clashes.flat().some(({ project }) => project.id !== id)
        ? open({ name: 'conflicts' })
        : openConflicts(active),
    newMeeting: (from) =>
      go({
        name: 'MeetingEditor',
        params: from === undefined ? undefined : toSlot({ from, to: from + HOUR }),
      }),
  };
  const Layout = week ? AgendaWeek : AgendaList;

  return (
    <Screen
      title={t('agenda.hello', { name: me.firstName })}
      subtitle={
        <ProjectButton
          name={agenda.across ? t('agenda.projects.all') : snapshot.project.name}
          onPress={() => open({ name: 'projects' })}
        />
      }
      exit="none"
      wide={week}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="account-clock-outline"
            tone="onBrand"
            label={t('agenda.unavailable')}
            onPress={() => go({ name: 'Absences', params: undefined })}
          />
          <IconButton
            icon="calendar-export"
            tone="onBrand"
            label={t('agenda.feed.title')}
            onPress={() => go({ name: 'CalendarFeed', params: undefined })}
          />
        </>
      }
      floating={
        <FloatingButton
          label={t('agenda.newMeeting')}
          compact={week}
          disabled={offline}
          onPress={actions.newMeeting}
        />
      }>
      <Layout agenda={agenda} actions={actions} />
      {sheet?.name === 'projects' && <ProjectSwitcher onDismiss={close} />}
      {sheet?.name === 'filter' && <FilterSheet agenda={agenda} onDismiss={close} />}
      {sheet?.name === 'conflicts' && <MyConflictsSheet agenda={agenda} onDismiss={close} />}
      {sheet?.name === 'clash' && (
        <ClashSheet agenda={agenda} entryKey={sheet.entryKey} onDismiss={close} />
      )}
      {sheet?.name === 'whichProject' && (
        <ProjectChooser
          projects={agenda.projects}
          destination={sheet.destination}
          onDismiss={close}
        />
      )}
    </Screen>
  );
}

/** It waits for the remembered view, so that no other flashes by first. */
export function AgendaScreen(): ReactNode {
  return useAgendaView(({ restored }) => restored) && <Home />;
}
