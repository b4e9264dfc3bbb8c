import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useLinkOrderMutation} from '../../api/orders';
import type {QuickResultsInput} from '../../api/types.generated';
import {showToast} from '../../components';
import {normalizeText} from '../../utils/search';
import {useAddDependent} from '../account/useAddDependent';
import {MAX_DEPENDENT_COUNT, usePeople} from '../account/usePeople';
import type {FolioAttempts} from './useFolioAttempts';

/**
 * Links an order to the selected person of the account. The initial selection is the person called
 * `personName`, or else the account holder.
 */
export function useOrderLink(attempts: FolioAttempts, personName = '') {
  const {t} = useTranslation();
  const {people} = usePeople();
  const [requestLink] = useLinkOrderMutation();
  const [selectedPersonId, setSelectedPersonId] = useState<string>();
  const defaultPerson =
    people.find(
      ({fullName}) => normalizeText(fullName) === normalizeText(personName),
    ) ?? people.at(0);
  const forPersonId = selectedPersonId ?? defaultPerson?.id ?? '';

  function selectPerson(personId: string) {
    setSelectedPersonId(personId);
    attempts.clearError();
  }

  async function linkOrder(credentials: QuickResultsInput) {
    const order = await requestLink({
      orderLinkInput: {...credentials, forPersonId},
    }).unwrap();
    showToast(t('results.link.added'));
    return order;
  }

  return {
    people,
    forPersonId,
    selectPerson,
    canAddDependent: people.length <= MAX_DEPENDENT_COUNT,
    addDependent: useAddDependent(selectPerson),
    linkOrder,
  };
}
