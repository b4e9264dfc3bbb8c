import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/apiError';
import type {QuickResultsInput} from '../../api/types.generated';
import {Button, ChipRow, Column, Text} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {FolioFormScreen} from './FolioFormScreen';
import {useFolioForm} from './useFolioForm';
import {useOpenAsGuest} from './useOpenAsGuest';
import {useOrderLink} from './useOrderLink';

export function LinkOrderScreen({navigation}: ScreenProps<'LinkOrder'>) {
  const {t} = useTranslation();
  const form = useFolioForm();
  const link = useOrderLink(form.attempts);
  const openAsGuest = useOpenAsGuest(form);
  const errorCode = getErrorCode(form.attempts.error);
  const isWrongPerson = errorCode === 'birth_date_mismatch';

  async function linkAndOpenOrder(credentials: QuickResultsInput) {
    const order = await link.linkOrder(credentials);
    if (navigation.isFocused()) {
      navigation.replace('OrderDetail', {orderId: order.id});
    }
  }

  return (
    <FolioFormScreen
      form={form}
      title={t('results.link.title')}
      receiptMessage={t('results.link.receiptMessage')}
      submitLabel={t('results.link.submit')}
      onSubmit={linkAndOpenOrder}
      extraFields={
        link.people.length > 1 && (
          <Column gap="xs">
            <Text variant="bodyStrong">{t('results.link.person')}</Text>
            <ChipRow
              label={t('results.link.person')}
              options={link.people.map(({id, firstName}) => ({
                value: id,
                label: firstName,
              }))}
              value={link.forPersonId}
              onChange={link.selectPerson}
            />
          </Column>
        )
      }
      refusalActions={
        <>
          {isWrongPerson && link.canAddDependent && (
            <Button
              variant="secondary"
              icon="person-add-outline"
              label={t('results.link.addDependent')}
              onPress={link.addDependent}
            />
          )}
          {(isWrongPerson || errorCode === 'order_already_linked') && (
            <Button
              variant="text"
              label={t('results.link.viewOnly')}
              disabled={!form.attempts.canAttempt}
              onPress={() => form.submitForm(openAsGuest)}
            />
          )}
        </>
      }
    />
  );
}
