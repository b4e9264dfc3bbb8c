import {screen} from '@testing-library/react-native';

import {MATEO} from '../../../dev/api/account';
import {ANA, SIGN_IN_CODE} from '../../../dev/api/auth';
import {ACCESS_CODE, buildOrderStudy, FOLIO} from '../../../dev/api/orders';
import {submitForm} from '../../../dev/testing/folioForm';
import {
  fillField,
  getButton,
  getCurrentScreenName,
  pressButton,
  pressControl,
  setIsConnected,
} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import type {Order} from '../../api/types.generated';
import {GUEST_SESSION_MS, selectGuestSession} from '../../store/guestSlice';

const SAVE_ACTION = /^Guardar en mi cuenta/;

/** Opens an unlinked order with its folio, and presses the action that saves it. */
async function startSaving({
  isSignedIn = true,
  order,
}: {isSignedIn?: boolean; order?: Partial<Order>} = {}) {
  const app = await renderApp({
    isSignedIn,
    screen: 'QuickResults',
    arrange({server}) {
      server.account.dependents.push(MATEO);
      server.orders.publishOrder({forPersonId: undefined, ...order});
    },
  });
  await submitForm(FOLIO, ACCESS_CODE);
  await pressButton(SAVE_ACTION);
  return app;
}

describe('Save Order', () => {
  it('carries the folio and code through sign-in', async () => {
    const {server} = await startSaving({isSignedIn: false});
    await fillField('Correo electrónico', ANA.email);
    await pressButton('Enviar código');
    await fillField('Código de 6 dígitos', SIGN_IN_CODE);
    await screen.findByRole('radio', {name: /^Mateo/});

    await pressButton('Guardar');

    expect(server.getRequests('linkOrder')).toMatchObject([
      {body: {folio: FOLIO, accessCode: ACCESS_CODE, forPersonId: ANA.id}},
    ]);
  });

  it('returns to the result when the visitor backs out of sign-in', async () => {
    await startSaving({isSignedIn: false});

    await pressButton('Regresar');

    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  });

  it('is offered on the timeline while no study is ready', async () => {
    await startSaving({
      order: {studies: [buildOrderStudy({status: 'in_process'})]},
    });

    expect(getCurrentScreenName()).toBe('SaveOrder');
  });

  it('shows the saved order in My Results', async () => {
    await startSaving();

    await pressButton('Guardar');

    expect(getCurrentScreenName()).toBe('Results');
    expect(await screen.findByText(/^Ana · Hoy/)).toBeOnTheScreen();
  });

  it('ends the guest session once the order is saved', async () => {
    const {store} = await startSaving();

    await pressButton('Guardar');

    expect(selectGuestSession(store.getState())).toBeNull();
  });

  it('preselects the person whose name is on the order', async () => {
    await startSaving({order: {personName: 'MATEO RAMIREZ DIAZ'}});

    expect(screen.getByRole('radio', {name: /^Mateo/})).toBeChecked();
  });

  it('links to another person after a birth date mismatch', async () => {
    const {server} = await startSaving();
    server.failNext('linkOrder', 'birth_date_mismatch');
    await pressButton('Guardar');
    expect(screen.getByText(/no coincide/)).toBeOnTheScreen();

    await pressControl('radio', /^Mateo/);
    await pressButton('Guardar');

    expect(server.orders.orders[0].forPersonId).toBe(MATEO.id);
  });

  it('locks after five refusals', async () => {
    const {server} = await startSaving();

    for (let attempt = 1; attempt <= 5; attempt++) {
      server.failNext('linkOrder', 'birth_date_mismatch');
      await pressButton('Guardar');
    }

    expect(getButton('Guardar')).toBeDisabled();
  });

  it('is disabled offline', async () => {
    const app = await startSaving();

    await setIsConnected(app, false);

    expect(getButton('Guardar')).toBeDisabled();
  });

  it('asks for the folio again when the guest session expires', async () => {
    await startSaving();

    await advanceTime(GUEST_SESSION_MS);

    expect(getButton('Consultar de nuevo')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Guardar'})).toBeNull();
  });
});
