import {useNavigation} from '@react-navigation/native';
import {Fragment, memo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Appointment} from '../../api/types.generated';
import {Card, Divider, Icon, Row, Text, Touchable} from '../../components';
import {AppointmentStatusBadge} from './AppointmentStatusBadge';
import {FastingNotice} from './FastingNotice';
import {SlotHeading} from './SlotHeading';
import {useAppointmentText} from './useAppointmentText';
import {VisitShortcuts} from './VisitShortcuts';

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
        const following = appointments.at(index + 1);
        const sharesShortcuts =
          following?.branchId === branch.id &&
          following.purchaseFolio === appointment.purchaseFolio;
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
            {isNext && !sharesShortcuts && (
              <VisitShortcuts appointment={appointment} />
            )}
          </Fragment>
        );
      })}
    </Card>
  );
});
