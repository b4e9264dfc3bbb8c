import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {ordersApi, useCreateGuestSessionMutation} from '../../api/orders';
import {Button, Header, OfflineBanner, Screen} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {guestSessionEnded} from '../../store/guestSlice';
import {useAppDispatch} from '../../store/hooks';
import {FolioFields} from './FolioFields';
import {isStudyReady} from './studyStatus';
import {useFolioForm} from './useFolioForm';

/** The guest's screens sit above this one, so the session ends when it returns or closes. */
function useGuestSessionScope() {
  const dispatch = useAppDispatch();
  const endSession = useCallback(() => {
    dispatch(guestSessionEnded());
  }, [dispatch]);
  useFocusEffect(endSession);
  useEffect(() => endSession, [endSession]);
  return endSession;
}

export function QuickResultsScreen({navigation}: ScreenProps<'QuickResults'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const endGuestSession = useGuestSessionScope();
  const [createGuestSession] = useCreateGuestSessionMutation();

  const form = useFolioForm(async quickResultsInput => {
    const {orderId} = await createGuestSession({quickResultsInput}).unwrap();
    const {data: order} = await dispatch(
      ordersApi.endpoints.getOrder.initiate(
        {orderId},
        {forceRefetch: true, subscribe: false},
      ),
    );
    if (!navigation.isFocused()) {
      endGuestSession();
      return;
    }
    // The phone may be borrowed, so the next person must not find the code.
    form.reset();
    const hasResult = order?.studies.some(isStudyReady);
    navigation.navigate(hasResult ? 'ResultDetail' : 'OrderDetail', {orderId});
  });

  return (
    <Screen
      header={<Header title={t('results.quick.title')} />}
      footer={
        <Button
          label={t('results.quick.submit')}
          disabled={!form.canSubmit}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <OfflineBanner />
      <FolioFields
        form={form}
        receiptMessage={t('results.quick.receiptMessage')}
      />
    </Screen>
  );
}
