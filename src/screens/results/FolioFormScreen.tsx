import type {ReactNode} from 'react';

import {Button, Header, OfflineBanner, Screen} from '../../components';
import {useIsLargeText} from '../../theme';
import {AttemptNotice} from './AttemptNotice';
import {FolioFields} from './FolioFields';
import {ReceiptHint} from './ReceiptHint';
import type {FolioForm, SendCredentials} from './useFolioForm';

interface FolioFormScreenProps {
  form: FolioForm;
  title: string;
  receiptMessage: string;
  submitLabel: string;
  onSubmit: SendCredentials;
  /** Rendered above the folio. */
  extraFields?: ReactNode;
  /** Rendered below the refusal. */
  refusalActions?: ReactNode;
}

/** The layout of the screens that ask for a receipt's folio and access code. */
export function FolioFormScreen({
  form,
  title,
  receiptMessage,
  submitLabel,
  onSubmit,
  extraFields,
  refusalActions,
}: FolioFormScreenProps) {
  // With large text the hint goes last, or it would push the refusal off the screen.
  const isLargeText = useIsLargeText();
  const hint = <ReceiptHint message={receiptMessage} />;
  const submitForm = () => form.submitForm(onSubmit);

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          label={submitLabel}
          disabled={!form.attempts.canAttempt}
          loading={form.isSubmitting}
          onPress={submitForm}
        />
      }>
      <OfflineBanner />
      {!isLargeText && hint}
      {extraFields}
      <FolioFields form={form} onSubmit={submitForm} />
      <AttemptNotice attempts={form.attempts} />
      {refusalActions}
      {isLargeText && hint}
    </Screen>
  );
}
