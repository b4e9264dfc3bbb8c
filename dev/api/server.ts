import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {ErrorCode} from '../../src/api/types.generated';
import {FakeFileStore, FILE_STORE_URL} from './fileStore';
import {ProblemError, type ProblemDetails} from './problem';
import {
  matchRoute,
  type FakeRequest,
  type OperationId,
  type RouteHandler,
} from './routing';
import {FakeSessions} from './sessions';

/**
 * `timeout` gets no answer and changes nothing. `lost_response` takes effect, then times out.
 * Both end when the test advances the clock by the request's timeout.
 */
export type Failure = ErrorCode | 'offline' | 'timeout' | 'lost_response';

type Interceptor = (
  runHandler: () => Promise<unknown>,
  config: InternalAxiosRequestConfig,
) => Promise<unknown>;

function waitForTimeout(config: InternalAxiosRequestConfig): Promise<never> {
  const error = new AxiosError('timeout', AxiosError.ETIMEDOUT, config);
  return new Promise((_resolve, reject) =>
    setTimeout(() => reject(error), config.timeout),
  );
}

function createFailure(
  failure: Failure,
  details?: ProblemDetails,
): Interceptor {
  return async (runHandler, config) => {
    switch (failure) {
      case 'offline':
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      case 'timeout':
        return waitForTimeout(config);
      case 'lost_response':
        await runHandler();
        return waitForTimeout(config);
      default:
        throw new ProblemError(failure, details);
    }
  };
}

/** An in-memory API, typed from the contract, that Jest hands to the app as its HTTP adapter. */
export class FakeApiServer {
  readonly files = new FakeFileStore();
  readonly sessions = new FakeSessions();
  private readonly handlers = new Map<OperationId, RouteHandler<any>>();
  private readonly requests: {id: OperationId; request: unknown}[] = [];
  private readonly interceptors: {id: OperationId; intercept: Interceptor}[] =
    [];

  /** Sets the handler of an operation, replacing any earlier one. */
  handle<Id extends OperationId>(id: Id, handler: RouteHandler<Id>): void {
    this.handlers.set(id, handler);
  }

  /** Makes the operation's next request fail. Repeated calls queue up. */
  failNext(id: OperationId, failure: Failure, details?: ProblemDetails): void {
    this.interceptors.push({id, intercept: createFailure(failure, details)});
  }

  /** Holds the operation's next response until the returned function is called. */
  holdNext(id: OperationId): () => void {
    let release!: () => void;
    const released = new Promise<void>(resolve => (release = resolve));
    this.interceptors.push({
      id,
      intercept: runHandler => runHandler().finally(() => released),
    });
    return release;
  }

  /** Returns the operation's requests so far, failed ones included, oldest first. */
  getRequests<Id extends OperationId>(id: Id): FakeRequest<Id>[] {
    return this.requests
      .filter(entry => entry.id === id)
      .map(entry => entry.request as FakeRequest<Id>);
  }

  readonly adapter: AxiosAdapter = async config => {
    const {status, data} = config.url?.startsWith(FILE_STORE_URL)
      ? this.files.serveDownload(config.url)
      : await this.serveOperation(config);
    const response = {status, data, statusText: '', headers: {}, config};
    if (status >= 400) {
      const message = `Request failed with status code ${status}`;
      throw new AxiosError(message, undefined, config, undefined, response);
    }
    return response;
  };

  private async serveOperation(config: InternalAxiosRequestConfig) {
    const {route, params, body} = matchRoute(config);
    const {operationId: id, security} = route;
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const caller = this.sessions.identifyCaller(token);
    const request = {params, body, ...caller};
    this.requests.push({id, request});

    const runHandler = async () => {
      const isAuthorized =
        security.length === 0 ||
        caller.patient ||
        (caller.guestOrderId && security.some(name => name === 'guestToken'));
      if (!isAuthorized) {
        throw new ProblemError('unauthorized');
      }
      const handler = this.handlers.get(id);
      if (!handler) {
        throw new ProblemError('not_found', {detail: `${id} has no handler`});
      }
      // Serializing keeps the app from sharing objects with the server.
      return JSON.stringify(await handler(request as FakeRequest<any>));
    };
    try {
      const data = await this.takeInterceptor(id)(runHandler, config);
      return {status: route.status, data};
    } catch (error) {
      if (error instanceof ProblemError) {
        return {status: error.problem.status, data: error.problem};
      }
      throw error;
    }
  }

  private takeInterceptor(id: OperationId): Interceptor {
    const index = this.interceptors.findIndex(entry => entry.id === id);
    return index === -1
      ? runHandler => runHandler()
      : this.interceptors.splice(index, 1)[0].intercept;
  }
}
