import type {
  AccessLogEntry,
  AnalytePoint,
  AnalyteSeries,
  DoctorLink,
  ResultValue,
} from '../../src/api/types.generated';
import {ProblemError} from './problem';
import type {FakeApiServer} from './server';

const MILLISECONDS_PER_DAY = 86_400_000;
const PAGE_SIZE = 20;

/** Returns a glucose of 85 mg/dL, inside its range of 70-99. */
export function buildValue(overrides: Partial<ResultValue> = {}): ResultValue {
  const valueText = overrides.valueText ?? '85';
  return {
    analyteCode: 'GLU',
    name: 'Glucosa',
    valueText,
    numericValue: Number(valueText),
    unit: 'mg/dL',
    referenceRange: '70-99',
    rangeLow: {value: 70, text: '70'},
    rangeHigh: {value: 99, text: '99'},
    flag: 'normal',
    ...overrides,
  };
}

/** Returns a value without a number, a band or a flag, such as "Negativo". */
export function buildTextValue(name: string, valueText: string): ResultValue {
  return {analyteCode: name, name, valueText};
}

export function buildPoint(day: string, value: ResultValue): AnalytePoint {
  return {
    orderId: 'order-1',
    studyId: 'quimica-sanguinea',
    date: `${day}T14:00:00Z`,
    timeZone: 'America/Mexico_City',
    value,
  };
}

/** Holds the history of one analyte and the links of one order, whichever the app asks for. */
export function registerResultsRoutes(server: FakeApiServer) {
  const analyteSeries: AnalyteSeries[] = [];
  const doctorLinks: DoctorLink[] = [];
  const accessLog: AccessLogEntry[] = [];

  server.handle('getAnalyteHistory', () => ({series: analyteSeries}));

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

  return {analyteSeries, doctorLinks, accessLog};
}
