import type {
  Order,
  OrderStudy,
  OrderSummary,
} from '../../src/api/types.generated';
import {isStudyReady} from '../../src/screens/results/studyStatus';
import {GUEST_SESSION_MS} from '../../src/store/guestSlice';
import {ANA} from './auth';
import {ProblemError} from './problem';
import type {FakeApiServer} from './server';

export const FOLIO = 'H4T8R2WN6C';
export const ACCESS_CODE = '482910';
const PAGE_SIZE = 20;

/** Returns a validated blood chemistry. A ready study gets a PDF key, and no other study does. */
export function buildOrderStudy(
  overrides: Partial<OrderStudy> = {},
): OrderStudy {
  const {
    studyId = 'quimica-sanguinea',
    status = 'validated',
    updatedAt = '2027-01-11T14:20:00Z',
  } = overrides;
  return {
    studyId,
    name: 'Química sanguínea',
    status,
    updatedAt,
    statusHistory: [
      {status: 'registered', changedAt: '2027-01-11T13:22:00Z'},
      {status, changedAt: updatedAt},
    ],
    resultFileKey: isStudyReady({status}) ? `${studyId}-pdf` : undefined,
    imageSeries: [],
    values: [],
    ...overrides,
  };
}

function summarizeOrder(order: Order): OrderSummary {
  const studies = order.studies.map(
    ({studyId, name, englishName, status, correctedAt}) => ({
      studyId,
      name,
      englishName,
      status,
      correctedAt,
    }),
  );
  return {...order, studies};
}

/** An order belongs to the signed-in patient when it has a `forPersonId`. */
export function registerOrdersRoutes(server: FakeApiServer) {
  const orders: Order[] = [];

  /** Stores an order of Ana's with its files, replacing any with the same `id`. */
  function publishOrder(overrides: Partial<Order> = {}): Order {
    const order: Order = {
      id: 'order-1',
      folio: FOLIO,
      forPersonId: ANA.id,
      personName: ANA.fullName,
      branchId: 'del-valle',
      branchName: 'Del Valle',
      branchPhone: '+525550001000',
      timeZone: 'America/Mexico_City',
      date: '2027-01-11T13:22:00Z',
      studies: [buildOrderStudy()],
      ...overrides,
    };
    for (const {resultFileKey, imageSeries} of order.studies) {
      if (resultFileKey) {
        server.files.addFile(resultFileKey, 'application/pdf');
      }
      imageSeries.forEach(({key}) => server.files.addFile(key, 'image/jpeg'));
    }
    const index = orders.findIndex(({id}) => id === order.id);
    orders[index === -1 ? orders.length : index] = order;
    return order;
  }

  function findByFolio(folio: string, accessCode: string): Order {
    const order = orders.find(candidate => candidate.folio === folio);
    if (!order || accessCode !== ACCESS_CODE) {
      throw new ProblemError('invalid_folio_or_code');
    }
    return order;
  }

  server.handle('listOrders', ({params: {personId, cursor}}) => {
    const matches = orders
      .filter(
        ({forPersonId}) =>
          forPersonId && (!personId || forPersonId === personId),
      )
      .sort((first, second) => second.date.localeCompare(first.date));
    const start = Number(cursor ?? 0);
    const end = start + PAGE_SIZE;
    return {
      items: matches.slice(start, end).map(summarizeOrder),
      nextCursor: end < matches.length ? String(end) : undefined,
    };
  });

  server.handle('getOrder', ({params: {orderId}, guestOrderId}) => {
    const order = orders.find(({id}) => id === orderId);
    if (order && guestOrderId === orderId) {
      return {...order, forPersonId: undefined};
    }
    if (!order?.forPersonId || guestOrderId) {
      throw new ProblemError('not_found');
    }
    return order;
  });

  server.handle('createGuestSession', ({body}) => {
    const {id} = findByFolio(body.folio, body.accessCode);
    return {
      guestToken: server.sessions.issueGuestToken(id),
      orderId: id,
      expiresAt: new Date(Date.now() + GUEST_SESSION_MS).toISOString(),
    };
  });

  server.handle('linkOrder', ({body}) => {
    const order = findByFolio(body.folio, body.accessCode);
    order.forPersonId = body.forPersonId;
    return summarizeOrder(order);
  });

  return {orders, publishOrder};
}
