import type {
  Appointment,
  AppointmentInput,
} from '../../src/api/types.generated';
import type {registerAccountRoutes} from './account';
import {buildAppointment, buildAvailabilityDays} from './appointmentData';
import {ANA} from './auth';
import type {registerCatalogRoutes} from './catalog';
import {ProblemError} from './problem';
import type {registerPurchasesRoutes} from './purchases';
import type {FakeApiServer} from './server';

/** The other areas' data, which `createApiServer` attaches before the first request. */
interface OtherAreas {
  account: ReturnType<typeof registerAccountRoutes>;
  catalog: ReturnType<typeof registerCatalogRoutes>;
  purchases: ReturnType<typeof registerPurchasesRoutes>;
}

function findById<Item extends {id: string}>(items: Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new ProblemError('not_found');
  }
  return item;
}

/** Registers the area's routes, and returns the data that tests arrange and inspect. */
export function registerAppointmentsRoutes(server: FakeApiServer) {
  const areas = server as FakeApiServer & OtherAreas;
  const appointments: Appointment[] = [];
  /** The starts of the slots that other patients have filled, at every branch. */
  const fullSlots = new Set<string>();
  const bookingsByKey = new Map<string, {body: string; id: string}>();

  function requireFreeSlot(slotStart: string) {
    if (fullSlots.has(slotStart)) {
      throw new ProblemError('slot_full', {field: 'slotStart'});
    }
  }

  function reserveUnits({purchaseId, studyIds, forPersonId}: AppointmentInput) {
    if (!purchaseId) {
      return {};
    }
    const {items, folio, expiresAt} = findById(
      areas.purchases.purchases,
      purchaseId,
    );
    for (const item of items) {
      if (item.forPersonId === forPersonId && studyIds.includes(item.studyId)) {
        item.bookableUnitCount -= 1;
      }
    }
    return {isPaid: true, purchaseFolio: folio, purchaseExpiresAt: expiresAt};
  }

  server.handle('listBookingBranches', ({params: {studyIds}}) => {
    const {branches, studies} = areas.catalog;
    return branches
      .filter(({services}) =>
        studyIds.every(id => services.includes(findById(studies, id).category)),
      )
      .map(({id}) => id);
  });
  server.handle('getAvailability', ({params: {branchId}}) => {
    const branch = findById(areas.catalog.branches, branchId);
    const days = buildAvailabilityDays(branch, start => !fullSlots.has(start));
    return {timeZone: branch.timeZone, days};
  });
  server.handle('listAppointments', ({params: {period = 'upcoming'}}) => ({
    items: appointments.filter(
      ({status, slotStart}) =>
        (status === 'booked' && Date.parse(slotStart) > Date.now()) ===
        (period === 'upcoming'),
    ),
  }));
  server.handle('getAppointment', ({params}) =>
    findById(appointments, params.appointmentId),
  );
  server.handle('createAppointment', ({params, body}) => {
    const earlier = bookingsByKey.get(params['Idempotency-Key']);
    if (earlier && earlier.body !== JSON.stringify(body)) {
      throw new ProblemError('idempotency_key_reused');
    }
    if (earlier) {
      return findById(appointments, earlier.id);
    }
    requireFreeSlot(body.slotStart);
    const id = `appointment-${appointments.length + 1}`;
    const people = [ANA, ...areas.account.dependents];
    const appointment = buildAppointment({
      ...body,
      ...reserveUnits(body),
      id,
      personName: findById(people, body.forPersonId).fullName,
      branch: findById(areas.catalog.branches, body.branchId),
    });
    appointments.push(appointment);
    bookingsByKey.set(params['Idempotency-Key'], {
      body: JSON.stringify(body),
      id,
    });
    return appointment;
  });
  server.handle('rescheduleAppointment', ({params, body}) => {
    const appointment = findById(appointments, params.appointmentId);
    const {slotStart, branchId = appointment.branchId} = body;
    requireFreeSlot(slotStart);
    const {changeDeadline, reminders} = buildAppointment({slotStart});
    const branch = findById(areas.catalog.branches, branchId);
    return Object.assign(appointment, {
      slotStart,
      branchId,
      branch,
      changeDeadline,
      reminders,
    });
  });
  server.handle('cancelAppointment', ({params}) => {
    const appointment = findById(appointments, params.appointmentId);
    Object.assign(appointment, {status: 'cancelled', reminders: []});
  });

  return {appointments, fullSlots};
}
