import {usePreventRemove} from '@react-navigation/native';
import {Controller, FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  Button,
  Card,
  Checkbox,
  Column,
  Header,
  OfflineBanner,
  Screen,
  ScrollTarget,
  Text,
  useConfirm,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch, useIsOnline} from '../../store/hooks';
import {signedOut} from '../../store/sessionActions';
import {finishSignIn} from '../auth/finishSignIn';
import {ContactFields} from './ContactFields';
import {IdentityFields} from './IdentityFields';
import {useProfileForm} from './useProfileForm';

export function ProfileSetupScreen({navigation}: ScreenProps<'ProfileSetup'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const {form, submitForm} = useProfileForm(null, () =>
    finishSignIn(navigation),
  );

  async function confirmLeaving() {
    const isConfirmed = await confirm({
      title: t('account.profileSetup.leaveTitle'),
      message: t('account.profileSetup.leaveMessage'),
      confirmLabel: t('account.signOut.label'),
      cancelLabel: t('account.profileSetup.keepEditing'),
    });
    if (isConfirmed) {
      dispatch(signedOut('requested'));
    }
  }

  // An account needs a profile, so the only ways out are saving and signing out.
  usePreventRemove(true, ({data: {action}}) => {
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      confirmLeaving();
    }
  });

  return (
    <Screen
      header={
        <Header
          title={t('account.profileSetup.title')}
          leading="close"
          onBack={confirmLeaving}
        />
      }
      footer={
        <Button
          label={t('common.continue')}
          disabled={!isOnline}
          onPress={submitForm}
        />
      }>
      <OfflineBanner />
      <Column gap="lg">
        <Text color="textSecondary">
          {t('account.profileSetup.introduction')}
        </Text>
        <FormProvider {...form}>
          <IdentityFields isSelf />
          <ContactFields />
        </FormProvider>
        <Card>
          <Text role="heading" variant="heading">
            {t('account.privacyNotice.title')}
          </Text>
          <Text variant="secondary">
            {t('account.profileSetup.privacySummary')}
          </Text>
          <Button
            variant="secondary"
            size="small"
            label={t('account.profileSetup.readNotice')}
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
          <Controller
            control={form.control}
            name="hasConsent"
            rules={{required: t('account.profileSetup.consentMissing')}}
            render={({field, fieldState}) => (
              <ScrollTarget ref={field.ref}>
                <Checkbox
                  label={t('account.profileSetup.consent')}
                  checked={field.value}
                  onChange={field.onChange}
                  error={fieldState.error?.message}
                />
              </ScrollTarget>
            )}
          />
        </Card>
      </Column>
    </Screen>
  );
}
