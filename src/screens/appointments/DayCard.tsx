import {useNavigation} from '@react-navigation/native';
import {Fragment, memo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Appointment} from '../../api/types.generated';
import {
  BottomSheet,
  Button,
  ButtonRow,
  Card,
  Divider,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../components';
import {RouteButtons} from '../branches/RouteButtons';
import {VoucherCode} from '../checkout/VoucherCode';
import {FastingNotice} from './FastingNotice';
import {SlotHeading} from './SlotHeading';
import {AppointmentStatusBadge} from './AppointmentStatusBadge';
import {useAppointmentText} from './useAppointmentText';

interface DayCardProps {
  /** The appointments of one day. */
  appointments: Appointment[];
  /** Adds what the patient needs on the way: the fast, the route and the voucher. */
  isNext?: boolean;
}

export const DayCard = memo(function DayCardContent({
  appointments,
  isNext,
}: DayCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {describeVisit} = useAppointmentText();
  return (
    <Card>
      {appointments.map((appointment, index) => {
        const {id, slotStart, branch, status, isPaid} = appointment;
        const hasBadge = isNext || isPaid || status !== 'booked';
        return (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <Touchable
              onPress={() =>
                navigation.navigate('AppointmentDetail', {appointmentId: id})
              }>
              <Row gap="xs">
                <SlotHeading
                  slotStart={slotStart}
                  branch={branch}
                  isEmphasized={isNext}
                  hidesDate={index > 0}
                  badge={
                    hasBadge && (
                      <AppointmentStatusBadge appointment={appointment} />
                    )
                  }>
                  <Text variant="secondary">{describeVisit(appointment)}</Text>
                  <Text variant="secondary">
                    {t('appointments.branchName', {name: branch.name})}
                  </Text>
                </SlotHeading>
                {!hasBadge && (
                  <Icon
                    name="chevron-forward"
                    size={18}
                    color="textSecondary"
                  />
                )}
              </Row>
            </Touchable>
            {isNext && <FastingNotice appointment={appointment} />}
            {isNext && <VisitShortcuts appointment={appointment} />}
          </Fragment>
        );
      })}
    </Card>
  );
});

function VisitShortcuts({appointment}: {appointment: Appointment}) {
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
        <Text color="textSecondary">{branch.address}</Text>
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
