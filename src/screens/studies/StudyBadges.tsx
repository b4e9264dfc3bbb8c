import {useTranslation} from 'react-i18next';

import type {Study} from '../../api/types.generated';
import {Badge, Row} from '../../components';

export function StudyBadges({study}: {study: Study}) {
  const {t} = useTranslation();
  const {fastingHours, requiresAppointment} = study;
  return (
    <Row wrap gap="xs">
      {fastingHours ? (
        <Badge
          tone="warning"
          icon="time-outline"
          label={t('studies.fastingBadge', {count: fastingHours})}
        />
      ) : null}
      {requiresAppointment && (
        <Badge
          icon="calendar-outline"
          label={t('studies.requiresAppointment')}
        />
      )}
      {!fastingHours && !requiresAppointment && (
        <Badge tone="success" label={t('studies.noFasting')} />
      )}
    </Row>
  );
}
