import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {useAccessLogPagesInfiniteQuery} from '../../api/sharing';
import type {AccessLogEntry} from '../../api/types.generated';
import {
  Card,
  Column,
  EmptyState,
  Header,
  Icon,
  IconTile,
  Notice,
  PagedList,
  Row,
  Screen,
  SignedOutState,
  Text,
} from '../../components';
import {openTab} from '../../navigation/navigationRef';
import {useAppSelector} from '../../store/hooks';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {useIsLargeText} from '../../theme';
import {
  capitalize,
  formatFolio,
  getFirstName,
  joinDetails,
  NO_BREAK_SPACE,
} from '../../utils/text';
import {useDateFormat} from '../../utils/useDateFormat';

const VIEWER_ICONS = {
  owner: 'person-outline',
  guest: 'receipt-outline',
  doctor_link: 'link-outline',
} as const;

export function AccessLogScreen() {
  const {t} = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <Screen
      scroll={false}
      header={<Header title={t('sharing.accessLog.title')} />}>
      {isSignedIn ? (
        <AccessLog />
      ) : (
        <SignedOutState
          icon="eye-outline"
          title={t('sharing.accessLog.signedOutTitle')}
          message={t('sharing.accessLog.signedOutMessage')}
        />
      )}
    </Screen>
  );
}

function AccessLog() {
  const {t} = useTranslation();
  const query = useAccessLogPagesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <PagedList
      query={query}
      renderItem={entry => <EntryCard entry={entry} />}
      header={
        <Notice
          icon="shield-checkmark-outline"
          message={t('sharing.accessLog.advice')}
        />
      }
      emptyState={
        <EmptyState
          icon="eye-outline"
          badgeIcon="shield-checkmark"
          title={t('sharing.accessLog.emptyTitle')}
          message={t('sharing.accessLog.emptyMessage')}
          action={{
            label: t('sharing.accessLog.openResults'),
            onPress: () => openTab('Results'),
          }}
        />
      }
    />
  );
}

const EntryCard = memo(function EntryCardContent({
  entry,
}: {
  entry: AccessLogEntry;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate, formatRelativeDay} = useDateFormat();
  const isLargeText = useIsLargeText();
  const {orderId, folio, personName, viewer, openedAt} = entry;
  const day = capitalize(formatRelativeDay(openedAt, 'date'));
  return (
    <Card
      onPress={() =>
        navigation.navigate(
          viewer === 'doctor_link' ? 'DoctorLinks' : 'OrderDetail',
          {orderId},
        )
      }>
      <Row>
        {!isLargeText && (
          <IconTile
            icon={VIEWER_ICONS[viewer]}
            tone={viewer === 'owner' ? 'neutral' : 'primary'}
          />
        )}
        <Column fill>
          <Text variant="bodyStrong">
            {t(`sharing.accessLog.viewers.${viewer}`)}
          </Text>
          <Text variant="secondary">
            {`${day}, ${formatDate(openedAt, 'time')}`}
          </Text>
          <Text variant="secondary">
            {joinDetails(
              getFirstName(personName),
              formatFolio(folio, NO_BREAK_SPACE),
            )}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Card>
  );
});
