import * as Keychain from 'react-native-keychain';
import type {BiometricService} from '../device';

const PROTECTED_ITEM = {
  service: 'mx.aclara.biometric-check',
  accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
};

/** The keychain has no plain prompt, so a check is the read of an item that requires one. */
export const biometricService: BiometricService = {
  async isAvailable() {
    return (await Keychain.getSupportedBiometryType()) !== null;
  },

  async authenticate({title, cancelLabel}) {
    try {
      // A new item each time stays valid when the enrolled fingerprints change.
      await Keychain.resetGenericPassword({service: PROTECTED_ITEM.service});
      await Keychain.setGenericPassword('check', 'check', {
        ...PROTECTED_ITEM,
        accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        // On Android, AES would prompt for this write as well as for the read.
        storage: Keychain.STORAGE_TYPE.RSA,
      });
      const item = await Keychain.getGenericPassword({
        ...PROTECTED_ITEM,
        authenticationPrompt: {title, cancel: cancelLabel},
      });
      return item !== false;
    } catch {
      return false;
    }
  },
};
