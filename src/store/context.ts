import type {ApiClient} from '../api/apiClient';
import type {Services} from '../services';

/** The argument of every root saga, and the third argument of every thunk. */
export interface StoreContext {
  apiClient: ApiClient;
  services: Services;
}
