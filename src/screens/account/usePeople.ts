import {useMemo} from 'react';

import {useListDependentsQuery} from '../../api/account';
import {useAppSelector} from '../../store/hooks';
import {selectPatient} from '../../store/sessionSlice';
import {getFirstName} from '../../utils/text';

export const MAX_DEPENDENT_COUNT = 5;

export interface Person {
  id: string;
  fullName: string;
  firstName: string;
  birthDate: string;
  isSelf: boolean;
}

/** Returns the account holder followed by the dependents; nobody for a visitor. */
export function usePeople() {
  const patient = useAppSelector(selectPatient);
  const {
    data: dependents,
    isLoading,
    refetch,
  } = useListDependentsQuery(undefined, {
    skip: !patient?.hasProfile,
  });

  return useMemo(() => {
    const members = patient?.hasProfile ? [patient, ...(dependents ?? [])] : [];
    const people = members.map(
      ({id, fullName = '', birthDate = ''}): Person => ({
        id,
        fullName,
        firstName: getFirstName(fullName),
        birthDate,
        isSelf: id === patient?.id,
      }),
    );
    return {
      people,
      isLoading,
      /** False while the dependents are unknown, such as after a launch offline. */
      isComplete: dependents !== undefined,
      refetch,
      findPerson: (personId: string | null | undefined) =>
        people.find(person => person.id === personId),
    };
  }, [patient, dependents, isLoading, refetch]);
}
