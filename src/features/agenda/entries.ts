import {
  type Meeting,
  memoizeByReference,
  onAgendaOf,
  overlappingPairs,
  type Span,
  toSpan,
} from '@quorate/core';

import type { OpenProject } from '@/features/project/types';

import type { Entry, OwnClash } from './types';

export const byTime = (a: Span, b: Span): number => a.from - b.from || a.to - b.to;

export const keyOf = ({ project, meeting }: Entry): string => project.id + meeting.id;

export function toEntries(project: OpenProject, meetings: readonly Meeting[]): Entry[] {
  const isMine = onAgendaOf(project.snapshot, project.me.id);
  return meetings.map((meeting) => ({
    ...toSpan(meeting),
    meeting,
    project,
    mine: isMine(meeting),
  }));
}

function buildEntries(project: OpenProject): Entry[] {
  const { snapshot, schedule, me } = project;
  const isMine = onAgendaOf(snapshot, me.id);
  const cancelled = snapshot.meetings.filter(({ status }) => status === 'cancelled');
  // The timeline has read the times of all the others already.
  return schedule.timeline
    .map(({ from, to, meeting }) => ({ from, to, meeting, project, mine: isMine(meeting) }))
    .concat(toEntries(project, cancelled));
}

const getEntries = memoizeByReference(buildEntries);

/** Every meeting in the projects' snapshots, by time. An entry lasts as long as its snapshot. */
export function entriesOf(projects: readonly OpenProject[]): Entry[] {
  return projects.flatMap(getEntries).sort(byTime);
}

/** The meetings that hold my time, as the conflict rules count them. */
export function commitmentsIn(projects: readonly OpenProject[]): Entry[] {
  return entriesOf(projects).filter(
    ({ mine, meeting, project }) =>
      mine &&
      meeting.status === 'scheduled' &&
      meeting.commissionIds.some((id) => project.myCommissionIds.includes(id))
  );
}

/** My clashes between meetings that have not ended, within and across the projects. */
export function ownClashes(projects: readonly OpenProject[], now: number): OwnClash[] {
  return overlappingPairs(commitmentsIn(projects).filter(({ to }) => to > now));
}

export function isUnderWay({ from, to, meeting }: Entry, now: number): boolean {
  return meeting.status === 'scheduled' && from <= now && now < to;
}

export function myAbsences({ snapshot, me }: OpenProject): Span[] {
  return snapshot.absences.filter(({ memberId }) => memberId === me.id).map(toSpan);
}
