import { type Destination, enterProject } from '@/app/navigation';
import type { OpenProject } from '@/features/project/types';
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

/** Opens my conflicts. A clerk who sits on no commission can have none, and gets everyone's. */
export function openConflicts({ id, myCommissionIds }: OpenProject): void {
  visit(id, {
    name: 'Conflicts',
    params: { whose: myCommissionIds.length > 0 ? 'mine' : 'everyone' },
  });
}
