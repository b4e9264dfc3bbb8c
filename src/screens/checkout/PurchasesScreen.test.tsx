import {screen} from '@testing-library/react-native';

import {MATEO} from '../../../dev/api/account';
import {buildPurchase, buildPurchaseItem} from '../../../dev/api/purchases';
import {getButton, pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import type {Purchase} from '../../api/types.generated';

function renderPurchases(...purchases: Purchase[]) {
  return renderApp({
    isSignedIn: true,
    screen: 'Purchases',
    arrange: ({server}) => server.purchases.purchases.push(...purchases),
  });
}

describe('Purchases', () => {
  it('shows the remaining units and the expiry', async () => {
    const items = [buildPurchaseItem({quantity: 10, remainingUnitCount: 7})];

    await renderPurchases(buildPurchase({items}));

    expect(screen.getByText('Quedan 7 de 10')).toBeVisible();
    expect(screen.getByText('Válido hasta el 11 abr 2027')).toBeVisible();
  });

  it('names each person of a purchase once', async () => {
    const forMateo = {forPersonId: MATEO.id, personName: MATEO.fullName};
    const items = [
      buildPurchaseItem(),
      buildPurchaseItem(forMateo),
      buildPurchaseItem({...forMateo, studyId: 'perfil-lipidos'}),
    ];

    await renderPurchases(buildPurchase({items}));

    expect(screen.getByText('Ana, Mateo · 11 ene 2027')).toBeVisible();
  });

  it('has an empty state', async () => {
    await renderPurchases();

    expect(screen.getByText('Aún no tienes compras')).toBeVisible();
  });

  it('invites a visitor to sign in', async () => {
    const {server} = await renderApp({screen: 'Purchases'});

    expect(getButton('Iniciar sesión')).toBeVisible();
    expect(server.getRequests('listPurchases')).toEqual([]);
  });

  it('shows a voucher after a launch without a connection', async () => {
    const {device, server, services, quit} = await renderApp({
      isSignedIn: true,
      arrange: app => app.server.purchases.purchases.push(buildPurchase()),
    });
    await quit();
    services.network.isConnected.setValue(false);
    server.failNext('listPurchases', 'offline');
    server.failNext('listPurchases', 'offline');
    server.failNext('getPurchase', 'offline');

    await renderApp({device, screen: 'Purchases'});
    await pressButton(/K7M2P/);

    expect(screen.getByLabelText('Código QR de tu compra')).toBeVisible();
    expect(getButton('Agendar cita')).toBeDisabled();
  });
});
