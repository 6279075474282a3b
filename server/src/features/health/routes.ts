import * as answers from '../../http/answers';
import type { Routes } from '../../http/routes';

export const healthRoutes: Routes = (api, { store }) => {
  api.get(
    '/health',
    {
      config: { access: 'anyone', ignoreOverload: true },
      schema: { summary: 'Make one round trip to the database', response: { 200: answers.health } },
    },
    async () => {
      await store.ping();
      return { ok: true };
    }
  );
};
