import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode, isConnectionError} from '../../api/apiError';
import {useRescheduleAppointmentMutation} from '../../api/appointments';
import {useErrorMessage} from '../../api/errorMessage';
import type {Appointment} from '../../api/types.generated';
import {Header, QueryContent, Screen, showToast} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {BranchStep} from './booking/BranchStep';
import {SlotSkeleton} from './booking/SlotSkeleton';
import {SlotStep} from './booking/SlotStep';
import {useStepBack} from './booking/useStepBack';
import type {SlotChoice} from './rules/bookingFlow';
import {getLocalDate} from './rules/timing';
import {useAppointment, useHeldStarts} from './useAppointments';
import {useAppointmentText} from './useAppointmentText';
import {useDeadlineExplanation} from './useDeadlineExplanation';

export function RescheduleScreen({
  route,
}: ScreenProps<'RescheduleAppointment'>) {
  const {t} = useTranslation();
  const query = useAppointment(route.params.appointmentId);
  return query.data ? (
    <RescheduleSteps appointment={query.data} />
  ) : (
    <Screen header={<Header title={t('appointments.reschedule.title')} />}>
      <QueryContent query={query} skeleton={<SlotSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

function RescheduleSteps({appointment}: {appointment: Appointment}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const {describeVisit, formatMoment, getFastingSubject} = useAppointmentText();
  const explainDeadline = useDeadlineExplanation(appointment.branch);
  const heldStarts = useHeldStarts(appointment.forPersonId);
  const [reschedule, {error, reset}] = useRescheduleAppointmentMutation();
  const [branch, setBranch] = useState(appointment.branch);
  const [choice, setChoice] = useState<SlotChoice>({
    date: getLocalDate(appointment),
  });
  const [isChoosingBranch, setIsChoosingBranch] = useState(false);
  useStepBack(isChoosingBranch, () => setIsChoosingBranch(false));

  async function saveSlot(slotStart: string) {
    const result = await reschedule({
      appointmentId: appointment.id,
      rescheduleInput: {slotStart, branchId: branch.id},
    });
    if (!result.error) {
      showToast(t('appointments.reschedule.done'));
      navigation.goBack();
    } else if (getErrorCode(result.error) === 'change_deadline_passed') {
      explainDeadline();
    }
  }

  function describeError() {
    // Without a response, the change may have been saved.
    return isConnectionError(error)
      ? getErrorMessage(error)
      : `${getErrorMessage(error)} ${t('appointments.reschedule.kept')}`;
  }

  const header = (
    <Header
      title={t('appointments.reschedule.title')}
      subtitle={t('appointments.reschedule.current', {
        moment: formatMoment(appointment.slotStart, appointment.branch),
      })}
    />
  );
  if (isChoosingBranch) {
    return (
      <BranchStep
        header={header}
        studyIds={appointment.studyIds}
        selectedId={branch.id}
        onSelect={selected => {
          setBranch(selected);
          setChoice({date: choice.date});
          setIsChoosingBranch(false);
          reset();
        }}
      />
    );
  }
  return (
    <SlotStep
      header={header}
      branch={branch}
      studies={appointment.studies}
      summary={describeVisit(appointment)}
      fastingSubject={getFastingSubject(
        appointment.forPersonId,
        appointment.personName,
      )}
      limits={{
        // At another branch, the appointment can keep its time.
        heldStarts: heldStarts.filter(
          start =>
            branch.id === appointment.branchId ||
            start !== appointment.slotStart,
        ),
        latestStart: appointment.purchaseExpiresAt,
      }}
      choice={choice}
      errorMessage={error && describeError()}
      submitLabel={t('appointments.reschedule.submit')}
      onChange={nextChoice => {
        setChoice(nextChoice);
        reset();
      }}
      onChangeBranch={() => setIsChoosingBranch(true)}
      onSubmit={saveSlot}
    />
  );
}
