import type {
  AccessLogEntry,
  AnalyteSeries,
  DoctorLink,
} from '../../src/api/types.generated';
import {ProblemError} from './problem';
import type {FakeApiServer} from './server';

const MILLISECONDS_PER_DAY = 86_400_000;
const PAGE_SIZE = 20;

/** History follows the orders that a test publishes. Links are not kept apart by order. */
export function registerResultsRoutes(server: FakeApiServer) {
  const doctorLinks: DoctorLink[] = [];
  const accessLog: AccessLogEntry[] = [];

  server.handle('getAnalyteHistory', ({params: {personId, analyteCode}}) => {
    const points = server.orders.orders
      .filter(order => order.forPersonId === personId)
      .sort((first, second) => second.date.localeCompare(first.date))
      .flatMap(({id: orderId, date, timeZone, studies}) =>
        studies.flatMap(({studyId, values}) =>
          values
            .filter(value => value.analyteCode === analyteCode)
            .map(value => ({orderId, studyId, date, timeZone, value})),
        ),
      );
    const units = new Set(points.map(({value}) => value.unit));
    const series: AnalyteSeries[] = [...units].map(unit => ({
      unit,
      points: points.filter(({value}) => value.unit === unit),
    }));
    return {series};
  });

  server.handle('listDoctorLinks', () => doctorLinks);

  server.handle('createDoctorLink', ({body}) => {
    const link: DoctorLink = {
      id: `link-${doctorLinks.length + 1}`,
      status: 'active',
      studyIds: [],
      createdAt: new Date().toISOString(),
      expiresAt: new Date(
        Date.now() + body.validDays * MILLISECONDS_PER_DAY,
      ).toISOString(),
      openingCount: 0,
    };
    doctorLinks.unshift(link);
    return {...link, url: `https://aclara.test/r/${link.id}`};
  });

  server.handle('revokeDoctorLink', ({params: {linkId}}) => {
    const link = doctorLinks.find(({id}) => id === linkId);
    if (!link) {
      throw new ProblemError('not_found');
    }
    link.status = 'revoked';
  });

  server.handle('listAccessLog', ({params: {cursor}}) => {
    const start = Number(cursor ?? 0);
    const end = start + PAGE_SIZE;
    return {
      items: accessLog.slice(start, end),
      nextCursor: end < accessLog.length ? String(end) : undefined,
    };
  });

  return {doctorLinks, accessLog};
}
