import { type Destination, enterProject } from '@/app/navigation';
import { changeAgendaView, useAgendaView } from '@/stores/agendaView';

import type { Entry } from './types';

/** Opens a screen of any project. From "All my projects", the way back leads there again. */
export function visit(projectId: string, destination: Destination): void {
  if (useAgendaView.getState().allProjectsIn) changeAgendaView({ allProjectsIn: projectId });
  enterProject(projectId, destination);
}

export function openMeeting({ project, meeting }: Entry): void {
  visit(project.id, { name: 'MeetingDetail', params: { meetingId: meeting.id } });
}

/** With no conflict of my own, the screen is left to choose whose it shows. */
export function openConflicts(projectId: string, ownCount: number): void {
  visit(projectId, { name: 'Conflicts', params: ownCount > 0 ? { whose: 'mine' } : undefined });
}
