import type {StoreContext} from './context';
import type {Saga} from './sagaEffects';

export function* notificationsSaga(_context: StoreContext): Saga {}
