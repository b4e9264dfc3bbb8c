import {screen} from '@testing-library/react-native';

import {MATEO} from '../../../../dev/api/account';
import {buildPurchase, buildPurchaseItem} from '../../../../dev/api/purchases';
import {
  addPurchase,
  chooseSlot,
  GLUCOSE_AT_DEL_VALLE,
  startBooking,
} from '../../../../dev/testing/booking';
import {pressButton} from '../../../../dev/testing/interactions';
import type {TestDevice} from '../../../../dev/testing/testDevice';

function addFamilyPurchase({server}: TestDevice) {
  const forMateo = {forPersonId: MATEO.id, personName: MATEO.fullName};
  const items = [buildPurchaseItem(), buildPurchaseItem(forMateo)];
  server.account.dependents.push(MATEO);
  server.purchases.purchases.push(buildPurchase({items}));
}

describe('booking with a purchase', () => {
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

    await pressButton(/Mateo · Vence el 11 abr/);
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

    await pressButton(/Mateo · Vence el 11 abr/);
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
