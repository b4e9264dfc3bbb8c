import {useTranslation} from 'react-i18next';

import {Button} from '../../components';
import {useRemainingSeconds} from '../../utils/useRemainingSeconds';

export const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  /** When the last code was sent, in epoch milliseconds. */
  sentAt: number;
  disabled: boolean;
  onPress(): Promise<void>;
}

/** Waits before it offers another code, since each new one voids the one on its way. */
export function ResendCodeButton({
  sentAt,
  disabled,
  onPress,
}: ResendCodeButtonProps) {
  const {t} = useTranslation();
  const seconds = useRemainingSeconds(sentAt + RESEND_DELAY_SECONDS * 1000);
  const isWaiting = seconds > 0;

  return (
    <Button
      variant="text"
      icon="refresh"
      label={
        isWaiting ? t('auth.code.resendIn', {seconds}) : t('auth.code.resend')
      }
      disabled={disabled || isWaiting}
      onPress={onPress}
    />
  );
}
