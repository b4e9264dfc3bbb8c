import {useTranslation} from 'react-i18next';

import type {Appointment} from '../../api/types.generated';
import {Button, Card, Column, Notice, Text} from '../../components';
import {useNow} from '../../utils/useNow';
import {formatAddress} from '../branches/address';
import {RouteButtons} from '../branches/RouteButtons';
import {useExternalLink} from '../branches/useExternalLink';
import {VoucherCode} from '../checkout/VoucherCode';
import {PreparationCard} from '../studies/PreparationCard';
import {AppointmentStatusBadge} from './AppointmentStatusBadge';
import {FastingNotice} from './FastingNotice';
import {RelativeBookings} from './RelativeBookings';
import {isUpcoming} from './rules/timing';
import {SlotHeading} from './SlotHeading';
import {useAppointmentText} from './useAppointmentText';

interface AppointmentContentProps {
  appointment: Appointment;
  /** Offers to book the relatives next. Later, the QR code matters more. */
  isNew?: boolean;
}

/** The cards of an appointment. They send no request, so they work offline. */
export function AppointmentContent({
  appointment,
  isNew,
}: AppointmentContentProps) {
  const {t} = useTranslation();
  const openLink = useExternalLink();
  const isActive = isUpcoming(appointment, useNow());
  const studies = useAppointmentText().localizeStudies(appointment);
  const {slotStart, branch, personName} = appointment;
  const branchName = t('appointments.branchName', {name: branch.name});
  return (
    <>
      <Card>
        <SlotHeading
          slotStart={slotStart}
          branch={branch}
          isEmphasized={isActive}
          badge={<AppointmentStatusBadge appointment={appointment} />}>
          <Text weight="medium">
            {studies.map(study => study.name).join(', ')}
          </Text>
          <Text variant="secondary">{personName}</Text>
          <Text variant="secondary">{branchName}</Text>
        </SlotHeading>
        {isActive && <FastingNotice appointment={appointment} />}
      </Card>
      {isActive && isNew && <RelativeBookings appointment={appointment} />}
      {isActive && <Payment appointment={appointment} />}
      {isActive && <PreparationCard studies={studies} />}
      <Card>
        <Column>
          <Text role="heading" variant="heading">
            {branchName}
          </Text>
          <Text variant="secondary">{formatAddress(branch)}</Text>
        </Column>
        <Column gap="sm">
          {isActive && <RouteButtons branch={branch} />}
          <Button
            variant="secondary"
            icon="call-outline"
            label={t('common.callBranch')}
            onPress={() => openLink(browser => browser.dialPhone(branch.phone))}
          />
        </Column>
      </Card>
    </>
  );
}

function Payment({appointment}: {appointment: Appointment}) {
  const {t} = useTranslation();
  const {isPaid, purchaseFolio} = appointment;
  return (
    <>
      {purchaseFolio && (
        <Card>
          <Text variant="secondary" align="center">
            {t('appointments.detail.voucher')}
          </Text>
          <VoucherCode folio={purchaseFolio} />
        </Card>
      )}
      {!isPaid && (
        <Notice
          icon="card-outline"
          title={t('appointments.detail.unpaidTitle')}
          message={t('appointments.detail.unpaidMessage')}
        />
      )}
    </>
  );
}
