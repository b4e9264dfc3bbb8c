import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {Order} from '../../api/types.generated';
import {
  Avatar,
  Card,
  Column,
  Header,
  IconTile,
  ListGroup,
  ListRow,
  OfflineBanner,
  Row,
  Screen,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {radii, sizes, useIsLargeText} from '../../theme';
import {formatFolio, joinDetails} from '../../utils/text';
import {useDateFormat} from '../../utils/useDateFormat';
import {BuyAgainButton} from '../checkout/BuyAgainButton';
import {OrderInvoiceLinks} from '../invoices/OrderInvoiceLinks';
import {OrderContent} from './OrderContent';
import {StudyCard} from './StudyCard';
import {isStudyReady} from './studyStatus';
import {useGuestSubtitle} from './useGuestSubtitle';
import {useOrder} from './useOrder';

export function OrderDetailScreen({route}: ScreenProps<'OrderDetail'>) {
  const {t} = useTranslation();
  const {orderId} = route.params;
  const query = useOrder(orderId);
  const subtitle = useGuestSubtitle(orderId);
  const title = query.order
    ? t('results.order.titleWithFolio', {folio: formatFolio(query.order.folio)})
    : t('results.order.title');

  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} />}
      onRefresh={query.hasAccess ? query.refetch : undefined}>
      <OrderContent query={query} skeleton={<OrderSkeleton />}>
        {order => (
          <>
            <OfflineBanner />
            <OrderStudies order={order} />
            {!query.isGuest && <OwnerActions order={order} />}
          </>
        )}
      </OrderContent>
    </Screen>
  );
}

function OrderStudies({order}: {order: Order}) {
  const {formatDate} = useDateFormat();
  const isLargeText = useIsLargeText();
  const firstUnreadyStudy = order.studies.find(study => !isStudyReady(study));
  return (
    <>
      <Row>
        {!isLargeText && <Avatar name={order.personName} />}
        <Column fill>
          <Text variant="bodyStrong">{order.personName}</Text>
          <Text variant="secondary">
            {joinDetails(
              formatDate(order.date, 'longDate', order.timeZone),
              order.branchName,
            )}
          </Text>
        </Column>
      </Row>
      {order.studies.map(study => (
        <StudyCard
          key={study.studyId}
          order={order}
          study={study}
          isExpandedByDefault={
            study === firstUnreadyStudy || order.studies.length === 1
          }
        />
      ))}
    </>
  );
}

function OwnerActions({order}: {order: Order}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {order.studies.some(isStudyReady) && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="link-outline" />}
            title={t('results.order.shareWithDoctor')}
            subtitle={t('results.order.shareWithDoctorHint')}
            onPress={() =>
              navigation.navigate('DoctorLinks', {orderId: order.id})
            }
          />
        </ListGroup>
      )}
      <OrderInvoiceLinks orderId={order.id} />
      <BuyAgainButton
        studyIds={order.studies.map(study => study.studyId)}
        forPersonId={order.forPersonId}
      />
    </>
  );
}

function OrderSkeleton() {
  return (
    <Skeleton>
      <Row>
        <SkeletonBlock width={40} height={40} radius={radii.full} />
        <Column fill gap="sm">
          <SkeletonBlock width="55%" height={16} />
          <SkeletonBlock width="75%" />
        </Column>
      </Row>
      {[0, 1].map(index => (
        <Card key={index}>
          <SkeletonBlock width="65%" height={20} />
          <SkeletonBlock width="40%" />
          <SkeletonBlock height={sizes.control} radius={radii.control} />
        </Card>
      ))}
    </Skeleton>
  );
}
