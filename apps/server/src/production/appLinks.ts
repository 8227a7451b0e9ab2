import { getPaymentReturnPath } from '@escape-room/contract';
import type { FastifyInstance } from 'fastify';
import { PUBLIC_ROUTE } from '../pages/publicRoute';

/** The iOS bundle identifier and the Android package name. */
export const PHONE_APP_ID = 'ar.escaperoombooking.app';

const APP_LINK_PATHS = ['/join/*', getPaymentReturnPath('*')];

/** Serves the file of each configured platform, with which its system verifies the app's links. */
export function registerAppLinkFiles(
  server: FastifyInstance,
  appleTeamId: string | undefined,
  androidFingerprints: string[] | undefined,
): void {
  if (appleTeamId) {
    server.get('/.well-known/apple-app-site-association', PUBLIC_ROUTE, () => ({
      applinks: {
        details: [
          {
            appIDs: [`${appleTeamId}.${PHONE_APP_ID}`],
            components: APP_LINK_PATHS.map((path) => ({ '/': path })),
          },
        ],
      },
    }));
  }
  if (androidFingerprints) {
    server.get('/.well-known/assetlinks.json', PUBLIC_ROUTE, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: PHONE_APP_ID,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
}
