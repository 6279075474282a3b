import type { Database } from '../../store/database';
import type { TallyRepository } from './repository';

export function createTallyRepository(db: Database): TallyRepository {
  return {
    get: (key) => db.selectFrom('tallies').selectAll().where('key', '=', key).executeTakeFirst(),
    async save(tally) {
      await db
        .insertInto('tallies')
        .values(tally)
        .onConflict((conflict) => conflict.column('key').doUpdateSet(tally))
        .execute();
    },
    async forgetExpired(now) {
      await db.deleteFrom('tallies').where('expiresAt', '<=', now).execute();
    },
  };
}
