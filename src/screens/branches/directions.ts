import {Platform} from 'react-native';
import type {BrowserService} from '../../services/browser';
import type {Coordinates} from '../../services/location';

export type NavigationApp = 'waze' | 'googleMaps';

/** Opens the route to the coordinates in `app`, or on its web page when it is not installed. */
export async function openRoute(
  browser: BrowserService,
  app: NavigationApp,
  {lat, lng}: Coordinates,
): Promise<void> {
  const destination = `${lat},${lng}`;
  const {appUrl, webUrl} = {
    waze: {
      appUrl: `waze://?ll=${destination}&navigate=yes`,
      webUrl: `https://waze.com/ul?ll=${destination}&navigate=yes`,
    },
    googleMaps: {
      appUrl: `comgooglemaps://?daddr=${destination}&directionsmode=driving`,
      webUrl: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
    },
  }[app];

  if (app === 'googleMaps' && Platform.OS === 'android') {
    // Android hands this link to Google Maps when it is installed, and to the browser otherwise.
    return browser.openUrl(webUrl);
  }
  return (await browser.canOpenUrl(appUrl))
    ? browser.openUrl(appUrl)
    : browser.openWebPage(webUrl);
}
