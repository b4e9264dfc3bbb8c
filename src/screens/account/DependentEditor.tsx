import {useNavigation} from '@react-navigation/native';
import {Controller, FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  useCreateDependentMutation,
  useUpdateDependentMutation,
} from '../../api/account';
import {enumValues} from '../../api/constraints.generated';
import {applyFieldError, getErrorMessage} from '../../api/errorMessage';
import type {Dependent, DependentInput} from '../../api/types.generated';
import {
  Button,
  Column,
  Header,
  OfflineBanner,
  Screen,
  SelectField,
  showToast,
  Text,
  useDiscardConfirmation,
} from '../../components';
import {useIsOnline} from '../../store/hooks';
import {getFirstName} from '../../utils/text';
import {DeleteDependentButton} from './DeleteDependentButton';
import {IdentityFields} from './IdentityFields';

interface DependentEditorProps {
  dependent?: Dependent;
  /** The mutation cache key under which `useAddDependent` reads the new dependent. */
  resultKey?: string;
}

/** Edits `dependent`, or creates one when it is absent. */
export function DependentEditor({dependent, resultKey}: DependentEditorProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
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
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);
  const sex = form.watch('sex') ?? 'X';

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  async function saveDependent(dependentInput: DependentInput) {
    const {data, error} = await (dependent
      ? updateDependent({dependentId: dependent.id, dependentInput})
      : createDependent({dependentInput}));
    if (data) {
      const name = getFirstName(data.fullName);
      showToast(t('account.dependents.saved', {name}));
      closeForm();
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

  return (
    <Screen
      header={
        <Header title={t(`account.dependents.${dependent ? 'edit' : 'add'}`)} />
      }
      footer={
        <Button
          label={t('common.save')}
          disabled={!isOnline}
          onPress={form.handleSubmit(saveDependent)}
        />
      }>
      <OfflineBanner message={t('account.offline')} />
      <Column gap="lg">
        <FormProvider {...form}>
          <IdentityFields isSelf={false} />
        </FormProvider>
        <Controller
          control={form.control}
          name="relation"
          rules={{required: t('account.fields.optionMissing')}}
          render={({field, fieldState}) => (
            <SelectField
              label={t('account.fields.relation')}
              options={enumValues.Relation.map(relation => ({
                value: relation,
                label: t(`account.dependents.relations.${relation}.${sex}`),
              }))}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        {dependent ? (
          <DeleteDependentButton dependent={dependent} onDeleted={closeForm} />
        ) : (
          <Text variant="secondary">
            {t('account.dependents.authorization')}
          </Text>
        )}
      </Column>
    </Screen>
  );
}
