import {Linking} from 'react-native';
import InAppBrowser from 'react-native-inappbrowser-reborn';
import {
  buildPhoneUrl,
  PAYMENT_RETURN_URL,
  type BrowserService,
} from '../browser';

const PAGE_OPTIONS = {
  animated: true,
  modalEnabled: true,
  dismissButtonStyle: 'close',
  showTitle: true,
  // Keeps the page open while the patient confirms the charge in a bank's app.
  forceCloseOnRedirection: false,
  showInRecents: true,
} as const;

export const browserService: BrowserService = {
  async openPaymentPage(url) {
    const result = await InAppBrowser.openAuth(url, PAYMENT_RETURN_URL, {
      ...PAGE_OPTIONS,
      // Shares no cookies with Safari, so iOS does not ask for consent to sign in.
      ephemeralWebSession: true,
    });
    return result.type === 'success' ? 'returned' : 'dismissed';
  },
  async openWebPage(url) {
    await InAppBrowser.open(url, PAGE_OPTIONS);
  },
  openUrl: url => Linking.openURL(url),
  canOpenUrl: url => Linking.canOpenURL(url),
  dialPhone: phone => Linking.openURL(buildPhoneUrl(phone)),
  openAppSettings: () => Linking.openSettings(),
};
