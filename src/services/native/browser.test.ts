import {Linking} from 'react-native';
import InAppBrowser from 'react-native-inappbrowser-reborn';
import {browserService} from './browser';

jest.mock('react-native-inappbrowser-reborn', () => ({
  open: jest.fn(),
  openAuth: jest.fn(),
}));

const CARD_PAGE_URL = 'https://pay.example.com/session';
const openAuth = jest.mocked(InAppBrowser.openAuth);

it.each([
  [{type: 'success', url: 'aclara://payment-return'}, 'returned'],
  [{type: 'cancel'}, 'dismissed'],
  [{type: 'dismiss'}, 'dismissed'],
] as const)(
  'reports the card page result %p as %s',
  async (result, expected) => {
    openAuth.mockResolvedValue(result);

    expect(await browserService.openPaymentPage(CARD_PAGE_URL)).toBe(expected);
  },
);

it('opens the card page in a private session that ends at the return link', async () => {
  openAuth.mockResolvedValue({type: 'cancel'});

  await browserService.openPaymentPage(CARD_PAGE_URL);

  expect(openAuth).toHaveBeenLastCalledWith(
    CARD_PAGE_URL,
    'aclara://payment-return',
    expect.objectContaining({ephemeralWebSession: true}),
  );
});

it('opens a web page inside the app', async () => {
  await browserService.openWebPage('https://waze.com/ul');

  expect(InAppBrowser.open).toHaveBeenCalledWith(
    'https://waze.com/ul',
    expect.anything(),
  );
});

it('dials a formatted phone number by its digits', async () => {
  await browserService.dialPhone('+52 (55) 1234-5678');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+525512345678');
});
