import {Platform} from 'react-native';

import {FakeBrowserService} from '../../../dev/fakes/browser';
import {flushPendingWork} from '../../../dev/testing/testDevice';
import {openRoute, type NavigationApp} from './directions';

const GOOGLE_MAPS_PAGE =
  'https://www.google.com/maps/dir/?api=1&destination=19.3838,-99.1652';

async function getOpenedUrl(app: NavigationApp, installedScheme = '') {
  const browser = new FakeBrowserService();
  browser.installedSchemes.add(installedScheme);
  const opening = openRoute(browser, app, {lat: 19.3838, lng: -99.1652});
  await flushPendingWork();
  const page = browser.page.getValue();
  page?.close('dismissed');
  await opening;
  return page?.url ?? browser.externalUrls.getValue()[0];
}

it('opens Waze when it is installed', async () => {
  expect(await getOpenedUrl('waze', 'waze')).toBe(
    'waze://?ll=19.3838,-99.1652&navigate=yes',
  );
});

it("opens Waze's page when it is not installed", async () => {
  expect(await getOpenedUrl('waze')).toBe(
    'https://waze.com/ul?ll=19.3838,-99.1652&navigate=yes',
  );
});

it('uses the Google Maps scheme on iOS only', async () => {
  expect(await getOpenedUrl('googleMaps', 'comgooglemaps')).toBe(
    Platform.OS === 'ios'
      ? 'comgooglemaps://?daddr=19.3838,-99.1652&directionsmode=driving'
      : GOOGLE_MAPS_PAGE,
  );
});

it("opens Google Maps' page when it is not installed", async () => {
  expect(await getOpenedUrl('googleMaps')).toBe(GOOGLE_MAPS_PAGE);
});
