import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import Constants from 'expo-constants';

/** The installed build's on a phone, and the configured one on the website. */
export const APP_VERSION = nativeApplicationVersion
  ? `${nativeApplicationVersion} (${nativeBuildVersion})`
  : (Constants.expoConfig?.version ?? '');
