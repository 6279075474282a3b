import { claimSchema, deviceSettingsSchema, idSchema } from '@quorate/core';

import { found } from '../../errors';
import * as answers from '../../http/answers';
import { type Routes, sendNothing } from '../../http/routes';
import { claimName, giveUpName, setNotifications } from './service';

export const deviceRoutes: Routes = (api) => {
  api.get(
    '/device',
    {
      config: { access: 'token' },
      schema: {
        summary: 'Read the name and settings of the calling device',
        response: { 200: answers.deviceState },
      },
    },
    async ({ caller: { memberId, notificationsOn, feedHash } }) => ({
      memberId,
      notificationsOn,
      hasFeed: feedHash !== null,
    })
  );

  api.put(
    '/device',
    {
      schema: {
        summary: 'Turn notifications on or off for the calling device',
        body: deviceSettingsSchema,
        response: answers.nothing,
      },
    },
    (request, reply) =>
      sendNothing(
        reply,
        request.change('nobody', (change) => setNotifications(change, request.body.notificationsOn))
      )
  );

  api.post(
    '/members/:id/claim',
    {
      config: { access: 'token' },
      schema: {
        summary: 'Claim a name, with `takeOver` if another device holds it',
        params: idSchema,
        body: claimSchema,
        response: { 200: answers.claim },
      },
    },
    (request) =>
      request.change('roster', async (change) => {
        const { id } = found(change.roster.members.get(request.params.id));
        await claimName(change, id, request.body.takeOver);
        return { memberId: id };
      })
  );

  api.post(
    '/members/:id/release',
    {
      schema: {
        summary: "Let go of one's name and keep the token",
        params: idSchema,
        response: answers.nothing,
      },
    },
    (request, reply) =>
      sendNothing(
        reply,
        request.change('roster', (change) => giveUpName(change, request.params.id))
      )
  );

  api.delete(
    '/members/:id/claim',
    {
      schema: {
        summary: "Leave the project: let go of one's name and end the token",
        params: idSchema,
        response: answers.nothing,
      },
    },
    (request, reply) =>
      sendNothing(
        reply,
        request.change('roster', (change) =>
          giveUpName(change, request.params.id, { endReason: 'left' })
        )
      )
  );
};
