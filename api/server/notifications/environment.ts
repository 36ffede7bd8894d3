import { z } from 'zod';
import { httpUrl, optionalService } from '../platform/environment';

// Settings files often hold a key's line breaks as the two characters \n.
const privateKey = z
  .string()
  .includes('BEGIN PRIVATE KEY')
  .transform((pem) => pem.replaceAll('\\n', '\n').trim());

export const apnsEnvironment = optionalService(
  z.object({
    APNS_PRIVATE_KEY: privateKey,
    APNS_KEY_ID: z.string(),
    APNS_TEAM_ID: z.string(),
    APNS_BUNDLE_ID: z.string(),
    APNS_URL: httpUrl.default('https://api.push.apple.com'),
  }),
);

export const fcmEnvironment = optionalService(
  z.object({
    FCM_PRIVATE_KEY: privateKey,
    FCM_CLIENT_EMAIL: z.string(),
    FCM_PROJECT_ID: z.string(),
    FCM_URL: httpUrl.default('https://fcm.googleapis.com'),
    FCM_TOKEN_URL: httpUrl.default('https://oauth2.googleapis.com/token'),
  }),
);

export interface NotificationsConfig {
  apns: z.output<typeof apnsEnvironment>;
  fcm: z.output<typeof fcmEnvironment>;
}
