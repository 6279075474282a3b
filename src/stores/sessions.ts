import type { TokenEndReason } from '@quorate/core';
import { create } from 'zustand';

import type { Credentials } from '@/services/api/types';

/** This device's place in one project. */
export interface Session extends Credentials {
  /** Kept here too, so that the project is listed even when its copy is not. */
  projectName: string;
  /** The code that it was last known by, to recognise its link without the server. */
  code: string;
  /** The screen at which an unfinished join or setup resumes. */
  resumeAt: 'PickCommissions' | 'ProjectSetup' | 'ShareCode' | null;
  /** The server keeps only a hash of the calendar address. */
  feedUrl?: string;
}

export interface NamedSession extends Session {
  memberId: string;
}

/** Why the device lost a project or its name there, until the user has read it. */
export interface Farewell {
  projectName: string;
  reason: TokenEndReason | 'name_taken' | 'project_deleted' | 'unknown_token';
}

interface SessionState {
  deviceId: string;
  sessions: Session[];
  activeProjectId: string | null;
  farewells: Farewell[];
}

export const useSessions = create<SessionState>(() => ({
  deviceId: '',
  sessions: [],
  activeProjectId: null,
  farewells: [],
}));

export function hasName(session: Session): session is NamedSession {
  return session.memberId !== null;
}

export function sessionOf(projectId: string | null): Session | undefined {
  return useSessions.getState().sessions.find((session) => session.projectId === projectId);
}

export function useActiveSession(): Session | undefined {
  return useSessions(({ sessions, activeProjectId }) =>
    sessions.find(({ projectId }) => projectId === activeProjectId)
  );
}

export function activateProject(projectId: string): void {
  useSessions.setState({ activeProjectId: projectId });
}

/** Adds a project to the device, or replaces its session. */
export function addSession(session: Session): void {
  useSessions.setState(({ sessions }) => ({
    sessions: [...sessions.filter(({ projectId }) => projectId !== session.projectId), session],
  }));
}

export function startSession(session: Session): void {
  addSession(session);
  activateProject(session.projectId);
}

export function amendSession(projectId: string, changes: Partial<Session>): void {
  useSessions.setState(({ sessions }) => ({
    sessions: sessions.map((session) =>
      session.projectId === projectId ? { ...session, ...changes } : session
    ),
  }));
}

/** Removes a project from the device. Its token and its saved copy go with it. */
export function endSession(projectId: string): void {
  useSessions.setState(({ sessions, activeProjectId }) => ({
    sessions: sessions.filter((session) => session.projectId !== projectId),
    activeProjectId: activeProjectId === projectId ? null : activeProjectId,
  }));
}

export function addFarewell(farewell: Farewell): void {
  useSessions.setState(({ farewells }) => ({ farewells: [...farewells, farewell] }));
}

export function dismissFarewell(): void {
  useSessions.setState(({ farewells }) => ({ farewells: farewells.slice(1) }));
}
