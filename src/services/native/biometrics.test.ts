import * as Keychain from 'react-native-keychain';
import {biometricService} from './biometrics';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual(
    '../../../node_modules/react-native-keychain/src/enums',
  ),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const PROMPT = {title: 'Desbloquea Aclara', cancelLabel: 'Cancelar'};

beforeEach(() => jest.resetAllMocks());

it.each([
  [Keychain.BIOMETRY_TYPE.FACE_ID, true],
  [null, false],
])('reports the biometry type %p as available: %p', async (type, expected) => {
  keychain.getSupportedBiometryType.mockResolvedValue(type);

  expect(await biometricService.isAvailable()).toBe(expected);
});

it('succeeds by reading an item that requires biometrics or the passcode', async () => {
  keychain.getGenericPassword.mockResolvedValue({} as Keychain.UserCredentials);

  expect(await biometricService.authenticate(PROMPT)).toBe(true);
  expect(keychain.setGenericPassword.mock.calls[0][2]).toMatchObject({
    accessControl: 'BiometryAnyOrDevicePasscode',
  });
  expect(keychain.getGenericPassword.mock.calls[0][0]).toMatchObject({
    authenticationPrompt: {title: 'Desbloquea Aclara', cancel: 'Cancelar'},
  });
});

it('fails when the prompt is cancelled', async () => {
  keychain.getGenericPassword.mockRejectedValue({code: 'E_AUTH_CANCELED'});

  expect(await biometricService.authenticate(PROMPT)).toBe(false);
});

it('fails when the item is missing, since no prompt was shown', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await biometricService.authenticate(PROMPT)).toBe(false);
});
