import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

/** Returns the configured API URL or, in development, the API on the host that serves the app. */
export function resolveApiBaseUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (!__DEV__) throw new Error('EXPO_PUBLIC_API_URL must be set when a release is bundled');

  const host = Constants.expoConfig?.hostUri ?? globalThis.location?.host ?? 'localhost';
  return `http://${new URL(`http://${host}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
