import {useTranslation} from 'react-i18next';

import {isConnectionError} from '../../../api/apiError';
import {useErrorMessage} from '../../../api/errorMessage';
import type {ScreenProps} from '../../../navigation/types';
import {joinDetails} from '../../../utils/text';
import {getLatestExpiry} from '../rules/prepayment';
import {useHeldStarts} from '../useAppointments';
import {useAppointmentText} from '../useAppointmentText';
import {BranchStep} from './BranchStep';
import {ConfirmStep} from './ConfirmStep';
import {SlotStep} from './SlotStep';
import {StepHeader} from './StepHeader';
import {StudiesStep} from './StudiesStep';
import {useBookingFlow} from './useBookingFlow';
import {useBookingRequest} from './useBookingRequest';

export function BookAppointmentScreen({route}: ScreenProps<'BookAppointment'>) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {getFastingSubject} = useAppointmentText();
  const flow = useBookingFlow(route.params ?? {});
  const {draft, step, branch, person} = flow;
  const heldStarts = useHeldStarts(flow.personId);
  const request = useBookingRequest(() => {
    flow.updateDraft({slotStart: undefined});
    flow.goToStep('slot');
  });
  const header = <StepHeader step={step} />;
  const fastingSubject = getFastingSubject(person?.id, person?.fullName);

  if (step === 'studies') {
    return <StudiesStep header={header} flow={flow} />;
  }
  if (step === 'branch' || !branch) {
    return (
      <BranchStep
        header={header}
        studyIds={draft.studyIds}
        selectedId={branch?.id}
        refusedBranch={flow.refusedBranch}
        studiesChoice={{
          title: flow.studyNames,
          detail: person?.firstName,
          onChange: () => flow.goToStep('studies'),
        }}
        onSelect={({id}) => {
          request.clearError();
          flow.continueWith({
            branchId: id,
            slotStart: id === draft.branchId ? draft.slotStart : undefined,
          });
        }}
      />
    );
  }
  if (step === 'slot' || !draft.slotStart) {
    const isRefused = request.error && !isConnectionError(request.error);
    return (
      <SlotStep
        header={header}
        branch={branch}
        studies={flow.studies}
        summary={joinDetails(flow.studyNames, person?.firstName)}
        fastingSubject={fastingSubject}
        limits={{
          heldStarts,
          latestStart: getLatestExpiry(flow.payingPurchases),
        }}
        choice={draft}
        errorMessage={isRefused ? getErrorMessage(request.error) : undefined}
        submitLabel={t('common.continue')}
        onChange={choice => {
          request.clearError();
          flow.updateDraft(choice);
        }}
        onChangeBranch={() => flow.goToStep('branch')}
        onSubmit={() => flow.goToStep('confirm')}
      />
    );
  }
  return (
    <ConfirmStep
      header={header}
      flow={flow}
      request={request}
      branch={branch}
      slotStart={draft.slotStart}
      fastingSubject={fastingSubject}
    />
  );
}
