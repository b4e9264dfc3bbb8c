import {useNavigation} from '@react-navigation/native';
import {Controller, FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {enumValues} from '../../api/constraints.generated';
import {
  Button,
  Column,
  Header,
  OfflineBanner,
  Screen,
  ScrollTarget,
  SelectField,
  Text,
  useDiscardConfirmation,
} from '../../components';
import {useIsOnline} from '../../store/hooks';
import {DeleteDependentButton} from './DeleteDependentButton';
import {IdentityFields} from './IdentityFields';
import {useDependentForm, type DependentFormOptions} from './useDependentForm';

export function DependentEditor({dependent, resultKey}: DependentFormOptions) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {form, submitForm} = useDependentForm(
    {dependent, resultKey},
    closeForm,
  );
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);
  const sex = form.watch('sex') ?? 'X';

  function closeForm() {
    allowLeaving();
    navigation.goBack();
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
          onPress={submitForm}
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
            <ScrollTarget ref={field.ref}>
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
            </ScrollTarget>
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
