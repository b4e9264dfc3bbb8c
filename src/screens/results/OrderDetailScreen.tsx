import {useTranslation} from 'react-i18next';

import type {Order} from '../../api/types.generated';
import {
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
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {radii, sizes} from '../../theme';
import {formatFolio, NO_BREAK_SPACE} from '../../utils/text';
import {BuyAgainButton} from '../checkout/BuyAgainButton';
import {OrderInvoiceLinks} from '../invoices/OrderInvoiceLinks';
import {OrderContent} from './OrderContent';
import {OrderHeading} from './OrderHeading';
import {StudyCard} from './StudyCard';
import {isStudyReady} from './studyStatus';
import {useGuestSubtitle} from './useGuestSubtitle';
import {useOrder} from './useOrder';
import {useOrderAction} from './useOrderAction';

export function OrderDetailScreen({route}: ScreenProps<'OrderDetail'>) {
  const {t} = useTranslation();
  const {orderId} = route.params;
  const query = useOrder(orderId);
  const subtitle = useGuestSubtitle(orderId);
  const action = useOrderAction(orderId, query.isGuest);
  const title = query.order
    ? t('results.order.titleWithFolio', {
        folio: formatFolio(query.order.folio, NO_BREAK_SPACE),
      })
    : t('results.order.title');

  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} />}
      onRefresh={query.hasAccess ? query.refetch : undefined}>
      <OrderContent query={query} skeleton={<OrderSkeleton />}>
        {order => (
          <>
            <OfflineBanner />
            <OrderHeading order={order} />
            <OrderStudies order={order} />
            {(query.isGuest || order.studies.some(isStudyReady)) && (
              <ListGroup>
                <ListRow
                  leading={<IconTile icon={action.icon} />}
                  title={action.label}
                  subtitle={action.description}
                  onPress={action.onPress}
                />
              </ListGroup>
            )}
            {!query.isGuest && (
              <>
                <OrderInvoiceLinks orderId={order.id} />
                <BuyAgainButton
                  studyIds={order.studies.map(study => study.studyId)}
                  forPersonId={order.forPersonId}
                />
              </>
            )}
          </>
        )}
      </OrderContent>
    </Screen>
  );
}

function OrderStudies({order}: {order: Order}) {
  const firstUnreadyStudy = order.studies.find(study => !isStudyReady(study));
  return order.studies.map(study => (
    <StudyCard
      key={study.studyId}
      order={order}
      study={study}
      isExpandedByDefault={
        study === firstUnreadyStudy || order.studies.length === 1
      }
    />
  ));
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
