import type { ReactNode } from 'react';

import { enterProject, homeRoute } from '@/app/navigation';
import type { ScreenProps } from '@/app/routes';
import { activateProject } from '@/stores/sessions';

import { CodeForm } from './CodeForm';

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>): ReactNode {
  const linked = String(route.params?.code ?? '');

  function open(projectId: string): void {
    const behind = navigation.getState().routes.at(-2)?.name;
    if (behind === 'Welcome' && homeRoute(projectId) === 'PickName') {
      activateProject(projectId);
      navigation.replace('PickName');
      return;
    }
    // A link may have come over a form, which must be in view to ask about its unsaved input.
    if (behind && behind !== 'Welcome') navigation.goBack();
    enterProject(projectId);
  }

  return <CodeForm key={linked} linked={linked} onJoined={open} />;
}
