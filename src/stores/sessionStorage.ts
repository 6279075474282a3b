import { newId } from '@/services/ids';
import type { Vault } from '@/services/vault';

import { storedAs } from './keys';
import { type Session, useSessions } from './sessions';

/** Each session is an entry of its own: a keychain takes only small values, and damage spares the rest. */
async function readSession(vault: Vault, projectId: string): Promise<Session[]> {
  try {
    const session = JSON.parse((await vault.read(storedAs.session(projectId))) ?? '') as Session;
    return session.deviceToken ? [session] : [];
  } catch {
    return [];
  }
}

async function readProjectIds(vault: Vault): Promise<string[]> {
  return (await vault.read(storedAs.projectIds))?.match(/[\w-]+/g) ?? [];
}

export async function readSessions(vault: Vault): Promise<Session[]> {
  const projectIds = await readProjectIds(vault);
  return (await Promise.all(projectIds.map((id) => readSession(vault, id)))).flat();
}

export async function loadSessions(vault: Vault): Promise<void> {
  const [knownId, activeProjectId, sessions] = await Promise.all([
    vault.read(storedAs.deviceId),
    vault.read(storedAs.activeProjectId),
    readSessions(vault),
  ]);
  const deviceId = knownId ?? newId();
  if (!knownId) await vault.write(storedAs.deviceId, deviceId);
  useSessions.setState({ deviceId, activeProjectId, sessions, farewells: [] });
}

async function writeChanges(vault: Vault, sessions: Session[], previous: Session[]): Promise<void> {
  for (const session of sessions) {
    if (!previous.includes(session))
      await vault.write(storedAs.session(session.projectId), JSON.stringify(session));
  }
  const currentIds = sessions.map(({ projectId }) => projectId);
  const removedIds = previous
    .map(({ projectId }) => projectId)
    .filter((id) => !currentIds.includes(id));
  // A session whose read failed at launch stays in the index, so that the next launch retries it.
  const unloadedIds = (await readProjectIds(vault)).filter(
    (id) => !currentIds.includes(id) && !removedIds.includes(id)
  );
  await vault.write(storedAs.projectIds, [...currentIds, ...unloadedIds].join());
  for (const projectId of removedIds) await vault.erase(storedAs.session(projectId));
}

/** Mirrors the store to the vault, and other tabs' changes to the store, until stopped. */
export function keepSessions(vault: Vault, onFailure: (error: unknown) => void): () => void {
  let work = Promise.resolve();
  let fromAnotherTab: Session[] | null = null;
  const inTurn = (step: () => Promise<void>): void => {
    work = work.then(step).catch(onFailure);
  };

  const unsubscribe = useSessions.subscribe(({ sessions, activeProjectId }, before) => {
    if (sessions !== before.sessions && sessions !== fromAnotherTab) {
      inTurn(() => writeChanges(vault, sessions, before.sessions));
    }
    if (activeProjectId !== before.activeProjectId) {
      const key = storedAs.activeProjectId;
      inTurn(() => (activeProjectId ? vault.write(key, activeProjectId) : vault.erase(key)));
    }
  });

  const unwatch = vault.watch?.((key) => {
    if (!key.startsWith(storedAs.projectIds)) return;
    inTurn(async () => {
      fromAnotherTab = await readSessions(vault);
      useSessions.setState({ sessions: fromAnotherTab });
    });
  });

  return () => {
    unsubscribe();
    unwatch?.();
  };
}
