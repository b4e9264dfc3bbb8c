import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isConnectionError} from '../../../api/apiError';
import {useErrorMessage} from '../../../api/errorMessage';
import {Header, Text, useAnnouncement} from '../../../components';
import type {ScreenProps} from '../../../navigation/types';
import {createStyles} from '../../../theme';
import {BOOKING_STEPS, type BookingStep} from '../rules/bookingFlow';
import {getLatestExpiry} from '../rules/prepayment';
import {useHeldStarts} from '../useAppointments';
import {useAppointmentText} from '../useAppointmentText';
import {BranchStep} from './BranchStep';
import {ConfirmStep} from './ConfirmStep';
import {SlotStep} from './SlotStep';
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
          summary: flow.summary,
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
        summary={flow.summary}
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

function StepHeader({step}: {step: BookingStep}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const stepNumber = BOOKING_STEPS.indexOf(step) + 1;
  const total = BOOKING_STEPS.length;
  const title = t(`appointments.booking.titles.${step}`);
  // The steps share one screen, so a screen reader would not notice the change.
  useAnnouncement(title);
  return (
    <Header
      title={title}
      actions={
        <Text variant="secondary" color="onHeader" maxFontSizeMultiplier={1.2}>
          {t('appointments.booking.progress', {step: stepNumber, total})}
        </Text>
      }>
      <View style={styles.track}>
        <View
          style={[styles.progress, {width: `${(stepNumber / total) * 100}%`}]}
        />
      </View>
    </Header>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {flexDirection: 'row', height: 4, backgroundColor: colors.border},
  progress: {backgroundColor: colors.accent},
}));
