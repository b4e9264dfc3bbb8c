import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/apiError';
import {useLinkOrderMutation} from '../../api/orders';
import {
  Button,
  ChipRow,
  Column,
  Header,
  OfflineBanner,
  Screen,
  showToast,
  Text,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useAddDependent} from '../account/useAddDependent';
import {MAX_DEPENDENT_COUNT, usePeople} from '../account/usePeople';
import {FolioFields} from './FolioFields';
import {useFolioForm} from './useFolioForm';

export function LinkOrderScreen({navigation}: ScreenProps<'LinkOrder'>) {
  const {t} = useTranslation();
  const {people} = usePeople();
  const [selectedPersonId, setSelectedPersonId] = useState<string>();
  const forPersonId = selectedPersonId ?? people.at(0)?.id ?? '';
  const [linkOrder] = useLinkOrderMutation();

  const form = useFolioForm(async input => {
    const order = await linkOrder({
      orderLinkInput: {...input, forPersonId},
    }).unwrap();
    showToast(t('results.link.added'));
    if (navigation.isFocused()) {
      navigation.replace('OrderDetail', {orderId: order.id});
    }
  });

  function selectPerson(personId: string) {
    setSelectedPersonId(personId);
    form.clearError();
  }

  const addDependent = useAddDependent(selectPerson);
  const errorCode = getErrorCode(form.error);
  const isWrongPerson = errorCode === 'birth_date_mismatch';
  const canAddDependent = people.length <= MAX_DEPENDENT_COUNT;

  return (
    <Screen
      header={<Header title={t('results.link.title')} />}
      footer={
        <Button
          label={t('results.link.submit')}
          disabled={!form.canSubmit}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <OfflineBanner />
      <FolioFields
        form={form}
        receiptMessage={t('results.link.receiptMessage')}>
        {people.length > 1 && (
          <Column gap="xs">
            <Text variant="bodyStrong">{t('results.link.person')}</Text>
            <ChipRow
              label={t('results.link.person')}
              options={people.map(({id, firstName}) => ({
                value: id,
                label: firstName,
              }))}
              value={forPersonId}
              onChange={selectPerson}
            />
          </Column>
        )}
      </FolioFields>
      {isWrongPerson && canAddDependent && (
        <Button
          variant="text"
          icon="person-add-outline"
          label={t('results.link.addDependent')}
          onPress={addDependent}
        />
      )}
      {(isWrongPerson || errorCode === 'order_already_linked') && (
        <Button
          variant="text"
          label={t('results.link.viewOnly')}
          onPress={() => navigation.navigate('QuickResults')}
        />
      )}
    </Screen>
  );
}
