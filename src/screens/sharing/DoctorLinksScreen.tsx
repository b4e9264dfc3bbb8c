import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useListDoctorLinksQuery} from '../../api/sharing';
import {
  Button,
  Card,
  EmptyState,
  Header,
  OfflineBanner,
  Screen,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useIsOnline} from '../../store/hooks';
import {OrderContent} from '../results/OrderContent';
import {isStudyReady} from '../results/studyStatus';
import {useOrder} from '../results/useOrder';
import {DoctorLinkList} from './DoctorLinkList';
import {NewLinkCard, type ValidDays} from './NewLinkCard';
import {useLinkSharing} from './useLinkSharing';

export function DoctorLinksScreen({
  navigation,
  route,
}: ScreenProps<'DoctorLinks'>) {
  const {t} = useTranslation();
  const {orderId} = route.params;
  const isOnline = useIsOnline();
  const orderQuery = useOrder(orderId);
  const {hasAccess} = orderQuery;
  const linksQuery = useListDoctorLinksQuery(
    {orderId},
    {skip: !hasAccess, refetchOnMountOrArgChange: true},
  );
  const {createdLinks, createAndShareLink, shareLink} = useLinkSharing(orderId);
  const [validDays, setValidDays] = useState<ValidDays>(7);
  const hasReadyStudy = orderQuery.order?.studies.some(isStudyReady);
  const isEmpty = !hasReadyStudy && linksQuery.currentData?.length === 0;

  return (
    <Screen
      header={<Header title={t('sharing.links.title')} />}
      onRefresh={hasAccess ? linksQuery.refetch : undefined}
      footer={
        hasReadyStudy && (
          <Button
            icon="link-outline"
            label={t('sharing.links.create')}
            disabled={!isOnline}
            onPress={() => createAndShareLink({validDays})}
          />
        )
      }>
      <OrderContent query={orderQuery} skeleton={<NewLinkSkeleton />}>
        {order =>
          isEmpty ? (
            <EmptyState
              icon="link-outline"
              badgeIcon="time"
              title={t('sharing.links.notReadyTitle')}
              message={t('sharing.links.notReady')}
              action={{label: t('common.back'), onPress: navigation.goBack}}
            />
          ) : (
            <>
              <OfflineBanner />
              <NewLinkCard
                order={order}
                validDays={validDays}
                onChange={setValidDays}
              />
              <DoctorLinkList
                query={{...linksQuery, data: linksQuery.currentData}}
                createdLinks={createdLinks}
                onShare={shareLink}
              />
            </>
          )
        }
      </OrderContent>
    </Screen>
  );
}

function NewLinkSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="70%" height={18} />
        <SkeletonBlock />
        <SkeletonBlock width="50%" />
        <SkeletonBlock height={40} />
      </Card>
    </Skeleton>
  );
}
