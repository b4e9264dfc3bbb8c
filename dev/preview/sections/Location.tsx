import type {
  LocationPermission,
  PositionResult,
} from '../../../src/services/location';
import type {PreviewProps} from '../SystemOverlays';
import {useObservable} from '../useObservable';

const PERMISSIONS: Record<LocationPermission, string> = {
  requestable: 'Not asked',
  granted: 'Granted',
  blocked: 'Denied',
};

const POSITIONS: Record<string, PositionResult> = {
  'Mexico City': {status: 'located', position: {lat: 19.3935, lng: -99.1765}},
  Monterrey: {status: 'located', position: {lat: 25.6693, lng: -100.3099}},
  Oaxaca: {status: 'located', position: {lat: 17.0607, lng: -96.7253}},
  Timeout: {status: 'timeout'},
  Unavailable: {status: 'unavailable'},
};

export default function Location({services}: PreviewProps) {
  const {appState, location} = services;
  const permission = useObservable(location.permission);

  // A phone's settings change while the app is in the background.
  function changeSetting(applyChange: () => void) {
    appState.visibility.setValue('background');
    applyChange();
    appState.visibility.setValue('foreground');
  }

  return (
    <section>
      <h2>Location</h2>
      <label>
        Permission
        <select
          value={permission}
          onChange={({target}) =>
            changeSetting(() =>
              location.permission.setValue(target.value as LocationPermission),
            )
          }>
          {Object.entries(PERMISSIONS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        Position
        <select
          onChange={({target}) =>
            changeSetting(() =>
              location.positionResult.setValue(POSITIONS[target.value]),
            )
          }>
          {Object.keys(POSITIONS).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </section>
  );
}
