import type { Config } from '../../../config.ts';

const LINK_PATH_PATTERNS = ['/join/*', '/claim/*'];

/** Without APPLE_TEAM_ID the file lists no app, and links open the landing page. */
export function buildAppleAssociation({ APPLE_TEAM_ID, IOS_BUNDLE_ID }: Config): object {
  const app = {
    appIDs: [`${APPLE_TEAM_ID}.${IOS_BUNDLE_ID}`],
    components: LINK_PATH_PATTERNS.map((pattern) => ({ '/': pattern })),
  };
  return { applinks: { details: APPLE_TEAM_ID ? [app] : [] } };
}

/** Without ANDROID_CERT_FINGERPRINTS the file lists no app, and links open the landing page. */
export function buildAndroidAssetLinks({
  ANDROID_PACKAGE,
  ANDROID_CERT_FINGERPRINTS,
}: Config): object[] {
  if (!ANDROID_CERT_FINGERPRINTS) return [];
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
      },
    },
  ];
}
