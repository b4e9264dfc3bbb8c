import {AppState, Linking, Platform} from 'react-native';
import InAppBrowser from 'react-native-inappbrowser-reborn';
import {browserService} from './browser';

jest.mock('react-native-inappbrowser-reborn', () => ({
  open: jest.fn(),
  openAuth: jest.fn(),
}));

const CARD_PAGE_URL = 'https://pay.example.com/session';
const RETURN_URL = 'aclara://payment-return';

/** Runs the listener that was added last through `addEventListener`. */
const emitEvent = (addEventListener: unknown, event: unknown) =>
  (addEventListener as jest.Mock).mock.lastCall[1](event);

if (Platform.OS === 'ios') {
  const openAuth = jest.mocked(InAppBrowser.openAuth);

  it.each([
    [{type: 'success', url: RETURN_URL}, 'returned'],
    [{type: 'cancel'}, 'dismissed'],
  ] as const)(
    'reports the card page result %p as %s',
    async (result, expected) => {
      openAuth.mockResolvedValue(result);

      expect(await browserService.openPaymentPage(CARD_PAGE_URL)).toBe(
        expected,
      );
    },
  );

  it('opens the card page in a private session that ends at the return link', async () => {
    openAuth.mockResolvedValue({type: 'cancel'});

    await browserService.openPaymentPage(CARD_PAGE_URL);

    expect(openAuth).toHaveBeenLastCalledWith(CARD_PAGE_URL, RETURN_URL, {
      ephemeralWebSession: true,
    });
  });
} else {
  it('ends when the tab closes after the app is active again', async () => {
    AppState.currentState = 'active';

    expect(await browserService.openPaymentPage(CARD_PAGE_URL)).toBe(
      'dismissed',
    );
  });

  it('reports a return link that arrives after the tab has closed', async () => {
    AppState.currentState = 'background';
    const result = browserService.openPaymentPage(CARD_PAGE_URL);
    await jest.advanceTimersByTimeAsync(0);

    emitEvent(Linking.addEventListener, {url: `${RETURN_URL}?session=1`});
    emitEvent(AppState.addEventListener, 'active');

    expect(await result).toBe('returned');
  });
}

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
