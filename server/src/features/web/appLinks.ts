import type { FastifyInstance } from 'fastify';

import type { Settings } from '../../settings';

/** The files by which iOS and Android let the operator's phone apps open this host's join links. */
export function serveAppLinks(app: FastifyInstance, { iosAppId, android }: Settings): void {
  if (iosAppId)
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/join/*' }] }] },
    }));

  if (android)
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.packageName,
          sha256_cert_fingerprints: android.fingerprints,
        },
      },
    ]);
}
