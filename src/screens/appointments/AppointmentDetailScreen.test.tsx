import {screen} from '@testing-library/react-native';

import {buildAppointment} from '../../../dev/api/appointmentData';
import {pressButton, pressControl} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import type {Appointment} from '../../api/types.generated';

const IN_ONE_HOUR = '2027-01-11T16:00:00.000Z';

function openDetail(appointment: Appointment) {
  return renderApp({
    isSignedIn: true,
    screen: 'AppointmentDetail',
    params: {appointmentId: appointment.id},
    arrange: ({server}) => server.appointments.appointments.push(appointment),
  });
}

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

    expect(
      screen.getByRole('heading', {name: 'Sucursal Polanco'}),
    ).toBeOnTheScreen();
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
