import {useTranslation} from 'react-i18next';

import {selectGuestSession} from '../../store/guestSlice';
import {useAppSelector} from '../../store/hooks';
import {useDateFormat} from '../../utils/useDateFormat';

/** Returns the header line that tells a guest when the access ends, and undefined for an owner. */
export function useGuestSubtitle(orderId: string): string | undefined {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const session = useAppSelector(selectGuestSession);
  return session?.token && session.orderId === orderId
    ? t('results.guest.subtitle', {
        time: formatDate(session.expiresAt, 'time'),
        // Spanish says "la 1:15" but "las 2:15".
        count: new Date(session.expiresAt).getHours(),
      })
    : undefined;
}
