import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {isConnectionError} from '../../../api/apiError';
import {useErrorMessage} from '../../../api/errorMessage';
import type {Branch} from '../../../api/types.generated';
import {
  Button,
  Card,
  Divider,
  Notice,
  OfflineBanner,
  Row,
  Screen,
  Text,
} from '../../../components';
import {useIsOnline} from '../../../store/hooks';
import {capitalize} from '../../../utils/text';
import {useDateFormat} from '../../../utils/useDateFormat';
import {useNow} from '../../../utils/useNow';
import {PersonPicker} from '../../account/PersonPicker';
import {useRequireSignIn} from '../../auth/useRequireSignIn';
import {PreparationCard} from '../../studies/PreparationCard';
import type {BookingStep} from '../rules/bookingFlow';
import {findPurchaseValidAt} from '../rules/prepayment';
import {
  getChangeDeadline,
  getFastingStart,
  isChangeable,
} from '../rules/timing';
import {useAppointmentText} from '../useAppointmentText';
import {ChoiceRow} from './ChoiceRow';
import {FooterError} from './FooterError';
import {PaymentHint} from './PaymentHint';
import type {BookingFlow} from './useBookingFlow';
import type {BookingRequest} from './useBookingRequest';

interface ConfirmStepProps {
  header: ReactNode;
  flow: BookingFlow;
  request: BookingRequest;
  branch: Branch;
  slotStart: string;
  fastingSubject: string;
}

export function ConfirmStep({
  header,
  flow,
  request,
  branch,
  slotStart,
  fastingSubject,
}: ConfirmStepProps) {
  const {t} = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const getErrorMessage = useErrorMessage();
  const {formatDate, formatRelativeDay} = useDateFormat();
  const {formatMoment, getZoneLabel} = useAppointmentText();
  const {draft, personId, studies} = flow;
  const {timeZone} = branch;
  const purchaseId = selectPurchaseId(flow, request, slotStart);
  const fastingStart = getFastingStart(slotStart, studies);
  const isUncertain = isConnectionError(request.error);

  function editStep(step: BookingStep) {
    request.clearError();
    flow.goToStep(step);
  }

  const submitButton = personId ? (
    <Button
      label={isUncertain ? t('common.retry') : t('appointments.confirm.submit')}
      disabled={!isOnline}
      onPress={() =>
        request.submit({
          forPersonId: personId,
          branchId: branch.id,
          studyIds: draft.studyIds,
          purchaseId,
          slotStart,
        })
      }
    />
  ) : (
    <Button
      label={t('appointments.confirm.signIn')}
      disabled={!isOnline}
      onPress={() => requireSignIn()}
    />
  );

  return (
    <Screen
      header={header}
      footer={
        <>
          {request.error && (
            <FooterError
              message={
                isUncertain
                  ? t('appointments.confirm.uncertain')
                  : getErrorMessage(request.error)
              }
            />
          )}
          <PaymentHint flow={flow} isPaid={purchaseId !== undefined} />
          {submitButton}
        </>
      }>
      <OfflineBanner message={t('appointments.booking.offline')} />
      {!isChangeable(slotStart, now) && (
        <Notice tone="warning" message={t('appointments.deadline.warning')} />
      )}
      <Card>
        <ChoiceRow
          icon="calendar-outline"
          title={`${capitalize(
            formatRelativeDay(slotStart, 'weekdayDayMonth', timeZone),
          )}, ${formatDate(slotStart, 'time', timeZone)}`}
          detail={capitalize(getZoneLabel(slotStart, branch) ?? '')}
          changeLabel={t('appointments.slot.changeSlot')}
          onChange={() => editStep('slot')}
        />
        <ChoiceRow
          icon="location-outline"
          title={branch.name}
          detail={branch.address}
          changeLabel={t('appointments.slot.changeBranch')}
          onChange={() => editStep('branch')}
        />
        <ChoiceRow
          icon="flask-outline"
          title={flow.studyNames}
          changeLabel={t('appointments.branch.changeStudies')}
          onChange={() => editStep('studies')}
        />
        <Divider />
        <Row wrap justify="space-between">
          <Text color="textSecondary">{t('appointments.confirm.person')}</Text>
          <PersonPicker
            value={draft.forPersonId}
            onChange={forPersonId => flow.updateDraft({forPersonId})}
          />
        </Row>
      </Card>
      {fastingStart !== undefined && (
        <Notice
          tone="warning"
          icon={fastingStart < now ? 'warning-outline' : 'time-outline'}
          title={t(
            fastingStart < now
              ? 'appointments.fasting.shouldHaveStarted'
              : 'appointments.fasting.starts',
            {
              subject: fastingSubject,
              moment: formatMoment(fastingStart, branch),
            },
          )}
          message={
            fastingStart < now
              ? t('appointments.fasting.missedDetail')
              : undefined
          }
        />
      )}
      {/* A paid study stays bookable after it leaves the catalog, which holds its preparation. */}
      {studies.length < draft.studyIds.length && (
        <Notice
          tone="warning"
          message={t('appointments.confirm.unknownPreparation')}
        />
      )}
      {studies.length > 0 && <PreparationCard studies={studies} />}
      {isChangeable(slotStart, now) && (
        <Text variant="caption" align="center">
          {t('appointments.deadline.until', {
            moment: formatMoment(getChangeDeadline(slotStart), branch),
          })}
        </Text>
      )}
    </Screen>
  );
}

/** A lost response may have reserved the units, so a retry names the same purchase. */
function selectPurchaseId(
  flow: BookingFlow,
  {unresolvedInput}: BookingRequest,
  slotStart: string,
) {
  const isRetry =
    unresolvedInput?.forPersonId === flow.personId &&
    unresolvedInput?.studyIds === flow.draft.studyIds;
  return isRetry
    ? unresolvedInput.purchaseId
    : findPurchaseValidAt(flow.payingPurchases, slotStart)?.id;
}
