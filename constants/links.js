import { Platform } from 'react-native';

import appConfig from '../app.json';

const pageOrigin = Platform.OS === 'web' ? window.location.origin : '';
const webOrigin = (process.env.EXPO_PUBLIC_WEB_URL || pageOrigin).replace(/\/$/, '');

/** The prefixes of links that open the app, each ending in a slash. Shared links use the first. */
export const LINK_PREFIXES = [
  ...(webOrigin ? [`${webOrigin}/`] : []),
  `${appConfig.expo.scheme}://`,
];
