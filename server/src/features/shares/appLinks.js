// What Android and iOS fetch before they open our addresses in the app.
import {z} from 'zod';
import {APP_ID, sharePath} from '../../rules.js';

export const appLinkRoutes = [
  {
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    summary: 'The Android app that may open shared links',
    access: 'anyone',
    response: z.array(z.looseObject({})),
    handle: ({services: {settings}}) =>
      settings.ANDROID_CERT_SHA256
        ? [
            {
              relation: ['delegate_permission/common.handle_all_urls'],
              target: {
                namespace: 'android_app',
                package_name: APP_ID,
                sha256_cert_fingerprints: settings.ANDROID_CERT_SHA256,
              },
            },
          ]
        : [],
  },
  {
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: 'The iOS app that may open shared links',
    access: 'anyone',
    response: z.looseObject({}),
    handle: ({services: {settings}}) => ({
      applinks: {
        details: settings.APPLE_TEAM_ID
          ? [
              {
                appIDs: [`${settings.APPLE_TEAM_ID}.${APP_ID}`],
                components: [{'/': sharePath('*')}],
              },
            ]
          : [],
      },
    }),
  },
];
