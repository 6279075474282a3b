import { nextMeetingOf, sortByName } from '@quorate/core';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { enterProject } from '@/app/navigation';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { SectionTitle } from '@/components/SectionTitle';
import { SoftCard } from '@/components/SoftCard';
import { useAllProjects } from '@/features/project/hooks/useAllProjects';
import { useNow } from '@/hooks/useNow';
import { formatShortDay, formatTime } from '@/i18n/format';
import { habits } from '@/i18n/habits';
import { type Session, useSessions } from '@/stores/sessions';

import { isHalfJoined } from '../utils';
import { RemoveProject } from './RemoveProject';

/** Welcome's list of the projects on this device, each with what comes next there. */
export function DeviceProjects(): ReactNode {
  const { t } = useTranslation();
  const sessions = useSessions((state) => state.sessions);
  const projects = useAllProjects();
  const now = useNow();

  function dayOf(start: string): string {
    if (dayjs(now).isSame(start, 'day')) return t('join.welcome.today');
    if (dayjs(now).add(1, 'day').isSame(start, 'day')) return t('join.welcome.tomorrow');
    return formatShortDay(start);
  }

  function outlook(session: Session): string | undefined {
    if (isHalfJoined(session)) return t('join.welcome.finishJoining');
    if (session.resumeAt) return t('join.welcome.finishSetup');
    const project = projects.find(({ id }) => id === session.projectId);
    if (!project) return undefined;
    const name = project.me.firstName;
    const start = nextMeetingOf(project.snapshot, project.me.id, now)?.start;
    return start
      ? t('join.welcome.next', { name, day: dayOf(start), time: formatTime(start) })
      : t('join.welcome.nothingNext', { name });
  }

  return (
    <>
      <SectionTitle title={t('join.welcome.onThisDevice')} />
      {sortByName(sessions, ({ projectName }) => projectName, habits.language).map((session) => (
        <SoftCard key={session.projectId} className="flex-row items-center">
          <View className="flex-1">
            <Row
              title={session.projectName}
              detail={outlook(session)}
              leading={<Initials name={session.projectName} />}
              trailing={isHalfJoined(session) ? null : undefined}
              onPress={() => enterProject(session.projectId)}
            />
          </View>
          {isHalfJoined(session) && <RemoveProject session={session} />}
        </SoftCard>
      ))}
    </>
  );
}
