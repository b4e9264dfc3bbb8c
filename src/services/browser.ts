/** The link to which the hosted card page redirects when it is done. */
export const PAYMENT_RETURN_URL = 'aclara://payment-return';

/** How the card page closed. Neither value says whether the card was charged. */
export type PaymentPageResult = 'returned' | 'dismissed';

export interface BrowserService {
  /** Opens the hosted card page and resolves when it closes. */
  openPaymentPage(url: string): Promise<PaymentPageResult>;
  /** Opens an HTTP or HTTPS page in the in-app browser. */
  openWebPage(url: string): Promise<void>;
  /** Hands `url` to the app that the system picks for it. */
  openUrl(url: string): Promise<void>;
  canOpenUrl(url: string): Promise<boolean>;
  dialPhone(phone: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}

export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}
