import {
  buildPhoneUrl,
  type BrowserService,
  type PaymentPageResult,
} from '../../src/services/browser';
import {createObservable} from './observable';

export interface OpenPage {
  kind: 'payment' | 'web';
  url: string;
  close(result: PaymentPageResult): void;
}

export class FakeBrowserService implements BrowserService {
  /** The page that the in-app browser shows. */
  readonly page = createObservable<OpenPage | null>(null);
  /** Every URL that was handed to another app, oldest first. */
  readonly externalUrls = createObservable<string[]>([]);
  /** The schemes that `canOpenUrl` accepts. Add `waze` to install that app. */
  readonly installedSchemes = new Set(['http', 'https', 'mailto', 'tel']);

  openPaymentPage(url: string) {
    return this.showPage('payment', url);
  }

  async openWebPage(url: string) {
    await this.showPage('web', url);
  }

  async openUrl(url: string) {
    this.externalUrls.setValue([...this.externalUrls.getValue(), url]);
  }

  async canOpenUrl(url: string) {
    return this.installedSchemes.has(url.split(':')[0]);
  }

  dialPhone(phone: string) {
    return this.openUrl(buildPhoneUrl(phone));
  }

  openAppSettings() {
    return this.openUrl('app-settings:');
  }

  private showPage(kind: OpenPage['kind'], url: string) {
    return new Promise<PaymentPageResult>(resolve => {
      this.page.setValue({
        kind,
        url,
        close: result => {
          this.page.setValue(null);
          resolve(result);
        },
      });
    });
  }
}
