import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {buildOrderStudy} from '../../../dev/api/orders';
import {getButton, setIsConnected} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import type {OrderStudy} from '../../api/types.generated';

const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({window: DEFAULT_WINDOW}));

function renderOrder(study: Partial<OrderStudy> = {}) {
  return renderApp({
    isSignedIn: true,
    screen: 'OrderDetail',
    params: {orderId: 'order-1'},
    arrange: ({server}) =>
      server.orders.publishOrder({studies: [buildOrderStudy(study)]}),
  });
}

describe('Order Detail', () => {
  it('disables the result while the study is in process', async () => {
    await renderOrder({status: 'in_process'});

    expect(getButton('En proceso: Química sanguínea')).toBeDisabled();
  });

  it('gives the times of the timeline in the zone of the branch', async () => {
    await renderOrder({status: 'in_process'});

    expect(
      screen.getByLabelText('Registrado, completado, 7:22'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('En proceso, paso actual, 8:20'),
    ).toBeOnTheScreen();
  });

  it.each([
    {status: 'validated', fontScale: 1, expanded: true},
    {status: 'validated', fontScale: 3, expanded: false},
    {status: 'sample_rejected', fontScale: 3, expanded: false},
    {status: 'in_process', fontScale: 3, expanded: true},
  ] as const)(
    'starts the timeline of a $status study at font scale $fontScale with expanded: $expanded',
    async ({status, fontScale, expanded}) => {
      Dimensions.set({window: {...DEFAULT_WINDOW, width: 390, fontScale}});

      await renderOrder({status});

      expect(
        screen.getByRole('button', {name: /^Química sanguínea,/, expanded}),
      ).toBeOnTheScreen();
    },
  );

  it('shows when the result is expected', async () => {
    await renderOrder({
      status: 'in_process',
      estimatedReadyAt: '2027-01-12T13:22:00Z',
    });

    expect(screen.getByText('Estimado: mañana')).toBeOnTheScreen();
  });

  it('hides an estimate that has passed', async () => {
    await renderOrder({
      status: 'in_process',
      estimatedReadyAt: '2027-01-09T13:22:00Z',
    });

    expect(screen.queryByText(/^Estimado/)).toBeNull();
  });

  it.each([
    ['sample_rejected', 'Necesitamos una nueva muestra'],
    ['cancelled', 'Este estudio se canceló'],
    ['withdrawn', 'Retiramos este resultado'],
  ] as const)(
    'explains a %s study with the note of the lab',
    async (status, title) => {
      await renderOrder({status, statusNote: 'Nota del laboratorio.'});

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.getByText(/^Nota del laboratorio\./)).toBeOnTheScreen();
      expect(
        screen.queryByRole('button', {name: /^(Abrir resultados|En proceso)/}),
      ).toBeNull();
    },
  );

  it('calls the branch about a rejected sample', async () => {
    const {services} = await renderOrder({status: 'sample_rejected'});

    fireEvent.press(getButton('Llamar a la sucursal'));

    expect(services.browser.externalUrls.getValue()).toEqual([
      'tel:+525550001000',
    ]);
  });

  it('disables a ready result offline', async () => {
    const {services} = await renderOrder();

    await setIsConnected({services}, false);

    expect(screen.getByText('Sin conexión')).toBeOnTheScreen();
    expect(getButton(/^Abrir resultados/)).toBeDisabled();
  });

  it('stops showing an order that the lab unlinked', async () => {
    const {server, services} = await renderOrder();

    server.orders.publishOrder({forPersonId: undefined});
    act(() => services.push.emit({kind: 'data_changed'}));

    expect(
      await screen.findByText('No encontramos esta orden'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/H4T8R/)).toBeNull();
  });
});
