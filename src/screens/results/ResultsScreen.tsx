import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useOrderPagesInfiniteQuery} from '../../api/orders';
import {flattenPages} from '../../api/paging';
import {
  ChipRow,
  EmptyState,
  HeaderAction,
  LargeHeader,
  OfflineBanner,
  QueryContent,
  Screen,
  ScreenContent,
  Skeleton,
  SkeletonCards,
  useBrowseStudiesAction,
} from '../../components';
import {useAppSelector} from '../../store/hooks';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {spacing, useIsLargeText} from '../../theme';
import {usePeople} from '../account/usePeople';
import {NotificationBell} from '../notifications/NotificationBell';
import {SignedOutResults} from './OrderContent';
import {OrderList} from './OrderList';

export function ResultsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <Screen
      scroll={false}
      header={
        <LargeHeader
          // With large text, only the tab's shorter name fits on one line beside both actions.
          title={t(isLargeText ? 'common.tabs.Results' : 'results.title')}
          actions={
            <>
              {isSignedIn && (
                <HeaderAction
                  icon="add"
                  label={t('results.link.title')}
                  onPress={() => navigation.navigate('LinkOrder')}
                />
              )}
              <NotificationBell />
            </>
          }
        />
      }>
      {isSignedIn ? <AccountOrders /> : <SignedOutResults />}
    </Screen>
  );
}

function AccountOrders() {
  const {t} = useTranslation();
  const {people} = usePeople();
  const [selectedPersonId, setSelectedPersonId] = useState<string>();
  // The filter falls back to everyone when its dependent is deleted.
  const person = people.find(({id}) => id === selectedPersonId);
  const query = useOrderPagesInfiniteQuery({personId: person?.id});
  const {currentData} = query;
  const orders = useMemo(() => flattenPages(currentData), [currentData]);
  const isAccountEmpty =
    !person && currentData !== undefined && orders.length === 0;

  return (
    <>
      {people.length > 1 && !isAccountEmpty && (
        <View style={styles.filter}>
          <ChipRow
            label={t('results.personFilter')}
            options={[
              {value: undefined, label: t('common.all')},
              ...people.map(({id, firstName}) => ({
                value: id,
                label: firstName,
              })),
            ]}
            value={person?.id}
            onChange={setSelectedPersonId}
          />
        </View>
      )}
      <QueryContent
        query={{...query, data: currentData}}
        skeleton={
          <Skeleton>
            <SkeletonCards count={5} leading="avatar" />
          </Skeleton>
        }>
        {() =>
          orders.length === 0 ? (
            <ScreenContent>
              <OfflineBanner />
              <NoOrders
                personName={person?.isSelf ? undefined : person?.firstName}
              />
            </ScreenContent>
          ) : (
            <OrderList
              key={person?.id}
              orders={orders}
              fetchedAt={query.fulfilledTimeStamp}
              paging={query}
              isRefreshError={query.isError && !query.isFetchNextPageError}
              onRefresh={query.refetch}
            />
          )
        }
      </QueryContent>
    </>
  );
}

function NoOrders({personName}: {personName?: string}) {
  const {t} = useTranslation();
  const browseStudiesAction = useBrowseStudiesAction();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="document-text-outline"
      title={
        personName
          ? t('results.empty.personTitle', {name: personName})
          : t('results.empty.title')
      }
      message={t(
        personName ? 'results.empty.personMessage' : 'results.empty.message',
      )}
      action={browseStudiesAction}
      secondaryAction={{
        label: t('results.addWithFolio'),
        onPress: () => navigation.navigate('LinkOrder'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  filter: {paddingTop: spacing.md, paddingHorizontal: spacing.lg},
});
