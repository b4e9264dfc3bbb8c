import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useSignOutAllDevicesMutation} from '../../api/account';
import {getErrorMessage} from '../../api/errorMessage';
import {
  Header,
  Icon,
  ListGroup,
  ListRow,
  OfflineBanner,
  Screen,
  SectionTitle,
  showToast,
  SwitchRow,
  useConfirm,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector, useIsOnline} from '../../store/hooks';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {useTheme} from '../../theme';
import {useBiometricLock} from '../auth/useBiometricLock';

export function PrivacyScreen({navigation}: ScreenProps<'Privacy'>) {
  const {t} = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <Screen header={<Header title={t('account.privacy.title')} />}>
      <OfflineBanner />
      <SectionTitle title={t('account.privacy.deviceSection')} />
      <ListGroup hasIcons>
        {isSignedIn && <BiometricLockRow />}
        <ListRow
          icon="eye-off-outline"
          title={t('account.privacy.appSwitcher')}
          subtitle={t('account.privacy.appSwitcherDetail')}
          trailing={<Icon name="checkmark" />}
        />
      </ListGroup>
      <SectionTitle title={t('account.privacy.dataSection')} />
      <ListGroup hasIcons>
        <ListRow
          icon="eye-outline"
          title={t('account.privacy.accessLog')}
          onPress={() => navigation.navigate('AccessLog')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('account.privacyNotice.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </ListGroup>
      {isSignedIn && (
        <ListGroup>
          <SignOutAllDevicesRow />
        </ListGroup>
      )}
    </Screen>
  );
}

function BiometricLockRow() {
  const {t} = useTranslation();
  const {isAvailable, isEnabled, setEnabled} = useBiometricLock();
  return (
    <SwitchRow
      icon="finger-print-outline"
      title={t('account.privacy.biometricLock')}
      subtitle={
        isAvailable
          ? t('account.privacy.biometricLockDetail')
          : t('account.privacy.biometricLockUnavailable')
      }
      disabled={!isAvailable}
      value={isEnabled}
      onChange={setEnabled}
    />
  );
}

function SignOutAllDevicesRow() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const [signOutAllDevices, {isLoading}] = useSignOutAllDevicesMutation();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('account.privacy.signOutAllTitle'),
      message: t('account.privacy.signOutAllMessage'),
      confirmLabel: t('account.privacy.signOutAllConfirm'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await signOutAllDevices()
      .unwrap()
      .catch(error => showToast(getErrorMessage(error), 'error'));
  }

  return (
    <ListRow
      destructive
      icon="log-out-outline"
      title={t('account.privacy.signOutAll')}
      subtitle={t('account.privacy.signOutAllDetail')}
      trailing={
        isLoading && (
          <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            color={colors.primary}
          />
        )
      }
      disabled={!isOnline || isLoading}
      onPress={confirmSignOut}
    />
  );
}
