import {fireEvent, screen} from '@testing-library/react-native';

import {ACCESS_CODE, buildOrderStudy, FOLIO} from '../../../dev/api/orders';
import {
  failAttempts,
  getSubmitButton,
  submitForm,
  WRONG_CODE,
} from '../../../dev/testing/folioForm';
import {
  getCurrentScreenName,
  pressButton,
  setIsConnected,
} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import {GUEST_SESSION_MS, selectGuestSession} from '../../store/guestSlice';

const MINUTE_MS = 60_000;

/** Moves the clock as time in the background does, without running each timer on the way. */
async function skipTime(milliseconds: number) {
  jest.setSystemTime(Date.now() + milliseconds);
  await advanceTime(1000);
}

function renderForm(studies = [buildOrderStudy()]) {
  return renderApp({
    screen: 'QuickResults',
    arrange: ({server}) =>
      server.orders.publishOrder({forPersonId: undefined, studies}),
  });
}

describe('Quick Results', () => {
  it('opens the result read-only with a folio and code as they were pasted', async () => {
    await renderForm();

    await submitForm(' h4t8r-2wn6c ', '482 910');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Compartir con tu médico'}),
    ).toBeNull();
  });

  it('opens the timeline, without invoices, when no study is ready', async () => {
    const {server} = await renderForm([
      buildOrderStudy({status: 'sample_taken'}),
    ]);

    await submitForm(FOLIO, ACCESS_CODE);

    expect(getCurrentScreenName()).toBe('OrderDetail');
    expect(server.getRequests('listInvoices')).toEqual([]);
  });

  it('names an incomplete field without spending an attempt', async () => {
    const {server} = await renderForm();

    await submitForm('H4T8R', '482');

    expect(
      screen.getByText('El folio tiene 10 letras y números.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('El código tiene 6 dígitos.')).toBeOnTheScreen();
    expect(server.getRequests('createGuestSession')).toEqual([]);
  });

  it('keeps what was typed after a wrong code', async () => {
    await renderForm();

    await submitForm(FOLIO, WRONG_CODE);

    expect(screen.getByText(/no coinciden/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Folio')).toHaveDisplayValue(FOLIO);
  });

  it('locks after five failures across folios', async () => {
    await renderForm();

    await failAttempts(5);

    expect(screen.getByText(/intentarlo en 15:00/)).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it('sends nothing from the return key while locked', async () => {
    const {server} = await renderForm();
    await failAttempts(5);

    fireEvent(screen.getByLabelText('Código de acceso'), 'submitEditing');
    await advanceTime();

    expect(server.getRequests('createGuestSession')).toHaveLength(5);
  });

  it('continues the countdown after a restart', async () => {
    const {device, quit} = await renderForm();
    await failAttempts(5);
    await quit();
    await skipTime(5 * MINUTE_MS);

    await renderApp({device, screen: 'QuickResults'});

    expect(screen.getByText(/intentarlo en 9:5\d/)).toBeOnTheScreen();
  });

  it('unlocks after 15 minutes', async () => {
    await renderForm();
    await failAttempts(5);

    await skipTime(15 * MINUTE_MS);

    expect(getSubmitButton()).toBeEnabled();
  });

  it('forgets failures that are older than 15 minutes', async () => {
    await renderForm();
    await failAttempts(4);
    await skipTime(15 * MINUTE_MS);

    await failAttempts(1);

    expect(getSubmitButton()).toBeEnabled();
  });

  it('does not count a server error as a failure', async () => {
    const {server} = await renderForm();
    await failAttempts(4);

    server.failNext('createGuestSession', 'internal_error');
    await submitForm(FOLIO, ACCESS_CODE);

    expect(getSubmitButton()).toBeEnabled();
  });

  it('applies the lock of the server to that folio only', async () => {
    const {server} = await renderForm();
    server.failNext('createGuestSession', 'folio_locked', {
      retryAfterSeconds: 600,
    });

    await submitForm(FOLIO, ACCESS_CODE);
    expect(screen.getByText(/intentarlo en 10:00/)).toBeOnTheScreen();

    fireEvent.changeText(screen.getByLabelText('Folio'), 'AAAAAAAAAA');
    expect(getSubmitButton()).toBeEnabled();
  });

  it('is disabled offline', async () => {
    const app = await renderForm();

    await setIsConnected(app, false);

    expect(getSubmitButton()).toBeDisabled();
  });

  it('ends the session when the guest goes back', async () => {
    const {store} = await renderForm();
    await submitForm(FOLIO, ACCESS_CODE);

    await pressButton('Regresar');

    expect(selectGuestSession(store.getState())).toBeNull();
  });

  it('leaves no code in the form for the next person', async () => {
    await renderForm();
    await submitForm(FOLIO, ACCESS_CODE);

    await pressButton('Regresar');

    expect(screen.getByLabelText('Código de acceso')).toHaveDisplayValue('');
  });

  it('deletes the PDF after 30 minutes', async () => {
    const {services} = await renderForm();
    await submitForm(FOLIO, ACCESS_CODE);
    await screen.findByTestId('pdf-view');

    await advanceTime(GUEST_SESSION_MS);

    expect(services.files.temporaryFiles.size).toBe(0);
  });

  it('leads back to the form after 30 minutes', async () => {
    await renderForm();
    await submitForm(FOLIO, ACCESS_CODE);
    await advanceTime(GUEST_SESSION_MS);

    await pressButton('Consultar de nuevo');

    expect(getCurrentScreenName()).toBe('QuickResults');
  });
});
