import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  useCreateDependentMutation,
  useUpdateDependentMutation,
} from '../../api/account';
import {applyFieldError, getErrorMessage} from '../../api/errorMessage';
import type {Dependent, DependentInput} from '../../api/types.generated';
import {showToast} from '../../components';
import {getFirstName} from '../../utils/text';
import {usePeople, type Person} from './usePeople';

export interface DependentFormOptions {
  /** The dependent to edit. Without it, the form creates one. */
  dependent?: Dependent;
  /** The mutation cache key under which `useAddDependent` reads the new dependent. */
  resultKey?: string;
}

function normalizeName(name: string) {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

function isSamePerson(person: Person, {fullName, birthDate}: DependentInput) {
  return (
    person.birthDate === birthDate &&
    normalizeName(person.fullName) === normalizeName(fullName)
  );
}

export function useDependentForm(
  {dependent, resultKey}: DependentFormOptions,
  onSaved: () => void,
) {
  const {t} = useTranslation();
  const {people} = usePeople();
  const [createDependent] = useCreateDependentMutation({
    fixedCacheKey: resultKey,
  });
  const [updateDependent] = useUpdateDependentMutation();
  const form = useForm<DependentInput>({
    defaultValues: {
      fullName: dependent?.fullName ?? '',
      birthDate: dependent?.birthDate ?? '',
      sex: dependent?.sex,
      relation: dependent?.relation,
    },
  });

  async function saveDependent(dependentInput: DependentInput) {
    const name = getFirstName(dependentInput.fullName);
    // An earlier attempt whose response was lost may have created the dependent.
    if (
      !dependent &&
      people.some(person => isSamePerson(person, dependentInput))
    ) {
      const message = t('account.dependents.duplicate', {name});
      form.setError('fullName', {message}, {shouldFocus: true});
      return;
    }
    const {error} = await (dependent
      ? updateDependent({dependentId: dependent.id, dependentInput})
      : createDependent({dependentInput}));
    if (!error) {
      showToast(t('account.dependents.saved', {name}));
      onSaved();
      return;
    }
    const isFieldError = applyFieldError(error, form.setError, {
      fullName: t('account.fields.fullNameInvalid'),
      birthDate: t('account.fields.birthDateErrors.invalid'),
    });
    if (!isFieldError) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return {form, submitForm: form.handleSubmit(saveDependent)};
}
