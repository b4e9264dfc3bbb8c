import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {HeaderAction} from '../../components';
import {useAppSelector} from '../../store/hooks';
import {selectUnreadCount} from '../../store/notificationsSlice';

export function NotificationBell() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectUnreadCount);
  return (
    <HeaderAction
      icon="notifications-outline"
      label={
        count > 0
          ? t('notifications.bellUnread', {count})
          : t('notifications.bell')
      }
      count={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
