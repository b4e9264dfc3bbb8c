import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

/** Returns the props of a button that starts a booking. */
export function useBookAction() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('appointments.book'),
    onPress: () => navigation.navigate('BookAppointment'),
  };
}
