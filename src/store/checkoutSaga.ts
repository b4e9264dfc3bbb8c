import type {StoreContext} from './context';
import type {Saga} from './sagaEffects';

export function* checkoutSaga(_context: StoreContext): Saga {}
