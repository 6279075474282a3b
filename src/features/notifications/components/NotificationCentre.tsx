import type { Notice } from '@quorate/core';
import { type ReactNode, useEffect, useState } from 'react';

import { useForeground } from '@/hooks/useForeground';
import { useServices } from '@/services/services';
import { hasName, type NamedSession, useSessions } from '@/stores/sessions';

import { deliver } from '../delivery';
import { useNoticeBanner } from '../hooks/useNoticeBanner';
import { useNotices } from '../hooks/useNotices';
import { openTarget } from '../utils';
import { NoticesDialog } from './NoticesDialog';

interface CourierProps {
  session: NamedSession;
  announce: (notices: Notice[]) => void;
}

function Courier({ session, announce }: CourierProps): null {
  const services = useServices();
  const notices = useNotices(session);
  const inView = useForeground();

  useEffect(() => {
    if (notices?.length)
      deliver(services, session, notices, { inView }).then(announce, services.crashes.reportCrash);
  }, [services, session, notices, inView, announce]);

  return null;
}

/** Shows the notifications of all the device's projects, and follows a tap on one. */
export function NotificationCentre(): ReactNode {
  const { push } = useServices();
  const sessions = useSessions((state) => state.sessions);
  const [listed, setListed] = useState<Notice[] | null>(null);
  const announce = useNoticeBanner(setListed);

  useEffect(() => push.onOpen(openTarget), [push]);

  return (
    <>
      {sessions.filter(hasName).map((session) => (
        <Courier key={session.projectId} session={session} announce={announce} />
      ))}
      {listed && <NoticesDialog notices={listed} onDismiss={() => setListed(null)} />}
    </>
  );
}
