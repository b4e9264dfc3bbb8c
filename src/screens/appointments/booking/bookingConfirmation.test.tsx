import {act, screen} from '@testing-library/react-native';

import {MATEO} from '../../../../dev/api/account';
import {buildAppointment} from '../../../../dev/api/appointmentData';
import {
  addPurchase,
  chooseSlot,
  GLUCOSE_AT_DEL_VALLE,
  startBooking,
} from '../../../../dev/testing/booking';
import {
  getCurrentScreenName,
  pressButton,
  pressControl,
} from '../../../../dev/testing/interactions';
import {advanceTime} from '../../../../dev/testing/renderApp';
import {REQUEST_TIMEOUT_MS} from '../../../api/apiClient';

describe('confirming a booking', () => {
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
    expect(getCurrentScreenName()).toBe('AppointmentDetail');
  });

  it('makes one appointment when another slot follows a lost response', async () => {
    const {server} = await loseFirstResponse();

    await pressButton('Cambiar horario');
    await chooseSlot('8:00');
    await pressButton('Confirmar cita');

    expect(server.appointments.appointments).toHaveLength(1);
    expect(getCurrentScreenName()).toBe('Appointments');
  });

  it('offers the same studies, branch and day for a relative', async () => {
    const {server} = await startBooking(
      {...GLUCOSE_AT_DEL_VALLE, date: '2027-01-14'},
      device => device.server.account.dependents.push(MATEO),
    );
    await chooseSlot();
    await pressButton('Confirmar cita');

    await pressButton('Agendar para Mateo');
    await chooseSlot('7:45');
    await pressButton('Confirmar cita');

    expect(server.appointments.appointments[1]).toMatchObject({
      ...GLUCOSE_AT_DEL_VALLE,
      forPersonId: MATEO.id,
      slotStart: '2027-01-14T13:45:00.000Z',
    });
  });

  it('does not offer a relative who has an appointment that day', async () => {
    await startBooking(GLUCOSE_AT_DEL_VALLE, ({server}) => {
      server.account.dependents.push(MATEO);
      server.appointments.appointments.push(
        buildAppointment({forPersonId: MATEO.id}),
      );
    });
    await chooseSlot();

    await pressButton('Confirmar cita');

    expect(getCurrentScreenName()).toBe('AppointmentDetail');
    expect(screen.queryByText('¿Va alguien más?')).toBeNull();
  });

  it('cannot be sent offline', async () => {
    const {services} = await startBooking(GLUCOSE_AT_DEL_VALLE);
    await chooseSlot();

    act(() => services.network.isConnected.setValue(false));

    expect(screen.getByRole('button', {name: 'Confirmar cita'})).toBeDisabled();
    expect(screen.getByText('Sin conexión')).toBeOnTheScreen();
  });
});
