import {act, fireEvent, screen} from '@testing-library/react-native';

import {ANA} from '../../../dev/api/auth';
import {ACCESS_CODE, buildOrderStudy} from '../../../dev/api/orders';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import {navigationRef} from '../../navigation/navigationRef';
import {GUEST_SESSION_MS, selectGuestSession} from '../../store/guestSlice';
import {formatCountdown} from '../../utils/useRemainingSeconds';

const FOLIO = 'H4T8R2WN6C';
const WRONG_CODE = '000000';
const MINUTE_MS = 60_000;

const getButton = (name: string | RegExp) => screen.getByRole('button', {name});
const getSubmitButton = () =>
  getButton(/^(Ver resultados|Agregar a mi cuenta)$/);

async function submitForm(folio: string, accessCode: string) {
  fireEvent.changeText(screen.getByLabelText('Folio'), folio);
  fireEvent.changeText(screen.getByLabelText('Código de acceso'), accessCode);
  fireEvent.press(getSubmitButton());
  await advanceTime();
  await advanceTime();
}

/** Uses another folio each time, since the form counts across folios. */
async function failAttempts(count: number) {
  for (let index = 0; index < count; index++) {
    await submitForm(`AAAAAAAAA${index}`, WRONG_CODE);
  }
}

/** Moves the clock as time in the background does, without running each timer on the way. */
async function skipTime(milliseconds: number) {
  jest.setSystemTime(Date.now() + milliseconds);
  await advanceTime(1000);
}

function renderForm(
  name: 'QuickResults' | 'LinkOrder',
  studies = [buildOrderStudy()],
) {
  return renderApp({
    isSignedIn: name === 'LinkOrder',
    screen: name,
    arrange: ({server}) =>
      server.orders.publishOrder({forPersonId: undefined, studies}),
  });
}

describe('Quick Results', () => {
  it('opens the result read-only with a folio and code as they were pasted', async () => {
    await renderForm('QuickResults');

    await submitForm(' h4t8r-2wn6c ', '482 910');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Compartir con tu médico'}),
    ).toBeNull();
  });

  it('opens the timeline, without invoices, when no study is ready', async () => {
    const {server} = await renderForm('QuickResults', [
      buildOrderStudy({status: 'sample_taken'}),
    ]);

    await submitForm(FOLIO, ACCESS_CODE);

    expect(navigationRef.getCurrentRoute()?.name).toBe('OrderDetail');
    expect(server.getRequests('listInvoices')).toEqual([]);
  });

  it('names an incomplete field without spending an attempt', async () => {
    const {server} = await renderForm('QuickResults');

    await submitForm('H4T8R', '482');

    expect(
      screen.getByText('El folio tiene 10 letras y números.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('El código tiene 6 dígitos.')).toBeOnTheScreen();
    expect(server.getRequests('createGuestSession')).toEqual([]);
  });

  it('keeps what was typed after a wrong code', async () => {
    await renderForm('QuickResults');

    await submitForm(FOLIO, WRONG_CODE);

    expect(screen.getByText(/no coinciden/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Folio')).toHaveDisplayValue(FOLIO);
  });

  it('locks after five failures across folios', async () => {
    await renderForm('QuickResults');

    await failAttempts(5);

    expect(screen.getByText(/intentarlo en 15:00/)).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it('sends nothing from the return key while locked', async () => {
    const {server} = await renderForm('QuickResults');
    await failAttempts(5);

    fireEvent(screen.getByLabelText('Código de acceso'), 'submitEditing');
    await advanceTime();

    expect(server.getRequests('createGuestSession')).toHaveLength(5);
  });

  it('continues the countdown after a restart', async () => {
    const {device, quit} = await renderForm('QuickResults');
    await failAttempts(5);
    await quit();
    await skipTime(5 * MINUTE_MS);

    await renderApp({device, screen: 'QuickResults'});

    expect(screen.getByText(/intentarlo en 9:5\d/)).toBeOnTheScreen();
  });

  it('unlocks after 15 minutes', async () => {
    await renderForm('QuickResults');
    await failAttempts(5);

    await skipTime(15 * MINUTE_MS);

    expect(getSubmitButton()).toBeEnabled();
  });

  it('forgets failures that are older than 15 minutes', async () => {
    await renderForm('QuickResults');
    await failAttempts(4);
    await skipTime(15 * MINUTE_MS);

    await failAttempts(1);

    expect(getSubmitButton()).toBeEnabled();
  });

  it('does not count a server error as a failure', async () => {
    const {server} = await renderForm('QuickResults');
    await failAttempts(4);

    server.failNext('createGuestSession', 'internal_error');
    await submitForm(FOLIO, ACCESS_CODE);

    expect(getSubmitButton()).toBeEnabled();
  });

  it('applies the lock of the server to that folio only', async () => {
    const {server} = await renderForm('QuickResults');
    server.failNext('createGuestSession', 'folio_locked', {
      retryAfterSeconds: 600,
    });

    await submitForm(FOLIO, ACCESS_CODE);
    expect(screen.getByText(/intentarlo en 10:00/)).toBeOnTheScreen();

    fireEvent.changeText(screen.getByLabelText('Folio'), 'AAAAAAAAAA');
    expect(getSubmitButton()).toBeEnabled();
  });

  it('is disabled offline', async () => {
    const {services} = await renderForm('QuickResults');

    act(() => services.network.isConnected.setValue(false));
    await advanceTime();

    expect(getSubmitButton()).toBeDisabled();
  });

  it('ends the session and clears the form when the guest goes back', async () => {
    const {store} = await renderForm('QuickResults');
    await submitForm(FOLIO, ACCESS_CODE);

    fireEvent.press(getButton('Regresar'));
    await advanceTime();

    expect(selectGuestSession(store.getState())).toBeNull();
    expect(screen.getByLabelText('Código de acceso')).toHaveDisplayValue('');
  });

  it('closes the result after 30 minutes and leads back to the form', async () => {
    const {services} = await renderForm('QuickResults');
    await submitForm(FOLIO, ACCESS_CODE);
    await screen.findByTestId('pdf-view');

    await advanceTime(GUEST_SESSION_MS);
    expect(services.files.temporaryFiles.size).toBe(0);

    fireEvent.press(getButton('Consultar de nuevo'));
    await advanceTime();
    expect(navigationRef.getCurrentRoute()?.name).toBe('QuickResults');
  });
});

describe('Link Order', () => {
  it('adds the order for the account holder and opens it', async () => {
    const {server} = await renderForm('LinkOrder');

    await submitForm(FOLIO, ACCESS_CODE);

    expect(server.orders.orders[0].forPersonId).toBe(ANA.id);
    expect(screen.getByText('Orden H4T8R 2WN6C')).toBeOnTheScreen();
  });

  it('offers the next steps when the birth date is of someone else', async () => {
    const {server} = await renderForm('LinkOrder');
    server.failNext('linkOrder', 'birth_date_mismatch');

    await submitForm(FOLIO, ACCESS_CODE);

    expect(getButton('Es de otro familiar')).toBeOnTheScreen();
    expect(getButton('Consultar sin agregarlo')).toBeOnTheScreen();
  });

  it('locks after five failures', async () => {
    await renderForm('LinkOrder');

    await failAttempts(5);

    expect(getSubmitButton()).toBeDisabled();
  });
});

describe('formatCountdown', () => {
  it.each([
    [5, '0:05'],
    [892, '14:52'],
    [3725, '1:02:05'],
  ])('formats %d seconds as %s', (seconds, expected) => {
    expect(formatCountdown(seconds)).toBe(expected);
  });
});
