import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Appointment} from '../../api/types.generated';
import {BottomSheet, Button, ButtonRow, Text} from '../../components';
import {formatAddress} from '../branches/address';
import {RouteButtons} from '../branches/RouteButtons';
import {VoucherCode} from '../checkout/VoucherCode';

/** Opens the route and the voucher of `appointment` without leaving the list. */
export function VisitShortcuts({appointment}: {appointment: Appointment}) {
  const {t} = useTranslation();
  const [openSheet, setOpenSheet] = useState<'route' | 'code'>();
  const {branch, purchaseFolio} = appointment;
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          icon="navigate-outline"
          label={t('appointments.list.route')}
          onPress={() => setOpenSheet('route')}
        />
        {purchaseFolio && (
          <Button
            variant="secondary"
            size="small"
            icon="qr-code-outline"
            label={t('appointments.list.code')}
            onPress={() => setOpenSheet('code')}
          />
        )}
      </ButtonRow>
      <BottomSheet
        visible={openSheet === 'route'}
        title={t('appointments.branchName', {name: branch.name})}
        onClose={closeSheet}>
        <Text color="textSecondary">{formatAddress(branch)}</Text>
        <RouteButtons branch={branch} />
      </BottomSheet>
      {purchaseFolio && (
        <BottomSheet
          visible={openSheet === 'code'}
          title={t('appointments.detail.voucher')}
          onClose={closeSheet}>
          <VoucherCode folio={purchaseFolio} />
        </BottomSheet>
      )}
    </>
  );
}
