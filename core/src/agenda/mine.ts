import type { Meeting, Snapshot } from '../model';
import { toMillis } from '../time';

type Seats = Pick<Snapshot, 'memberships' | 'formerCommissions'>;

/** Tells a member's meetings from the rest. Those of a commission since deleted stay theirs. */
export function onAgendaOf(
  { memberships, formerCommissions }: Seats,
  memberId: string
): (meeting: Pick<Meeting, 'commissionIds'>) => boolean {
  const seats = new Set([
    ...memberships.filter((seat) => seat.memberId === memberId).map((seat) => seat.commissionId),
    ...formerCommissions
      .filter(({ memberIds }) => memberIds.includes(memberId))
      .map(({ id }) => id),
  ]);
  return ({ commissionIds }) => commissionIds.some((id) => seats.has(id));
}

/** The meeting at which a member is expected now, or else next. */
export function nextMeetingOf(
  snapshot: Seats & Pick<Snapshot, 'meetings'>,
  memberId: string,
  now: number
): Meeting | undefined {
  const isMine = onAgendaOf(snapshot, memberId);
  return snapshot.meetings.find(
    (meeting) => meeting.status === 'scheduled' && isMine(meeting) && toMillis(meeting.end) > now
  );
}
