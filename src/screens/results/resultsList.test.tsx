import {act, fireEvent, screen} from '@testing-library/react-native';

import {MATEO} from '../../../dev/api/account';
import {buildOrderStudy} from '../../../dev/api/orders';
import {
  getButton,
  getCurrentScreenName,
  pressButton,
  setIsConnected,
} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import type {TestDevice} from '../../../dev/testing/testDevice';

function renderResults(arrange?: (device: TestDevice) => unknown) {
  return renderApp({isSignedIn: true, screen: 'Results', arrange});
}

function publishTwoPages({server}: TestDevice) {
  for (let index = 0; index < 21; index++) {
    server.orders.publishOrder({id: `order-${index}`});
  }
}

async function reachEndOfList() {
  fireEvent(screen.getAllByText(/^Ana ·/)[0], 'endReached');
  await advanceTime();
}

describe('My Results', () => {
  it('offers sign-in and the folio form to a visitor', async () => {
    await renderApp({screen: 'Results'});

    expect(getButton('Iniciar sesión')).toBeOnTheScreen();
    expect(getButton('Consultar resultados con folio')).toBeOnTheScreen();
  });

  it('says that a new account has no studies', async () => {
    await renderResults();

    expect(screen.getByText('Aún no tienes estudios')).toBeOnTheScreen();
  });

  it('shows the studies, status, person, day and branch of an order', async () => {
    const studies = [
      buildOrderStudy(),
      buildOrderStudy({studyId: 'glucosa', status: 'in_process'}),
    ];
    await renderResults(({server}) => server.orders.publishOrder({studies}));

    expect(
      getButton(
        'Química sanguínea y 1 estudio más, 1 de 2 listos, Ana · Hoy · Del Valle',
      ),
    ).toBeOnTheScreen();
  });

  it('heads the orders of an earlier year with that year in the zone of the branch', async () => {
    await renderResults(({server}) => {
      server.orders.publishOrder();
      server.orders.publishOrder({
        id: 'new-years-eve',
        date: '2027-01-01T03:00:00Z',
      });
    });

    expect(screen.getByRole('heading', {name: '2026'})).toBeOnTheScreen();
    expect(screen.queryByText('2027')).toBeNull();
  });

  it('filters the orders by person', async () => {
    await renderResults(({server}) => {
      server.account.dependents.push(MATEO);
      server.orders.publishOrder();
      server.orders.publishOrder({
        id: 'order-2',
        forPersonId: MATEO.id,
        personName: MATEO.fullName,
      });
    });

    fireEvent.press(screen.getByRole('radio', {name: 'Mateo'}));
    await advanceTime();

    expect(screen.getByText(/^Mateo ·/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Ana ·/)).toBeNull();
  });

  it('adds an order from the header, however long the list is', async () => {
    await renderResults(publishTwoPages);

    await pressButton('Agregar un estudio');

    expect(getCurrentScreenName()).toBe('LinkOrder');
  });

  it('asks for the next page at the end of the list', async () => {
    const {server} = await renderResults(publishTwoPages);

    await reachEndOfList();

    expect(server.getRequests('listOrders').at(-1)?.params.cursor).toBe('20');
  });

  it('asks for the next page after a refresh that was running', async () => {
    const {server, services} = await renderResults(publishTwoPages);
    const releaseRefresh = server.holdNext('listOrders');
    act(() => services.push.emit({kind: 'data_changed'}));
    await advanceTime();
    await reachEndOfList();

    releaseRefresh();
    await advanceTime();
    await advanceTime();

    expect(server.getRequests('listOrders').at(-1)?.params.cursor).toBe('20');
  });

  it('offers a retry when the next page fails', async () => {
    const {server} = await renderResults(publishTwoPages);
    server.failNext('listOrders', 'internal_error');

    await reachEndOfList();

    expect(screen.getByText('No pudimos cargar el resto')).toBeOnTheScreen();
  });

  it('says that the list may be outdated when a refresh fails', async () => {
    const {server, services} = await renderResults(device =>
      device.server.orders.publishOrder(),
    );
    server.failNext('listOrders', 'internal_error');

    act(() => services.push.emit({kind: 'data_changed'}));

    expect(await screen.findByText('No pudimos actualizar')).toBeOnTheScreen();
    expect(screen.getByText('Química sanguínea')).toBeOnTheScreen();
  });

  it('loads the orders on retry after an error', async () => {
    await renderResults(({server}) => {
      server.orders.publishOrder();
      server.failNext('listOrders', 'internal_error');
    });

    fireEvent.press(getButton('Reintentar'));

    expect(await screen.findByText('Química sanguínea')).toBeOnTheScreen();
  });

  it('keeps the list under the offline banner', async () => {
    const {services} = await renderResults(({server}) =>
      server.orders.publishOrder(),
    );

    await setIsConnected({services}, false);

    expect(screen.getByText(/^Última actualización/)).toBeOnTheScreen();
    expect(screen.getByText('Química sanguínea')).toBeOnTheScreen();
  });

  it('loads an order once on the way to its PDF', async () => {
    const {server} = await renderResults(device =>
      device.server.orders.publishOrder(),
    );

    fireEvent.press(getButton(/^Química sanguínea/));
    fireEvent.press(
      await screen.findByRole('button', {name: /^Abrir resultados/}),
    );

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
    expect(server.getRequests('getOrder')).toHaveLength(1);
  });
});
