import { Router } from 'express';
import type { Settings } from '../settings';

/** iOS and Android ask for these before they let the phone app open a court pass's link. */
export function appLinkRoutes({ APPLE_APP_ID, ANDROID_PACKAGE, ANDROID_FINGERPRINTS }: Settings) {
  const router = Router();
  if (APPLE_APP_ID) {
    const details = [{ appIDs: [APPLE_APP_ID], components: [{ '/': '/app/pass' }] }];
    router.get('/.well-known/apple-app-site-association', (_request, response) =>
      response.json({ applinks: { details } }),
    );
  }
  if (ANDROID_PACKAGE) {
    const target = {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_FINGERPRINTS,
    };
    router.get('/.well-known/assetlinks.json', (_request, response) =>
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]),
    );
  }
  return router;
}
