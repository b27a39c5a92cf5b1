import { openBrowserAsync } from 'expo-web-browser';

import { palette } from '../styles/theme';
import { displayToast } from './displayToast';

/** Opens `url` in the in-app browser, which is a new window on the web. */
export async function openWebPage(url) {
  try {
    await openBrowserAsync(url, {
      toolbarColor: palette.background,
      controlsColor: palette.link,
      windowFeatures: { noopener: true },
    });
  } catch {
    displayToast('We couldn’t open that page. Check that this device has a browser.', 'error');
  }
}
