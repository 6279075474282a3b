import type { Membership } from '@quorate/core';
import { type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../store/database';
import { anyOf, uuids } from '../../store/sqlHelpers';
import type { RosterRepository, StoredRoster } from './repository';

function seatRows(seats: readonly Membership[]): RawBuilder<unknown> {
  const members = uuids(seats.map(({ memberId }) => memberId));
  return sql`unnest(${members}, ${uuids(seats.map(({ commissionId }) => commissionId))})`;
}

/** One statement, so that the rows belong to the stamp that comes with them. */
function readRoster(db: Database, projectId: string): Promise<StoredRoster | undefined> {
  const held = db
    .selectFrom('devices')
    .select('memberId')
    .where('projectId', '=', projectId)
    .where('memberId', 'is not', null);
  const members = db
    .selectFrom('members')
    .select(['id', 'firstName', sql<boolean>`id in ${held}`.as('claimed')])
    .where('projectId', '=', projectId)
    .where('deleted', '=', false)
    .orderBy('position');
  const commissions = db
    .selectFrom('commissions')
    .select(['id', 'name', 'colour', 'deleted'])
    .where('projectId', '=', projectId)
    .orderBy('position');
  const memberships = db
    .selectFrom('memberships')
    .select(['memberId', 'commissionId'])
    .where('projectId', '=', projectId)
    .orderBy('memberId')
    .orderBy('commissionId');
  return db
    .selectFrom('projects')
    .select([
      'rosterStamp as stamp',
      jsonArrayFrom(members).as('members'),
      sql<string[]>`to_json(array${held.where('notificationsOn', '=', true)})`.as('reachableIds'),
      jsonArrayFrom(commissions).as('commissions'),
      jsonArrayFrom(memberships).as('memberships'),
    ])
    .where('id', '=', projectId)
    .executeTakeFirst();
}

export function createRosterRepository(db: Database, projectId: string): RosterRepository {
  const markDeleted = (table: 'members' | 'commissions', id: string) =>
    db
      .updateTable(table)
      .set({ deleted: true })
      .where((eb) => eb.and({ projectId, id }))
      .execute();

  return {
    get: () => readRoster(db, projectId),
    async saveMembers(members) {
      if (members.length === 0) return;
      await db
        .insertInto('members')
        .values(members.map(({ id, firstName }) => ({ projectId, id, firstName })))
        .onConflict((conflict) =>
          conflict
            .columns(['projectId', 'id'])
            .doUpdateSet(({ ref }) => ({ firstName: ref('excluded.firstName') }))
        )
        .execute();
    },
    async deleteMember(memberId) {
      await markDeleted('members', memberId);
      await db
        .deleteFrom('memberships')
        .where((eb) => eb.and({ projectId, memberId }))
        .execute();
    },
    async everHadMember(ids) {
      const rows = await db
        .selectFrom('members')
        .select('id')
        .where('projectId', '=', projectId)
        .where('id', '=', anyOf(ids))
        .execute();
      return rows.length > 0;
    },
    async saveCommissions(commissions) {
      if (commissions.length === 0) return;
      await db
        .insertInto('commissions')
        .values(commissions.map(({ id, name, colour }) => ({ projectId, id, name, colour })))
        .onConflict((conflict) =>
          conflict.columns(['projectId', 'id']).doUpdateSet(({ ref }) => ({
            name: ref('excluded.name'),
            colour: ref('excluded.colour'),
          }))
        )
        .execute();
    },
    async deleteCommission(id) {
      await markDeleted('commissions', id);
    },
    async addSeats(seats) {
      if (seats.length === 0) return;
      await db.sendStatement(sql`
        insert into memberships (project_id, member_id, commission_id)
        select ${projectId}, * from ${seatRows(seats)}`);
    },
    async removeSeats(seats) {
      if (seats.length === 0) return;
      await db.sendStatement(sql`
        delete from memberships where project_id = ${projectId}
        and (member_id, commission_id) in (select * from ${seatRows(seats)})`);
    },
  };
}
