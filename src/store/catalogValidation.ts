import type {Branch, Guide, Study} from '../api/types.generated';

type Shape = Record<string, 'string' | 'number' | 'object' | 'array'>;

function hasShape(value: unknown, shape: Shape): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return Object.entries(shape).every(([field, kind]) => {
    const member = (value as Record<string, unknown>)[field];
    return kind === 'array'
      ? Array.isArray(member)
      : member !== null && typeof member === kind;
  });
}

const isListOf = (value: unknown, shape: Shape) =>
  Array.isArray(value) && value.every(item => hasShape(item, shape));

export function isStudyList(body: unknown): body is Study[] {
  return isListOf(body, {
    id: 'string',
    name: 'string',
    category: 'string',
    priceMXN: 'string',
    turnaroundDays: 'number',
  });
}

export function isBranchList(body: unknown): body is Branch[] {
  return isListOf(body, {
    id: 'string',
    name: 'string',
    city: 'string',
    address: 'string',
    phone: 'string',
    timeZone: 'string',
    lat: 'number',
    lng: 'number',
    hours: 'object',
    services: 'array',
  });
}

export function isGuide(body: unknown): body is Guide {
  return (
    hasShape(body, {articles: 'array'}) &&
    isListOf((body as Guide).articles, {
      id: 'string',
      title: 'string',
      topic: 'string',
      body: 'string',
      updatedAt: 'string',
    })
  );
}
