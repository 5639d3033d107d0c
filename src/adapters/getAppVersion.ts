import Constants from 'expo-constants';

/** Returns the `version` of app.config.ts, which the native build embeds. */
export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? 'unknown';
}
