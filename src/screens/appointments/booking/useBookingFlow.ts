import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo, useState} from 'react';

import {useListBookingBranchesQuery} from '../../../api/appointments';
import {useLanguage} from '../../../i18n';
import {getStudyName} from '../../../utils/studyName';
import {usePeople} from '../../account/usePeople';
import {useBranches} from '../../branches/useBranches';
import {usePaidPurchases} from '../../checkout/usePaidPurchases';
import {useStudies} from '../../studies/useStudies';
import {
  createDraft,
  getNextStep,
  pushStep,
  type BookingDraft,
  type BookingParams,
  type BookingStep,
} from '../rules/bookingFlow';
import {listPayingPurchases, listPrepaidVisits} from '../rules/prepayment';
import {useStepBack} from './useStepBack';

export type BookingFlow = ReturnType<typeof useBookingFlow>;

/** Holds the booking's answers and its step, and resolves their IDs. */
export function useBookingFlow(params: BookingParams) {
  const language = useLanguage();
  const {studiesById} = useStudies();
  const {branches} = useBranches();
  const {people, findPerson} = usePeople();
  const purchases = usePaidPurchases();
  const prepaidVisits = useMemo(
    () => listPrepaidVisits(purchases),
    [purchases],
  );
  const [draft, setDraft] = useState(() => createDraft(params, prepaidVisits));
  const [history, setHistory] = useState([getNextStep(draft)]);
  useStepBack(history.length > 1, () => setHistory(history.slice(0, -1)));

  const {studyIds} = draft;
  const lastStep = history[history.length - 1];
  const {currentData: providerIds} = useListBookingBranchesQuery(
    lastStep === 'studies' ? skipToken : {studyIds},
  );
  const chosenBranch = branches?.find(({id}) => id === draft.branchId);
  const isBranchRefused =
    chosenBranch && providerIds && !providerIds.includes(chosenBranch.id);
  const branch = isBranchRefused ? undefined : chosenBranch;

  const personId: string | undefined = draft.forPersonId ?? people[0]?.id;
  const personVisits = prepaidVisits.filter(
    visit => visit.forPersonId === personId,
  );

  /** A study that was paid for keeps its name after it leaves the catalog. */
  function findStudyName(studyId: string) {
    const item = purchases
      .flatMap(purchase => purchase.items)
      .find(purchased => purchased.studyId === studyId);
    return (
      studiesById.get(studyId)?.name ?? (item && getStudyName(item, language))
    );
  }

  const person = findPerson(personId);
  const studyNames = studyIds.flatMap(id => findStudyName(id) ?? []).join(', ');
  const goToStep = (step: BookingStep) =>
    setHistory(current => pushStep(current, step));

  return {
    draft,
    // A branch that an entry point chose may turn out not to provide the studies.
    step: branch || lastStep === 'studies' ? lastStep : 'branch',
    branch,
    refusedBranch: isBranchRefused ? chosenBranch : undefined,
    personId,
    person,
    studies: studyIds.flatMap(id => studiesById.get(id) ?? []),
    studyNames,
    prepaidVisits,
    personVisits,
    payingPurchases: listPayingPurchases(
      personVisits,
      studyIds,
      draft.purchaseId,
    ),
    findStudyName,
    goToStep,
    updateDraft: (changes: Partial<BookingDraft>) =>
      setDraft(current => ({...current, ...changes})),

    /** Saves `changes` and opens the branch step, or the slot step when the branch is known. */
    continueWith(changes: Partial<BookingDraft>) {
      const nextDraft = {...draft, ...changes};
      setDraft(nextDraft);
      goToStep(getNextStep({...nextDraft, slotStart: undefined}));
    },
  };
}
