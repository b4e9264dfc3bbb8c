import {fireEvent, screen} from '@testing-library/react-native';

import {buildAppointment} from '../../../../dev/api/appointmentData';
import {
  chooseSlot,
  GLUCOSE_AT_DEL_VALLE,
  startBooking,
  TOMORROW_AT_0730,
} from '../../../../dev/testing/booking';
import {pressButton, pressControl} from '../../../../dev/testing/interactions';

describe('choosing a slot', () => {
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
