import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {IconName} from '../../components';
import {useRequireSignIn} from '../auth/useRequireSignIn';

export interface OrderAction {
  icon: IconName;
  label: string;
  description: string;
  onPress: () => void;
}

/** A guest can save the order to an account, and its owner can share it with a doctor. */
export function useOrderAction(orderId: string, isGuest: boolean): OrderAction {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return isGuest
    ? {
        icon: 'bookmark-outline',
        label: t('results.save.title'),
        description: t('results.save.benefit'),
        onPress: () =>
          requireSignIn(() => navigation.navigate('SaveOrder', {orderId})),
      }
    : {
        icon: 'link-outline',
        label: t('results.order.shareWithDoctor'),
        description: t('results.order.shareWithDoctorHint'),
        onPress: () => navigation.navigate('DoctorLinks', {orderId}),
      };
}
