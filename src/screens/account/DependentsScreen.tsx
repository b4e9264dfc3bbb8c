import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useListDependentsQuery} from '../../api/account';
import type {Dependent} from '../../api/types.generated';
import {
  Avatar,
  Button,
  EmptyState,
  Header,
  ListGroup,
  ListRow,
  Notice,
  OfflineBanner,
  QueryContent,
  Screen,
  SignedOutState,
  Skeleton,
  SkeletonCards,
  Text,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectHasProfile} from '../../store/sessionSlice';
import {toCalendarDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {getAge} from './birthDate';
import {MAX_DEPENDENT_COUNT} from './usePeople';

export function DependentsScreen({navigation}: ScreenProps<'Dependents'>) {
  const {t} = useTranslation();
  const hasProfile = useAppSelector(selectHasProfile);
  const query = useListDependentsQuery(undefined, {skip: !hasProfile});
  const header = <Header title={t('account.dependents.title')} />;

  if (!hasProfile) {
    return (
      <Screen header={header}>
        <SignedOutState
          icon="people-outline"
          title={t('account.dependents.signedOutTitle')}
          message={t('account.dependents.signedOutMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      onRefresh={query.refetch}
      footer={
        query.data &&
        query.data.length < MAX_DEPENDENT_COUNT && (
          <Button
            icon="add"
            label={t('account.dependents.add')}
            onPress={() => navigation.navigate('DependentForm')}
          />
        )
      }>
      <QueryContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonCards count={3} leading="avatar" />
          </Skeleton>
        }>
        {dependents => (
          <>
            <OfflineBanner lastUpdatedAt={query.fulfilledTimeStamp} />
            <DependentList dependents={dependents} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function DependentList({dependents}: {dependents: Dependent[]}) {
  const {t} = useTranslation();
  const limit = MAX_DEPENDENT_COUNT;
  if (dependents.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        badgeIcon="heart"
        title={t('account.dependents.emptyTitle')}
        message={t('account.dependents.emptyMessage', {limit})}
      />
    );
  }
  return (
    <>
      {dependents.map(dependent => (
        <DependentCard key={dependent.id} dependent={dependent} />
      ))}
      {dependents.length < limit ? (
        <Text variant="secondary">{t('account.dependents.footnote')}</Text>
      ) : (
        <Notice message={t('account.dependents.limitReached', {limit})} />
      )}
    </>
  );
}

function DependentCard({dependent}: {dependent: Dependent}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, fullName, birthDate, relation, sex} = dependent;
  const age = getAge(birthDate, toCalendarDate(Date.now()));
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={fullName} />}
        title={fullName}
        subtitle={joinDetails(
          t(`account.dependents.relations.${relation}.${sex}`),
          age < 1
            ? t('account.dependents.infantAge')
            : t('account.dependents.age', {count: age}),
        )}
        onPress={() => navigation.navigate('DependentForm', {dependentId: id})}
      />
    </ListGroup>
  );
}
