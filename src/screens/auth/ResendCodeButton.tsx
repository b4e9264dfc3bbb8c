import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components';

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
  const [now, setNow] = useState(sentAt);
  const elapsedSeconds = Math.floor(Math.max(now - sentAt, 0) / 1000);
  const seconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isWaiting]);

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
