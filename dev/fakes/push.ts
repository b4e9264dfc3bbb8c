import type {PushService} from '../../src/services/push';
import type {FakeNetworkService} from './device';

export interface FakePushOptions {
  apiUrl: string;
  /** False under Jest, where the API is in memory and has no socket. */
  hasRealServer: boolean;
  network: FakeNetworkService;
}

export function createFakePushService(_options: FakePushOptions): PushService {
  return {};
}
