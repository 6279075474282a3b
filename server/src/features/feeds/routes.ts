import { object, string } from 'yup';

import { found } from '../../errors';
import * as answers from '../../http/answers';
import { createDocumentSender } from '../../http/documents';
import { type Routes, sendNothing } from '../../http/routes';
import { digest } from '../../secrets';
import { admit, type Caller, memberOf } from '../devices/access';
import { snapshotStart } from '../snapshots/window';
import { endFeed, openFeed, renderFeed } from './service';

export const registerFeedRoutes: Routes = (api, context) => {
  const send = createDocumentSender('text/calendar; charset=utf-8', 8);
  const ownerOf = async (secret: string): Promise<Caller> =>
    admit(found(await context.store.directory.devices.findByFeed(digest(secret))), 'member');

  api.post(
    '/feed',
    {
      schema: {
        summary: 'Get a private calendar address, which replaces any earlier one',
        response: { 201: answers.feed },
      },
    },
    async (request, reply) => {
      const secret = await request.change('nobody', openFeed);
      reply.code(201);
      return { url: `${context.settings.publicUrl}/feeds/${secret}.ics` };
    }
  );

  api.delete(
    '/feed',
    { schema: { summary: "End the caller's calendar address", response: answers.nothing } },
    (request, reply) => sendNothing(reply, request.change('nobody', endFeed))
  );

  api.get(
    '/feeds/:secret.ics',
    {
      compress: false,
      config: { access: 'anyone' },
      schema: {
        summary: "Read a member's meetings as iCalendar",
        params: object({ secret: string().defined() }),
        produces: ['text/calendar'],
        response: { 200: answers.document, ...answers.unchanged },
      },
    },
    async ({ params: { secret } }, reply) => {
      const owner = await ownerOf(secret);
      const since = snapshotStart(context.clock.now());
      return send(reply, {
        key: owner.projectId + memberOf(owner),
        stamp: owner.stamp,
        variant: String(since),
        renderDocument: () => renderFeed(context, owner.projectId, memberOf(owner), since),
        recheckAccess: () => ownerOf(secret),
      });
    }
  );
};
