import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { resume } from '@/app/navigation';
import { useActiveSession } from '@/stores/sessions';

import { isHalfJoined } from '../utils';
import { NamePicker } from './NamePicker';

export function PickNameScreen(): ReactNode {
  const active = useActiveSession();
  const session = active && isHalfJoined(active) ? active : null;
  const stranded = useIsFocused() && !session;

  useEffect(() => {
    if (!stranded) return;
    // The project that is being entered may become the active one just after this screen shows.
    const leaving = setTimeout(resume);
    return () => clearTimeout(leaving);
  }, [stranded]);

  return session && <NamePicker key={session.projectId} session={session} />;
}
