import { idSchema } from '@quorate/core';

import * as answers from '../../http/answers';
import { createDocumentSender } from '../../http/documents';
import type { Routes } from '../../http/routes';
import { readmit } from '../devices/access';
import { renderSnapshot } from './service';
import { snapshotStart } from './window';

export const registerSnapshotRoutes: Routes = (api, context) => {
  const send = createDocumentSender('application/json; charset=utf-8', 32);

  api.get(
    '/projects/:id/snapshot',
    {
      compress: false,
      schema: {
        summary: 'Read the whole project, from 90 days back; send its ETag to get a 304',
        params: idSchema,
        response: { 200: answers.snapshot, ...answers.unchanged },
      },
    },
    ({ caller }, reply) => {
      const since = snapshotStart(context.clock.now());
      return send(reply, {
        key: caller.projectId,
        stamp: caller.stamp,
        variant: `${since} ${context.settings.appUrl}`,
        renderDocument: () => renderSnapshot(context, caller.projectId, since),
        recheckAccess: () => readmit(context.store.of(caller.projectId), caller),
      });
    }
  );
};
