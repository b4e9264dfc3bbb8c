import type {InternalAxiosRequestConfig} from 'axios';
import type {Patient} from '../../src/api/types.generated';
import {operations, type OperationTypes} from './operations.generated';

export type OperationId = keyof OperationTypes;

export interface FakeRequest<Id extends OperationId> {
  /** Path and query parameters, and the `Idempotency-Key` header. */
  params: OperationTypes[Id]['params'];
  body: OperationTypes[Id]['body'];
  /** The caller. Undefined for a guest, and on a public route for a visitor. */
  patient: OperationTypes[Id]['isPublic'] extends true
    ? Patient | undefined
    : Patient;
  /** The one order that the caller may read, when the caller is a guest. */
  guestOrderId?: string;
}

type ResponseBody<Id extends OperationId> =
  OperationTypes[Id]['response'] extends infer Body
    ? unknown extends Body
      ? unknown
      : Body
    : never;

export type RouteHandler<Id extends OperationId> = (
  request: FakeRequest<Id>,
) => ResponseBody<Id> | Promise<ResponseBody<Id>>;

const routes = Object.entries(operations).map(([operationId, operation]) => ({
  ...operation,
  operationId: operationId as OperationId,
  pattern: new RegExp(
    `^${operation.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
  ),
}));

function readParams(config: InternalAxiosRequestConfig, pathParams = {}) {
  const params = {
    ...config.params,
    'Idempotency-Key': config.headers.get('Idempotency-Key'),
    studyIds: config.params?.studyIds?.split(','),
  };
  for (const [name, value] of Object.entries<string>(pathParams)) {
    params[name] = decodeURIComponent(value);
  }
  return Object.fromEntries(
    Object.entries(params).filter(([, value]) => value != null),
  );
}

/** Finds the contract's operation for a request, and reads the request's arguments. */
export function matchRoute(config: InternalAxiosRequestConfig) {
  for (const route of routes) {
    const match = route.pattern.exec(config.url ?? '');
    if (match && route.method === config.method) {
      return {
        route,
        params: readParams(config, match.groups),
        body: config.data ? JSON.parse(config.data) : undefined,
      };
    }
  }
  throw new Error(`The contract has no route ${config.method} ${config.url}`);
}
