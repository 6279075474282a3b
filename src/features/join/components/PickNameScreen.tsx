import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import type { ScreenProps } from '@/app/routes';
import { useActiveSession } from '@/stores/sessions';

import { NamePicker } from './NamePicker';

export function PickNameScreen({ navigation }: ScreenProps<'PickName'>): ReactNode {
  const session = useActiveSession();
  const stranded = useIsFocused() && !session;

  useEffect(() => {
    if (stranded) navigation.reset({ routes: [{ name: 'Welcome' }] });
  }, [navigation, stranded]);

  return session && <NamePicker key={session.projectId} session={session} />;
}
