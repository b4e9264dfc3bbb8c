import {AppState, Linking, Platform} from 'react-native';
import InAppBrowser from 'react-native-inappbrowser-reborn';
import {
  buildPhoneUrl,
  PAYMENT_RETURN_URL,
  type BrowserService,
  type PaymentPageResult,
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

async function openAuthSession(url: string): Promise<PaymentPageResult> {
  const result = await InAppBrowser.openAuth(url, PAYMENT_RETURN_URL, {
    // Shares no cookies with Safari, so iOS does not ask for consent to sign in.
    ephemeralWebSession: true,
  });
  return result.type === 'success' ? 'returned' : 'dismissed';
}

function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/**
 * Android closes the tab when the patient returns through the app's icon. `openAuth` then waits for
 * an `active` event that may have passed already, which would leave the checkout busy.
 */
async function openCustomTab(url: string): Promise<PaymentPageResult> {
  let result: PaymentPageResult = 'dismissed';
  const subscription = Linking.addEventListener('url', event => {
    if (event.url.startsWith(PAYMENT_RETURN_URL)) {
      result = 'returned';
    }
  });
  try {
    await InAppBrowser.open(url, PAGE_OPTIONS);
    // The tab can close before the return link arrives, and the link precedes `active`.
    await waitUntilActive();
    return result;
  } finally {
    subscription.remove();
  }
}

export const browserService: BrowserService = {
  openPaymentPage: Platform.OS === 'android' ? openCustomTab : openAuthSession,
  async openWebPage(url) {
    await InAppBrowser.open(url, PAGE_OPTIONS);
  },
  openUrl: url => Linking.openURL(url),
  canOpenUrl: url => Linking.canOpenURL(url),
  dialPhone: phone => Linking.openURL(buildPhoneUrl(phone)),
  openAppSettings: () => Linking.openSettings(),
};
