import {useTranslation} from 'react-i18next';

import type {ResultValue, ValueFlag} from '../../api/types.generated';
import {Badge, type IconName} from '../../components';
import {getSeverity, type Severity} from './valueRules';

const ICONS: Record<ValueFlag, IconName> = {
  normal: 'checkmark',
  low: 'arrow-down',
  high: 'arrow-up',
  critical_low: 'warning',
  critical_high: 'warning',
  abnormal: 'alert-circle-outline',
};

export const SEVERITY_TONES = {
  critical: 'error',
  outOfRange: 'warning',
  inRange: 'success',
  unknown: 'neutral',
} as const satisfies Record<Severity, string>;

export function FlagBadge({value}: {value: ResultValue}) {
  const {t} = useTranslation();
  return value.flag ? (
    <Badge
      label={t(`values.flags.${value.flag}`)}
      icon={ICONS[value.flag]}
      tone={SEVERITY_TONES[getSeverity(value)]}
    />
  ) : null;
}
