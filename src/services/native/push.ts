import type {PushService} from '../push';

export function createPushService(_apiUrl: string): PushService {
  return {};
}
