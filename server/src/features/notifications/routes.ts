import { LIMITS } from '@quorate/core';

import * as answers from '../../http/answers';
import type { Routes } from '../../http/routes';
import { memberOf } from '../devices/access';
import { toNotice } from './delivery';

const { listed } = LIMITS.notifications;

export const notificationRoutes: Routes = (api, { store }) => {
  api.get(
    '/notifications',
    {
      schema: {
        summary: `Read the last ${listed} notifications since the caller took its name, newest first`,
        response: { 200: answers.notifications },
      },
    },
    async ({ caller }) => {
      const { notifications } = store.of(caller.projectId);
      const sent = await notifications.listSentTo(memberOf(caller), caller.claimedAt, listed);
      return { notifications: sent.map((entry) => toNotice(caller.projectId, entry)) };
    }
  );
};
