import {useTranslation} from 'react-i18next';

import {
  Card,
  Column,
  Icon,
  Notice,
  Row,
  Text,
  type IconName,
} from '../../components';
import {useIsLargeText} from '../../theme';
import {mergePreparation, type StudyPreparation} from './preparation';
import {RESTRICTION_ICONS} from './studyIcons';

interface PreparationCardProps {
  /** Already localized. */
  studies: readonly StudyPreparation[];
}

/** One merged preparation for all `studies`. */
export function PreparationCard({studies}: PreparationCardProps) {
  const {t} = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('studies.preparation.title')}
      </Text>
      <StepList studies={studies} />
    </Card>
  );
}

function StepList({studies}: PreparationCardProps) {
  const {t} = useTranslation();
  const {fastingHours, restrictions, notes} = mergePreparation(studies);
  const needsFast = fastingHours > 0;

  if (!needsFast && restrictions.length === 0 && notes.length === 0) {
    return (
      <Step
        icon="checkmark-circle-outline"
        title={t('studies.preparation.noneTitle')}
        detail={t('studies.preparation.noneDetail')}
      />
    );
  }
  return (
    <Column gap="md">
      {needsFast && (
        <Step
          icon="restaurant-outline"
          title={t('studies.preparation.fast', {count: fastingHours})}
          detail={t('studies.preparation.water')}
        />
      )}
      {restrictions.map(({kind, title, detail}, index) => (
        <Step
          key={index}
          icon={RESTRICTION_ICONS[kind]}
          title={title}
          detail={detail}
        />
      ))}
      {notes.map(note => (
        <Step key={note} icon={RESTRICTION_ICONS.other} detail={note} />
      ))}
      {needsFast && (
        <Notice message={t('studies.preparation.fastingCaution')} />
      )}
    </Column>
  );
}

interface StepProps {
  icon: IconName;
  title?: string;
  detail?: string;
}

function Step({icon, title, detail}: StepProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row accessible align="flex-start">
      {!isLargeText && <Icon name={icon} />}
      <Column fill>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </Column>
    </Row>
  );
}
