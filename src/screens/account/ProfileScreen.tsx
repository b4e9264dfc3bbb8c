import {useNavigation} from '@react-navigation/native';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {Patient} from '../../api/types.generated';
import {
  Avatar,
  Button,
  Column,
  Header,
  ListGroup,
  ListRow,
  OfflineBanner,
  Screen,
  showToast,
  useDiscardConfirmation,
} from '../../components';
import {useAppSelector, useIsOnline} from '../../store/hooks';
import {selectPatient} from '../../store/sessionSlice';
import {formatEmail} from '../auth/email';
import {ContactFields} from './ContactFields';
import {IdentityFields} from './IdentityFields';
import {SignedOutScreen} from './SignedOutScreen';
import {useProfileForm} from './useProfileForm';

export function ProfileScreen() {
  const {t} = useTranslation();
  const patient = useAppSelector(selectPatient);
  return patient?.hasProfile ? (
    <ProfileEditor patient={patient} />
  ) : (
    <SignedOutScreen title={t('account.profile.title')} />
  );
}

function ProfileEditor({patient}: {patient: Patient}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {form, submitForm} = useProfileForm(patient, handleSaved);
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);

  function handleSaved() {
    showToast(t('account.profile.saved'));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header title={t('account.profile.title')} />}
      footer={
        <Button
          label={t('common.save')}
          disabled={!isOnline}
          onPress={submitForm}
        />
      }>
      <OfflineBanner message={t('account.offline')} />
      <Column gap="lg">
        <ListGroup>
          <ListRow
            leading={<Avatar name={patient.fullName} />}
            title={formatEmail(patient.email)}
            subtitle={t('account.profile.emailDetail')}
          />
        </ListGroup>
        <FormProvider {...form}>
          <IdentityFields isSelf />
          <ContactFields />
        </FormProvider>
      </Column>
    </Screen>
  );
}
