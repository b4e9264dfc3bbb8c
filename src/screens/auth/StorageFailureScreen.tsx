import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {EmptyState} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {i18n} from '../../i18n';
import {resolveLanguage} from '../../i18n/resolveLanguage';
import {createStyles} from '../../theme';

interface StorageFailureScreenProps {
  onRetry(): void;
  onDiscard(): void;
}

/** Shown instead of the app when the device fails to read its stored data. It has no store. */
export function StorageFailureScreen({
  onRetry,
  onDiscard,
}: StorageFailureScreenProps) {
  const {locale, splash} = useServices();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const t = i18n.getFixedT(resolveLanguage('device', locale.getLanguageTags()));

  useEffect(() => {
    splash.hide();
  }, [splash]);

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, {height: top}]} />
      <EmptyState
        icon="lock-closed-outline"
        badgeIcon="refresh"
        title={t('auth.storageFailure.title')}
        message={t('auth.storageFailure.message')}
        action={{label: t('common.retry'), onPress: onRetry}}
        secondaryAction={{
          label: t('auth.storageFailure.discard'),
          onPress: onDiscard,
        }}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  statusBar: {backgroundColor: colors.header},
}));
