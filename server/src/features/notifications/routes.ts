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
        summary: `Read the caller's last ${listed} notifications, newest first`,
        response: { 200: answers.notifications },
      },
    },
    async ({ caller }) => {
      const sent = await store.of(caller.projectId).notifications.sentTo(memberOf(caller), listed);
      return { notifications: sent.map((entry) => toNotice(caller.projectId, entry)) };
    }
  );
};
