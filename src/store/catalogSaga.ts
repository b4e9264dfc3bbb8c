import type {StoreContext} from './context';
import type {Saga} from './sagaEffects';

export function* catalogSaga(_context: StoreContext): Saga {}
