import type { Candidate, Conflict, Meeting, Slot } from '@quorate/core';

export type Planned = Pick<
  Meeting,
  'id' | 'commissionIds' | 'start' | 'end' | 'status' | 'seriesId' | 'version'
>;

export const overlap = (a: Slot, b: Slot): boolean => a.start < b.end && b.start < a.end;

export const pairsOf = (conflicts: Conflict[]): string[] =>
  conflicts
    .flatMap(({ memberId, meetings }) => meetings.map(({ id }) => `${memberId} ${id}`))
    .sort();

/** A project as plain lists, kept without the server's answers and judged without core's rules. */
export class Model {
  members: string[] = [];
  commissions: string[] = [];
  /** Each as `memberId commissionId`. */
  seats = new Set<string>();
  meetings: Planned[] = [];

  private attends(memberId: string, commissionIds: readonly string[]): boolean {
    return commissionIds.some(
      (id) => this.commissions.includes(id) && this.seats.has(`${memberId} ${id}`)
    );
  }

  /** Every member against every meeting. */
  conflicts({ commissionIds, start, end, replaces = [] }: Candidate): string[] {
    const pairs = [];
    for (const member of this.members)
      for (const other of this.meetings)
        if (
          other.status === 'scheduled' &&
          !replaces.includes(other.id) &&
          overlap(other, { start, end }) &&
          this.attends(member, commissionIds) &&
          this.attends(member, other.commissionIds)
        )
          pairs.push(`${member} ${other.id}`);
    return pairs.sort();
  }

  scheduled(): Planned[] {
    return this.meetings.filter(({ status }) => status === 'scheduled');
  }

  thisAndFollowing({ seriesId, start, id }: Planned): Planned[] {
    return this.scheduled().filter(
      (date) => date.seriesId === seriesId && date.start + date.id >= start + id
    );
  }

  revise(meeting: Planned, changes: Partial<Planned>): void {
    Object.assign(meeting, changes, { version: meeting.version + 1 });
  }

  deleteCommission(id: string, now: string): void {
    this.commissions = this.commissions.filter((other) => other !== id);
    for (const meeting of this.meetings.filter(({ commissionIds }) => commissionIds.includes(id))) {
      const commissionIds = meeting.commissionIds.filter((other) => other !== id);
      if (commissionIds.length > 0) this.revise(meeting, { commissionIds });
      else if (meeting.status === 'scheduled' && meeting.start > now)
        this.revise(meeting, { status: 'cancelled' });
    }
  }
}
