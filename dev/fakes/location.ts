import type {
  LocationPermission,
  LocationService,
  PositionResult,
} from '../../src/services/location';
import {createObservable} from './observable';

export class FakeLocationService implements LocationService {
  readonly permission = createObservable<LocationPermission>('requestable');
  /** The permission that results from the system prompt. */
  readonly promptResult = createObservable<LocationPermission>('granted');
  /** The default is in Colonia Nápoles, Mexico City. */
  readonly positionResult = createObservable<PositionResult>({
    status: 'located',
    position: {lat: 19.3935, lng: -99.1765},
  });

  async checkPermission() {
    return this.permission.getValue();
  }

  async requestPermission() {
    if (this.permission.getValue() === 'requestable') {
      this.permission.setValue(this.promptResult.getValue());
    }
    return this.permission.getValue();
  }

  async getPosition() {
    return this.positionResult.getValue();
  }
}
