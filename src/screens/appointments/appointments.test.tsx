import {act, screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';

import {MATEO} from '../../../dev/api/account';
import {buildAppointment} from '../../../dev/api/appointmentData';
import {pressButton, pressControl} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import type {Appointment} from '../../api/types.generated';
import {selectUpcomingAppointments} from '../../store/appointmentsSlice';
import {signedOut} from '../../store/sessionActions';

const PAID = {isPaid: true, purchaseFolio: 'K7M2P9XQ4D'};
const IN_ONE_HOUR = '2027-01-11T16:00:00.000Z';

function openList(...appointments: Appointment[]) {
  return renderApp({
    isSignedIn: true,
    screen: 'Appointments',
    arrange: ({server}) =>
      server.appointments.appointments.push(...appointments),
  });
}

function openDetail(appointment: Appointment) {
  return renderApp({
    isSignedIn: true,
    screen: 'AppointmentDetail',
    params: {appointmentId: appointment.id},
    arrange: ({server}) => server.appointments.appointments.push(appointment),
  });
}

describe('the Appointments tab', () => {
  it('invites a visitor to sign in or to book', async () => {
    await renderApp({screen: 'Appointments'});

    expect(
      screen.getByRole('button', {name: 'Iniciar sesión'}),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Agendar cita'}),
    ).toBeOnTheScreen();
  });

  it('shows the next appointment in the time of its branch', async () => {
    await openList(buildAppointment(PAID));

    expect(
      screen.getByRole('button', {name: /Mañana, 7:30/}),
    ).toHaveTextContent(
      /Pagada.*Hora de Ciudad de México.*Perfil de lípidos · Ana/,
    );
    expect(
      screen.getByText(/Tu ayuno empieza hoy a las 19:30/),
    ).toBeOnTheScreen();
  });

  it('names the dependent who has to fast', async () => {
    await openList(
      buildAppointment({forPersonId: MATEO.id, personName: MATEO.fullName}),
    );

    expect(screen.getByText(/El ayuno de Mateo empieza/)).toBeOnTheScreen();
  });

  it('opens the voucher of the next appointment', async () => {
    await openList(buildAppointment(PAID));

    await pressButton('Mi código');

    expect(screen.getByText('K7M2P 9XQ4D')).toBeOnTheScreen();
  });

  it('lists a cancelled appointment as past', async () => {
    await openList(buildAppointment({status: 'cancelled'}));
    expect(screen.getByText('No tienes citas próximas')).toBeOnTheScreen();

    await pressControl('radio', 'Anteriores');
    await advanceTime();

    expect(screen.getByText('Cancelada')).toBeOnTheScreen();
  });

  it('loads the list on a retry after an error', async () => {
    const {server} = await openList(buildAppointment({status: 'attended'}));
    server.failNext('listAppointments', 'internal_error');
    await pressControl('radio', 'Anteriores');

    await pressButton('Reintentar');

    expect(screen.getByText('Asististe')).toBeOnTheScreen();
  });
});

describe('the stored appointments', () => {
  async function relaunchOffline(elapsedMilliseconds: number) {
    const {device, quit} = await openList(buildAppointment(PAID));
    await quit();
    device.services.network.isConnected.setValue(false);
    jest.setSystemTime(Date.now() + elapsedMilliseconds);
    await renderApp({device, screen: 'Appointments'});
  }

  it('show the voucher and the preparation after a launch with no signal', async () => {
    await relaunchOffline(0);

    await pressButton(/Mañana, 7:30/);

    expect(screen.getByText('K7M2P 9XQ4D')).toBeOnTheScreen();
    expect(screen.getByText('Sin alcohol el día anterior')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Cancelar cita'})).toBeDisabled();
  });

  it('leave out one that passed while there was no signal', async () => {
    await relaunchOffline(2 * millisecondsInDay);

    expect(screen.getByText('No tienes citas próximas')).toBeOnTheScreen();
  });

  it('are removed at sign-out', async () => {
    const {store} = await openList(buildAppointment());

    act(() => {
      store.dispatch(signedOut('requested'));
    });
    await advanceTime();

    expect(selectUpcomingAppointments(store.getState())).toEqual([]);
  });
});

describe('cancelling', () => {
  it('cancels after a confirmation', async () => {
    await openDetail(buildAppointment());

    await pressButton('Cancelar cita');
    await pressButton('Sí, cancelar');

    expect(screen.getByText('Cancelada')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Agendar de nuevo'}),
    ).toBeOnTheScreen();
  });

  it('sends nothing when the patient keeps the appointment', async () => {
    const {server} = await openDetail(buildAppointment());

    await pressButton('Cancelar cita');
    await pressButton('Conservar cita');

    expect(server.getRequests('cancelAppointment')).toEqual([]);
  });

  it.each(['Cancelar cita', 'Cambiar cita'])(
    'answers %p within 2 hours with the limit and the phone of the branch',
    async label => {
      await openDetail(buildAppointment({slotStart: IN_ONE_HOUR}));

      await pressButton(label);

      expect(
        screen.getByText(/hasta 2 horas antes.*55 5550 0101/),
      ).toBeOnTheScreen();
    },
  );

  it('explains the limit when only the clock of the server is past it', async () => {
    const {server} = await openDetail(buildAppointment());
    server.failNext('cancelAppointment', 'change_deadline_passed');

    await pressButton('Cancelar cita');
    await pressButton('Sí, cancelar');

    expect(
      screen.getByText(/hasta 2 horas antes.*55 5550 0101/),
    ).toBeOnTheScreen();
  });
});

describe('rescheduling', () => {
  it('shows the new time on the appointment', async () => {
    await openDetail(buildAppointment());

    await pressButton('Cambiar cita');
    await pressControl('radio', '8:15');
    await pressButton('Guardar cambio');

    expect(screen.getByText('Mañana, 8:15')).toBeOnTheScreen();
  });

  it('moves to another branch at the same time', async () => {
    await openDetail(buildAppointment());

    await pressButton('Cambiar cita');
    await pressButton('Cambiar sucursal');
    await pressButton(/Polanco/);
    await pressControl('radio', '7:30');
    await pressButton('Guardar cambio');

    expect(screen.getByText('Sucursal Polanco')).toBeOnTheScreen();
  });

  it('keeps the old slot and refreshes the others after a 409', async () => {
    const {server} = await openDetail(buildAppointment());
    await pressButton('Cambiar cita');
    await pressControl('radio', '8:15');
    server.appointments.fullSlots.add('2027-01-12T14:15:00.000Z');

    await pressButton('Guardar cambio');

    expect(screen.getByText(/Tu cita sigue como estaba/)).toBeOnTheScreen();
    expect(
      screen.getByText(/Cita actual: mañana a las 7:30/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('8:15, no disponible')).toBeDisabled();
  });
});

it('says so when an appointment is no longer in the account', async () => {
  await renderApp({
    isSignedIn: true,
    screen: 'AppointmentDetail',
    params: {appointmentId: 'unknown'},
  });

  expect(screen.getByText('No encontramos esta cita')).toBeOnTheScreen();
});
