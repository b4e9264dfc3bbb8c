import {act, screen} from '@testing-library/react-native';

import {ANA, SIGN_IN_CODE} from '../../../../dev/api/auth';
import {
  addPurchase,
  chooseSlot,
  GLUCOSE_AT_DEL_VALLE,
  startBooking,
  TOMORROW_AT_0730,
} from '../../../../dev/testing/booking';
import {
  fillField,
  getCurrentScreenName,
  pressButton,
  pressControl,
} from '../../../../dev/testing/interactions';
import {advanceTime} from '../../../../dev/testing/renderApp';
import {navigationRef} from '../../../navigation/navigationRef';

async function goBack() {
  act(() => navigationRef.goBack());
  await advanceTime();
}

describe('the booking steps', () => {
  it('books a study, a branch and a slot from an empty start', async () => {
    const {server} = await startBooking({});

    await fillField('Buscar estudios', 'azucar');
    await pressControl('checkbox', /Glucosa en sangre/);
    await pressButton('Continuar');
    await pressButton(/Del Valle/);
    await chooseSlot();
    await pressButton('Confirmar cita');

    expect(server.getRequests('createAppointment')[0].body).toEqual({
      ...GLUCOSE_AT_DEL_VALLE,
      forPersonId: ANA.id,
      slotStart: TOMORROW_AT_0730,
    });
    expect(getCurrentScreenName()).toBe('AppointmentDetail');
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
    expect(getCurrentScreenName()).toBe('Appointments');
  });

  it('returns a visitor to the confirmation after signing in', async () => {
    const {server} = await startBooking(GLUCOSE_AT_DEL_VALLE, undefined, false);
    await chooseSlot();

    await pressButton('Inicia sesión para confirmar');
    await fillField('Correo electrónico', ANA.email);
    await pressButton('Enviar código');
    await fillField('Código de 6 dígitos', SIGN_IN_CODE);
    await advanceTime();
    await pressButton('Confirmar cita');

    expect(server.appointments.appointments).toMatchObject([
      {slotStart: TOMORROW_AT_0730},
    ]);
  });
});
