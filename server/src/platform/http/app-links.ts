import { z } from 'zod';
import type { Config } from '../config';
import type { Api } from './index';

const FINGERPRINT = /^[\dA-F]{2}(:[\dA-F]{2}){31}$/;

export const appLinkSettings = {
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}(\.[\w-]+){2,}$/, 'must be the team id, a dot and the bundle id')
    .optional(),
  ANDROID_APP_ID: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a package name')
    .optional(),
  ANDROID_APP_SHA256: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .refine(
      (list) => list.every((entry) => FINGERPRINT.test(entry)),
      'must list SHA-256 fingerprints, with colons',
    )
    .optional(),
};

/** A phone opens a group's invitation in the app, instead of the browser, only once it has read these files. */
export function serveAppLinks(app: Api, { phoneApps = {} }: Pick<Config, 'phoneApps'>): void {
  const { iosId, androidId, androidFingerprints } = phoneApps;
  if (iosId) {
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [iosId], components: [{ '/': '/group/*' }] }] },
    }));
  }
  if (androidId) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidId,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
}
