import {useTranslation} from 'react-i18next';

import {
  Card,
  Header,
  QueryContent,
  Row,
  Screen,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {PurchasesSignedOut} from './PurchasesSignedOut';
import {usePurchase} from './usePurchase';
import {Voucher} from './Voucher';

export function VoucherScreen({route}: ScreenProps<'Voucher'>) {
  const {t} = useTranslation();
  const {purchaseId, isNew = false} = route.params;
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const query = usePurchase(purchaseId);

  if (query.data) {
    return (
      <Voucher purchase={query.data} isNew={isNew} onRefresh={query.refetch} />
    );
  }
  return (
    <Screen header={<Header title={t('checkout.voucher.title')} />}>
      {isSignedIn ? (
        <QueryContent query={query} skeleton={<VoucherSkeleton />}>
          {() => null}
        </QueryContent>
      ) : (
        <PurchasesSignedOut />
      )}
    </Screen>
  );
}

function VoucherSkeleton() {
  return (
    <Skeleton>
      <Card>
        <Row justify="center">
          <SkeletonBlock width={200} height={200} />
        </Row>
        <Row justify="center">
          <SkeletonBlock width="60%" height={28} />
        </Row>
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="40%" />
      </Card>
    </Skeleton>
  );
}
