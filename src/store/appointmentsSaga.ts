import type {StoreContext} from './context';
import type {Saga} from './sagaEffects';

export function* appointmentsSaga(_context: StoreContext): Saga {}
