import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/apiError';
import type {Order} from '../../api/types.generated';
import {EmptyState, QueryContent, SignedOutState} from '../../components';
import type {useOrder} from './useOrder';

interface OrderContentProps {
  query: ReturnType<typeof useOrder>;
  skeleton: ReactNode;
  children: (order: Order) => ReactNode;
}

/** Renders an order, or the reason why it cannot be shown. */
export function OrderContent({query, skeleton, children}: OrderContentProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (!query.hasAccess) {
    return query.isGuest ? (
      <EmptyState
        icon="time-outline"
        badgeIcon="lock-closed"
        title={t('results.guest.expiredTitle')}
        message={t('results.guest.expiredMessage')}
        action={{
          label: t('results.guest.expiredAction'),
          onPress: () =>
            navigation.dispatch(StackActions.popTo('QuickResults')),
        }}
      />
    ) : (
      <SignedOutResults />
    );
  }
  if (getErrorCode(query.error) === 'not_found') {
    return (
      <EmptyState
        icon="document-outline"
        badgeIcon="search"
        title={t('results.order.missingTitle')}
        message={t('results.order.missingMessage')}
        action={{
          label: t('results.viewWithFolio'),
          onPress: () =>
            navigation.dispatch(StackActions.replace('QuickResults')),
        }}
      />
    );
  }
  return (
    <QueryContent query={{...query, data: query.order}} skeleton={skeleton}>
      {children}
    </QueryContent>
  );
}

export function SignedOutResults() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SignedOutState
      icon="document-text-outline"
      title={t('results.signedOut.title')}
      message={t('results.signedOut.message')}
      secondaryAction={{
        label: t('results.viewWithFolio'),
        onPress: () => navigation.navigate('QuickResults'),
      }}
    />
  );
}
