import { APP_LINK_PATH_PREFIXES, APPLICATION_ID } from '@/constants/appLinks';
import type { WebSettings } from './webSettings';

/** Returns, by URL path, the files with which iOS and Android verify that the app may open this origin's links. */
export function buildAppLinkFiles({
  appleTeamId,
  androidFingerprints,
}: WebSettings): Map<string, object> {
  const files = new Map<string, object>();
  if (appleTeamId) {
    files.set('/.well-known/apple-app-site-association', {
      applinks: {
        details: [
          {
            appIDs: [`${appleTeamId}.${APPLICATION_ID}`],
            components: APP_LINK_PATH_PREFIXES.map((prefix) => ({
              '/': `${prefix}*`,
            })),
          },
        ],
      },
    });
  }
  if (androidFingerprints.length > 0) {
    files.set('/.well-known/assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
  return files;
}
