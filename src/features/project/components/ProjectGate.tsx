import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { homeRoute } from '@/app/navigation';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { explainError } from '@/i18n/messages';
import { snapshotQuery } from '@/services/cache/snapshot';
import { useServices } from '@/services/services';
import { hasName, type NamedSession, useActiveSession } from '@/stores/sessions';

import { ProjectContext } from '../hooks/useProject';
import { openProject } from '../utils';

function Waiting({ session }: { session: NamedSession }): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const navigation = useNavigation();
  const { errorUpdateCount, error, refetch } = useQuery(snapshotQuery(api, session));

  return (
    <Screen
      title={session.projectName}
      onBack={() => navigation.navigate('Welcome')}
      offlineBanner={false}>
      {errorUpdateCount === 0 ? (
        <Spinner />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title={t('common.notLoaded')}
          hint={error ? explainError(error) : t('common.errors.unreachable')}>
          <Button label={t('common.tryAgain')} onPress={() => void refetch()} />
        </EmptyState>
      )}
    </Screen>
  );
}

function Loaded({ session, children }: { session: NamedSession; children: ReactNode }): ReactNode {
  const { api } = useServices();
  const { data } = useQuery(snapshotQuery(api, session));
  const project = data && openProject(api, session, data);
  return project ? (
    <ProjectContext value={project}>{children}</ProjectContext>
  ) : (
    <Waiting session={session} />
  );
}

/** Shows its screen once the active project is at hand, and leads away when the device has none. */
export function ProjectGate({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const session = useActiveSession();
  const named = session && hasName(session) ? session : null;
  const stranded = useIsFocused() && !named;

  useEffect(() => {
    if (stranded) navigation.reset({ routes: [{ name: homeRoute() }] });
  }, [navigation, stranded]);

  return (
    named && (
      <Loaded key={named.projectId} session={named}>
        {children}
      </Loaded>
    )
  );
}
