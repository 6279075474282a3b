import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

import { newId } from '@/services/ids';
import { activateProject, sessionOf, useSessions } from '@/stores/sessions';

import type { Routes } from './routes';

export const navigationRef = createNavigationContainerRef<Routes>();

export type Destination = {
  [Name in keyof Routes]: { name: Name; params: Routes[Name] };
}[keyof Routes];

/** Where a project opens: its agenda, or the step at which joining or setting up stopped. */
export function homeRoute(projectId = useSessions.getState().activeProjectId): keyof Routes {
  const session = sessionOf(projectId);
  if (!session) return 'Welcome';
  return session.memberId === null ? 'PickName' : (session.resumeAt ?? 'Tabs');
}

/** Starts afresh from the active project's home. */
export function resume(): void {
  navigationRef.reset({ routes: [{ name: homeRoute() }] });
}

/** A screen that was opened by a link has nothing behind it, so its way back leads home. */
export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else if (navigationRef.getCurrentRoute()?.name === homeRoute())
    navigationRef.reset({ routes: [{ name: 'Welcome' }] });
  else resume();
}

/** Opens one of the device's projects at its home, or at a screen above that. */
export function enterProject(projectId: string, destination?: Destination): void {
  if (destination && projectId === useSessions.getState().activeProjectId) {
    navigationRef.dispatch(StackActions.push(destination.name, destination.params));
    return;
  }
  // A form with unsaved input may hold the move back, so the project changes only on arrival.
  const key = newId();
  const stopWaiting = navigationRef.addListener('state', () => arrive());
  function arrive(): void {
    if (navigationRef.getRootState()?.routes[0]?.key !== key) return;
    stopWaiting();
    activateProject(projectId);
  }
  const routes = [{ key, name: homeRoute(projectId) }, ...(destination ? [destination] : [])];
  navigationRef.reset({ index: routes.length - 1, routes });
  arrive();
}
