export interface Coordinates {
  lat: number;
  lng: number;
}

/** After `blocked`, only the system settings can grant the permission. */
export type LocationPermission = 'granted' | 'requestable' | 'blocked';

export type PositionResult =
  | {status: 'located'; position: Coordinates}
  | {status: 'timeout' | 'unavailable'};

export interface LocationService {
  checkPermission(): Promise<LocationPermission>;
  /** Shows the system prompt when the system still allows it. */
  requestPermission(): Promise<LocationPermission>;
  /** Call it only with the permission granted. It never rejects. */
  getPosition(): Promise<PositionResult>;
}
