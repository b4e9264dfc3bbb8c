import type {LocationService} from '../../src/services/location';

export class FakeLocationService implements LocationService {}
