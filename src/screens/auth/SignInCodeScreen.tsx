import {useTranslation} from 'react-i18next';

import {
  Button,
  CodeField,
  Column,
  Header,
  Screen,
  Text,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {formatEmail} from './email';
import {continueToProfileSetup, finishSignIn} from './finishSignIn';
import {RequestNotice} from './RequestNotice';
import {ResendCodeButton} from './ResendCodeButton';
import {StepIntroduction} from './StepIntroduction';
import {useSignInCode} from './useSignInCode';

export function SignInCodeScreen({
  navigation,
  route,
}: ScreenProps<'SignInCode'>) {
  const {t} = useTranslation();
  const {email} = route.params;
  const form = useSignInCode(email, patient =>
    patient.hasProfile
      ? finishSignIn(navigation)
      : continueToProfileSetup(navigation),
  );

  return (
    <Screen
      header={<Header title={t('auth.signIn.title')} />}
      footer={
        <Button
          label={t(form.shouldOfferRetry ? 'common.retry' : 'auth.code.submit')}
          loading={form.isVerifying}
          disabled={form.isUnreachable}
          onPress={form.submitCode}
        />
      }>
      <StepIntroduction
        icon="mail-unread-outline"
        title={t('auth.code.heading')}>
        {t('auth.code.message')}
        {'\n'}
        <Text weight="semibold">{formatEmail(email)}</Text>
      </StepIntroduction>
      <RequestNotice error={form.requestError} />
      <CodeField
        autoFocus
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        error={form.fieldError}
        value={form.code}
        onChangeText={form.changeCode}
        onSubmitEditing={form.submitCode}
      />
      <Column>
        <ResendCodeButton
          sentAt={form.sentAt}
          disabled={form.isUnreachable || form.isVerifying}
          onPress={form.resendCode}
        />
        <Button
          variant="text"
          label={t('auth.code.changeEmail')}
          onPress={() => navigation.goBack()}
        />
      </Column>
    </Screen>
  );
}
