import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {EmptyState, type EmptyStateProps} from './EmptyState';

/** Invites a visitor to sign in, which returns to the current screen. */
export function SignedOutState(props: Omit<EmptyStateProps, 'action'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      badgeIcon="person"
      {...props}
      action={{
        label: t('common.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
