/** Where things are kept on the device. */
export const storedAs = {
  // In the vault.
  deviceId: 'quorate.device',
  projectIds: 'quorate.sessions',
  activeProjectId: 'quorate.active',
  session: (projectId: string) => `quorate.sessions.${projectId}`,

  // In ordinary storage.
  reinstalledAt: 'quorate.reinstalled-at',
  joinBlock: 'quorate.join-block',
  agendaView: 'quorate.agenda',
  /** Whatever is stored under this prefix is wiped when the device loses the project. */
  inProject: (projectId: string, name = '') => `quorate.project.${projectId}.${name}`,
  copy: (projectId: string): string => storedAs.inProject(projectId, 'copy'),
};
