import {useTranslation} from 'react-i18next';

import type {QuickResultsInput} from '../../api/types.generated';
import {
  Button,
  Column,
  Header,
  ListGroup,
  ListRow,
  OfflineBanner,
  RadioList,
  Screen,
  Skeleton,
  SkeletonCards,
  Text,
} from '../../components';
import {openTab} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/types';
import {selectGuestCredentials} from '../../store/guestSlice';
import {useAppSelector} from '../../store/hooks';
import {useDateFormat} from '../../utils/useDateFormat';
import {AttemptNotice} from './AttemptNotice';
import {OrderContent} from './OrderContent';
import {useFolioAttempts} from './useFolioAttempts';
import {useOrder} from './useOrder';
import {useOrderLink} from './useOrderLink';

/** Links the guest's order to the account, with the folio and access code that opened it. */
export function SaveOrderScreen({navigation, route}: ScreenProps<'SaveOrder'>) {
  const {t} = useTranslation();
  const query = useOrder(route.params.orderId);
  const credentials = useAppSelector(selectGuestCredentials);
  const attempts = useFolioAttempts(credentials?.folio ?? '');
  const link = useOrderLink(attempts, query.order?.personName);

  async function saveOrder(orderCredentials: QuickResultsInput) {
    await link.linkOrder(orderCredentials);
    if (navigation.isFocused()) {
      openTab('Results');
    }
  }

  return (
    <Screen
      header={<Header title={t('results.save.title')} />}
      footer={
        query.order &&
        credentials && (
          <Button
            label={t('common.save')}
            disabled={!attempts.canAttempt}
            onPress={() => attempts.runAttempt(() => saveOrder(credentials))}
          />
        )
      }>
      <OrderContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonCards count={2} leading="none" />
          </Skeleton>
        }>
        {order => (
          <>
            <OfflineBanner />
            <Column gap="xs">
              <Text role="heading" variant="heading">
                {t('results.link.person')}
              </Text>
              <Text color="textSecondary">
                {t('results.save.orderName', {name: order.personName})}
              </Text>
            </Column>
            <AttemptNotice attempts={attempts} />
            <PersonChoice link={link} />
            <Text variant="secondary">{t('results.save.birthDateRule')}</Text>
          </>
        )}
      </OrderContent>
    </Screen>
  );
}

function PersonChoice({link}: {link: ReturnType<typeof useOrderLink>}) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  return (
    <ListGroup>
      <RadioList
        label={t('results.link.person')}
        options={link.people.map(({id, fullName, birthDate}) => ({
          value: id,
          label: fullName,
          description: t('results.save.birthDate', {
            date: formatDate(birthDate, 'date'),
          }),
        }))}
        value={link.forPersonId}
        onChange={link.selectPerson}
      />
      {link.canAddDependent && (
        <ListRow
          icon="person-add-outline"
          title={t('results.link.addDependent')}
          onPress={link.addDependent}
        />
      )}
    </ListGroup>
  );
}
