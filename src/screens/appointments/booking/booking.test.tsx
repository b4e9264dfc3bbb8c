import {act, fireEvent, screen} from '@testing-library/react-native';

import {MATEO} from '../../../../dev/api/account';
import {buildAppointment} from '../../../../dev/api/appointmentData';
import {ANA, SIGN_IN_CODE} from '../../../../dev/api/auth';
import {buildPurchase, buildPurchaseItem} from '../../../../dev/api/purchases';
import {pressButton, pressControl} from '../../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../../dev/testing/renderApp';
import type {TestDevice} from '../../../../dev/testing/testDevice';
import {REQUEST_TIMEOUT_MS} from '../../../api/apiClient';
import {navigationRef} from '../../../navigation/navigationRef';
import type {BookingParams} from '../rules/bookingFlow';

const GLUCOSE_AT_DEL_VALLE = {studyIds: ['glucosa'], branchId: 'del-valle'};
const TOMORROW_AT_0730 = '2027-01-12T13:30:00.000Z';

const addPurchase = ({server}: TestDevice) =>
  server.purchases.purchases.push(buildPurchase());

function addFamilyPurchase({server}: TestDevice) {
  const forMateo = {forPersonId: MATEO.id, personName: MATEO.fullName};
  const items = [buildPurchaseItem(), buildPurchaseItem(forMateo)];
  server.account.dependents.push(MATEO);
  server.purchases.purchases.push(buildPurchase({items}));
}

/** Opens the flow after the launch has loaded the catalog and the purchases. */
async function startBooking(
  params: BookingParams,
  arrange?: (device: TestDevice) => unknown,
  isSignedIn = true,
) {
  const app = await renderApp({isSignedIn, screen: 'Appointments', arrange});
  act(() => navigationRef.navigate('BookAppointment', params));
  await advanceTime();
  await advanceTime();
  return app;
}

async function chooseSlot(time = '7:30') {
  await pressControl('radio', time);
  await pressButton('Continuar');
}

async function goBack() {
  act(() => navigationRef.goBack());
  await advanceTime();
}

describe('steps', () => {
  it('books a study, a branch and a slot from an empty start', async () => {
    const {server} = await startBooking({});

    fireEvent.changeText(screen.getByLabelText('Buscar estudios'), 'azucar');
    fireEvent.press(screen.getByRole('checkbox', {name: /Glucosa en sangre/}));
    await pressButton('Continuar');
    await pressButton(/Del Valle/);
    await chooseSlot();
    await pressButton('Confirmar cita');

    expect(server.getRequests('createAppointment')[0].body).toEqual({
      ...GLUCOSE_AT_DEL_VALLE,
      forPersonId: ANA.id,
      slotStart: TOMORROW_AT_0730,
    });
    expect(navigationRef.getCurrentRoute()?.name).toBe('AppointmentDetail');
  });

  it.each([
    [{}, 'Paso 1 de 4'],
    [{branchId: 'del-valle'}, 'Paso 1 de 4'],
    [{studyIds: ['glucosa']}, 'Paso 2 de 4'],
    [{purchaseId: 'purchase-1'}, 'Paso 2 de 4'],
    [GLUCOSE_AT_DEL_VALLE, 'Paso 3 de 4'],
  ])('opens %j at %s', async (params, expected) => {
    await startBooking(params, addPurchase);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('offers only the branches that provide the studies', async () => {
    await startBooking({
      studyIds: ['mastografia-bilateral'],
      branchId: 'tijuana',
    });

    expect(screen.getByText(/Tijuana Río no realiza/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /Polanco/})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Tijuana/})).toBeNull();
  });

  it('offers the branch of the newest order first', async () => {
    await startBooking({studyIds: ['glucosa']}, ({server}) =>
      server.orders.publishOrder({branchId: 'tijuana'}),
    );
    await advanceTime();

    const [first] = screen.getAllByText(/^(Del Valle|Polanco|Tijuana Río)/);
    expect(first).toHaveTextContent('Tijuana Río · tu última visita');
  });

  it('goes back one step at a time and keeps the slot', async () => {
    await startBooking({studyIds: ['glucosa']});
    await pressButton(/Del Valle/);
    await chooseSlot();

    await goBack();
    expect(screen.getByRole('radio', {name: '7:30'})).toBeChecked();
    await goBack();
    expect(screen.getByText('Paso 2 de 4')).toBeOnTheScreen();
    await goBack();
    expect(navigationRef.getCurrentRoute()?.name).toBe('Appointments');
  });

  it('returns a visitor to the confirmation after signing in', async () => {
    const {server} = await startBooking(GLUCOSE_AT_DEL_VALLE, undefined, false);
    await chooseSlot();

    await pressButton('Inicia sesión para confirmar');
    fireEvent.changeText(
      screen.getByLabelText('Correo electrónico'),
      ANA.email,
    );
    await pressButton('Enviar código');
    fireEvent.changeText(
      screen.getByLabelText('Código de 6 dígitos'),
      SIGN_IN_CODE,
    );
    await advanceTime();
    await pressButton('Confirmar cita');

    expect(server.appointments.appointments).toMatchObject([
      {slotStart: TOMORROW_AT_0730},
    ]);
  });
});

