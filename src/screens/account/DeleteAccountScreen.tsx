import {useTranslation} from 'react-i18next';

import {
  useDeleteAccountMutation,
  useGetDeletionSummaryQuery,
} from '../../api/account';
import {getErrorMessage} from '../../api/errorMessage';
import type {DeletionSummary} from '../../api/types.generated';
import {
  Button,
  Header,
  ListGroup,
  ListRow,
  Notice,
  OfflineBanner,
  QueryContent,
  Screen,
  SectionTitle,
  showToast,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  Text,
  useConfirm,
} from '../../components';
import {useAppSelector, useIsOnline} from '../../store/hooks';
import {selectPatient} from '../../store/sessionSlice';
import {radii} from '../../theme';
import {formatEmail} from '../auth/email';
import {SignedOutScreen} from './SignedOutScreen';

export function DeleteAccountScreen() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const patient = useAppSelector(selectPatient);
  const query = useGetDeletionSummaryQuery(undefined, {skip: !patient});
  const [deleteAccount] = useDeleteAccountMutation();

  async function confirmDeletion(email: string) {
    const isConfirmed = await confirm({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage', {
        email: formatEmail(email),
      }),
      confirmLabel: t('account.deletion.confirm'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await deleteAccount()
      .unwrap()
      .catch(error => showToast(getErrorMessage(error), 'error'));
  }

  if (!patient) {
    return <SignedOutScreen title={t('account.deletion.title')} />;
  }
  return (
    <Screen
      header={<Header title={t('account.deletion.title')} />}
      footer={
        query.data && (
          <Button
            variant="destructive"
            label={t('account.deletion.submit')}
            disabled={!isOnline}
            onPress={() => confirmDeletion(patient.email)}
          />
        )
      }>
      <QueryContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={84} radius={radii.card} />
            <SkeletonRows count={3} />
          </Skeleton>
        }>
        {summary => (
          <>
            <OfflineBanner />
            <Notice
              tone="warning"
              title={t('account.deletion.warningTitle')}
              message={t('account.deletion.warningMessage')}
            />
            <SectionTitle title={t('account.deletion.lossesTitle')} />
            <LossList summary={summary} />
            <SectionTitle title={t('account.deletion.retainedTitle')} />
            <Text color="textSecondary">{t('account.deletion.retained')}</Text>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function LossList({summary}: {summary: DeletionSummary}) {
  const {t} = useTranslation();
  const {unusedUnitCount, futureAppointmentCount, orderCount, dependentCount} =
    summary;
  return (
    <ListGroup hasIcons>
      {unusedUnitCount > 0 && (
        <ListRow
          icon="bag-check-outline"
          title={t('account.deletion.unusedUnits', {count: unusedUnitCount})}
          subtitle={t('account.deletion.unusedUnitsDetail', {
            count: unusedUnitCount,
          })}
        />
      )}
      {futureAppointmentCount > 0 && (
        <ListRow
          icon="calendar-outline"
          title={t('account.deletion.appointments', {
            count: futureAppointmentCount,
          })}
          subtitle={t('account.deletion.appointmentsDetail')}
        />
      )}
      {orderCount > 0 && (
        <ListRow
          icon="document-text-outline"
          title={t('account.deletion.orders', {count: orderCount})}
          subtitle={t('account.deletion.ordersDetail')}
        />
      )}
      {dependentCount > 0 && (
        <ListRow
          icon="people-outline"
          title={t('account.deletion.dependents', {count: dependentCount})}
        />
      )}
      <ListRow icon="person-outline" title={t('account.deletion.profile')} />
    </ListGroup>
  );
}
