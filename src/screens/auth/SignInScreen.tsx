import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useRequestSignInCodeMutation} from '../../api/auth';
import {applyFieldError} from '../../api/errorMessage';
import {Button, FormTextField, Header, Screen} from '../../components';
import {useLanguage} from '../../i18n';
import type {ScreenProps} from '../../navigation/types';
import {AccountBenefits} from './AccountBenefits';
import {isValidEmail, normalizeEmail} from './email';
import {RequestNotice} from './RequestNotice';
import {StepIntroduction} from './StepIntroduction';
import {useRequestStatus} from './useRequestStatus';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const locale = useLanguage();
  const [requestCode, {isLoading}] = useRequestSignInCodeMutation();
  const [requestError, setRequestError] = useState<unknown>();
  const {isUnreachable, shouldOfferRetry} = useRequestStatus(requestError);
  const {control, handleSubmit, setError} = useForm({
    defaultValues: {email: ''},
  });

  const submitEmail = handleSubmit(async values => {
    if (isLoading || isUnreachable) {
      return;
    }
    const email = normalizeEmail(values.email);
    setRequestError(undefined);
    const {error} = await requestCode({signInCodeRequest: {email, locale}});
    if (error) {
      const invalidMessages = {email: t('auth.signIn.emailInvalid')};
      if (!applyFieldError(error, setError, invalidMessages)) {
        setRequestError(error);
      }
    } else if (navigation.isFocused()) {
      navigation.navigate('SignInCode', {email});
    }
  });

  return (
    <Screen
      header={<Header title={t('auth.signIn.title')} />}
      footer={
        <Button
          label={t(shouldOfferRetry ? 'common.retry' : 'auth.signIn.submit')}
          loading={isLoading}
          disabled={isUnreachable}
          onPress={() => submitEmail()}
        />
      }>
      <StepIntroduction icon="key-outline" title={t('auth.signIn.heading')}>
        {t('auth.signIn.message')}
      </StepIntroduction>
      <RequestNotice error={requestError} />
      <FormTextField
        autoFocus
        control={control}
        name="email"
        rules={{
          required: t('auth.signIn.emailRequired'),
          validate: text => isValidEmail(text) || t('auth.signIn.emailInvalid'),
        }}
        label={t('auth.signIn.emailLabel')}
        placeholder={t('auth.signIn.emailPlaceholder')}
        hint={t('auth.signIn.emailHint')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      <AccountBenefits />
      <Button
        variant="text"
        size="small"
        label={t('auth.signIn.privacyNotice')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </Screen>
  );
}