describe('slots', () => {
  it('shows the availability of each day', async () => {
    await startBooking(GLUCOSE_AT_DEL_VALLE, ({server}) => {
      server.catalog.branches[0].closedDates = ['2027-01-13'];
      server.appointments.fullSlots.add(TOMORROW_AT_0730);
    });

    expect(
      screen.getByLabelText('martes 12 de enero, 23 libres'),
    ).toBeChecked();
    expect(
      screen.getByLabelText('miércoles 13 de enero, Cerrado'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('7:30, no disponible')).toBeDisabled();
  });

  it('closes a slot that the person already holds', async () => {
    await startBooking(GLUCOSE_AT_DEL_VALLE, ({server}) =>
      server.appointments.appointments.push(buildAppointment()),
    );

    expect(screen.getByLabelText('7:30, no disponible')).toBeDisabled();
  });

  it('opens the day chosen in the calendar', async () => {
    await startBooking(GLUCOSE_AT_DEL_VALLE);

    await pressButton('Elegir en el calendario');
    fireEvent.changeText(screen.getByTestId('date-picker-input'), '2027-02-05');
    fireEvent.press(screen.getByTestId('date-picker-confirm'));

    expect(screen.getByLabelText(/viernes 5 de febrero/)).toBeChecked();
  });

  it('shows when the longest fast would start, in the time of the branch', async () => {
    await startBooking({
      studyIds: ['glucosa', 'perfil-lipidos'],
      branchId: 'del-valle',
    });

    await pressControl('radio', '7:30');

    expect(
      screen.getByText(
        'Tu ayuno empezaría hoy a las 19:30 (hora de Ciudad de México)',
      ),
    ).toBeOnTheScreen();
  });

  it('warns when the fast and the 2-hour limit have already started', async () => {
    await startBooking(GLUCOSE_AT_DEL_VALLE);
    await pressControl('radio', /lunes 11 de enero/);

    await chooseSlot('9:30');

    expect(
      screen.getByText(/Tu ayuno debió empezar hoy a la 1:30/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/ya no podrás cancelar/)).toBeOnTheScreen();
  });

  it.each([
    ['tijuana', /sábado 13 de marzo/, '2027-03-13T15:00:00.000Z'],
    ['tijuana', /lunes 15 de marzo/, '2027-03-15T14:00:00.000Z'],
    ['del-valle', /sábado 13 de marzo/, '2027-03-13T13:00:00.000Z'],
    ['del-valle', /lunes 15 de marzo/, '2027-03-15T13:00:00.000Z'],
  ])('books 7:00 at %s on %s as %s', async (branchId, day, expected) => {
    jest.setSystemTime(Date.parse('2027-03-10T18:00:00Z'));
    const {server} = await startBooking({studyIds: ['glucosa'], branchId});

    await pressControl('radio', day);
    await chooseSlot('7:00');
    await pressButton('Confirmar cita');

    expect(server.appointments.appointments[0].slotStart).toBe(expected);
  });
});

describe('payment', () => {
  it('uses a paid unit without being asked', async () => {
    await startBooking(GLUCOSE_AT_DEL_VALLE, addPurchase);
    await chooseSlot();

    await pressButton('Confirmar cita');

    expect(screen.getByText('K7M2P 9XQ4D')).toBeOnTheScreen();
  });

  it('does not use the unit of another person', async () => {
    await startBooking(GLUCOSE_AT_DEL_VALLE, ({server}) => {
      const items = [buildPurchaseItem({forPersonId: MATEO.id})];
      server.purchases.purchases.push(buildPurchase({items}));
    });

    await chooseSlot();

    expect(
      screen.getByText('Pagas en la sucursal: $95.00 MXN'),
    ).toBeOnTheScreen();
  });

  it('books the next person of a purchase at the same branch and day', async () => {
    const {server} = await startBooking(
      {...GLUCOSE_AT_DEL_VALLE, date: '2027-01-14'},
      addFamilyPurchase,
    );
    await chooseSlot('7:30');
    await pressButton('Confirmar cita');

    await pressButton(/Mateo · K7M2P/);
    await chooseSlot('7:45');
    await pressButton('Confirmar cita');

    expect(server.appointments.appointments[1]).toMatchObject({
      forPersonId: MATEO.id,
      branchId: 'del-valle',
      slotStart: '2027-01-14T13:45:00.000Z',
      isPaid: true,
    });
  });

  it('asks whose studies to book when a purchase has two people', async () => {
    const {server} = await startBooking(
      {purchaseId: 'purchase-1', branchId: 'del-valle'},
      addFamilyPurchase,
    );

    await pressButton(/Mateo · K7M2P/);
    await chooseSlot();
    await pressButton('Confirmar cita');

    expect(server.appointments.appointments).toMatchObject([
      {forPersonId: MATEO.id, isPaid: true},
    ]);
  });

  it('warns that a paid study outside the catalog may need a fast', async () => {
    await startBooking(
      {...GLUCOSE_AT_DEL_VALLE, date: '2027-01-12'},
      device => {
        addPurchase(device);
        device.server.catalog.studies.find(({id}) => id === 'glucosa')!.active =
          false;
      },
    );

    await chooseSlot();

    expect(screen.getByText(/puede requerir ayuno/)).toBeOnTheScreen();
  });

  it('offers no day after the purchase expires', async () => {
    await startBooking(GLUCOSE_AT_DEL_VALLE, ({server}) =>
      server.purchases.purchases.push(
        buildPurchase({expiresAt: '2027-01-13T01:00:00Z'}),
      ),
    );

    expect(
      screen.getByText('Tu compra es válida hasta el 12 de enero.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('miércoles 13 de enero, Sin lugar'),
    ).toBeOnTheScreen();
  });
});

describe('confirmation', () => {
  async function loseFirstResponse() {
    const app = await startBooking(GLUCOSE_AT_DEL_VALLE, addPurchase);
    await chooseSlot();
    app.server.failNext('createAppointment', 'lost_response');
    await pressButton('Confirmar cita');
    await advanceTime(REQUEST_TIMEOUT_MS);
    await advanceTime();
    return app;
  }

  it('asks for notification permission after a booking', async () => {
    const {services} = await startBooking(GLUCOSE_AT_DEL_VALLE);
    await chooseSlot();
    expect(services.push.permissionRequestCount).toBe(0);

    await pressButton('Confirmar cita');

    expect(services.push.permissionRequestCount).toBe(1);
  });

  it('refreshes the slots and keeps the other choices after a 409', async () => {
    const {server} = await startBooking(GLUCOSE_AT_DEL_VALLE);
    await pressControl('radio', /jueves 14 de enero/);
    await chooseSlot();
    server.appointments.fullSlots.add('2027-01-14T13:30:00.000Z');

    await pressButton('Confirmar cita');
    expect(
      screen.getByText(/Ese horario se acaba de llenar/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('7:30, no disponible')).toBeDisabled();
    await chooseSlot('7:45');
    await pressButton('Confirmar cita');

    expect(server.appointments.appointments).toMatchObject([
      {...GLUCOSE_AT_DEL_VALLE, slotStart: '2027-01-14T13:45:00.000Z'},
    ]);
  });

  it('makes one paid appointment when a lost response is retried', async () => {
    const {server} = await loseFirstResponse();

    await pressButton('Reintentar');

    expect(server.appointments.appointments).toMatchObject([{isPaid: true}]);
    expect(navigationRef.getCurrentRoute()?.name).toBe('AppointmentDetail');
  });

  it('makes one appointment when another slot follows a lost response', async () => {
    const {server} = await loseFirstResponse();

    await pressButton('Cambiar horario');
    await chooseSlot('8:00');
    await pressButton('Confirmar cita');

    expect(server.appointments.appointments).toHaveLength(1);
    expect(navigationRef.getCurrentRoute()?.name).toBe('Appointments');
  });

  it('cannot be sent offline', async () => {
    const {services} = await startBooking(GLUCOSE_AT_DEL_VALLE);
    await chooseSlot();

    act(() => services.network.isConnected.setValue(false));

    expect(screen.getByRole('button', {name: 'Confirmar cita'})).toBeDisabled();
    expect(screen.getByText('Sin conexión')).toBeOnTheScreen();
  });
});
