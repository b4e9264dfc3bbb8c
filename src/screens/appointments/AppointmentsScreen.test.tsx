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

function openList(...appointments: Appointment[]) {
  return renderApp({
    isSignedIn: true,
    screen: 'Appointments',
    arrange: ({server}) =>
      server.appointments.appointments.push(...appointments),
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

  it('names the date of a fast while the phone and the branch are on different days', async () => {
    // It is already January 11 in Mexico City, and still January 10 in Tijuana.
    jest.setSystemTime(new Date('2027-01-11T07:00:00Z'));

    await openList(buildAppointment(PAID));

    expect(
      screen.getByText(/Tu ayuno empieza el lunes 11 de enero a las 19:30/),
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

  it.each([
    [1, PAID.purchaseFolio],
    [2, 'H4T8R2WN6C'],
  ])(
    'shows %i code buttons when a relative follows with the folio %s',
    async (expected, purchaseFolio) => {
      await openList(
        buildAppointment(PAID),
        buildAppointment({
          id: 'appointment-2',
          forPersonId: MATEO.id,
          isPaid: true,
          purchaseFolio,
        }),
      );

      expect(screen.getAllByRole('button', {name: 'Mi código'})).toHaveLength(
        expected,
      );
    },
  );

  it('lists a cancelled appointment as past', async () => {
    await openList(buildAppointment({status: 'cancelled'}));
    expect(screen.getByText('No tienes citas próximas')).toBeOnTheScreen();

    await pressControl('radio', 'Pasadas');
    await advanceTime();

    expect(screen.getByText('Cancelada')).toBeOnTheScreen();
  });

  it('loads the list on a retry after an error', async () => {
    const {server} = await openList(buildAppointment({status: 'attended'}));
    server.failNext('listAppointments', 'internal_error');
    await pressControl('radio', 'Pasadas');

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
