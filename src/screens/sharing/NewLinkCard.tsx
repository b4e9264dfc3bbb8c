import {useTranslation} from 'react-i18next';

import type {DoctorLinkInput, Order} from '../../api/types.generated';
import {
  Card,
  Chip,
  Column,
  Divider,
  Icon,
  IconTile,
  Notice,
  Row,
  Text,
} from '../../components';
import {useLanguage} from '../../i18n';
import {useAppSelector} from '../../store/hooks';
import {selectPatient} from '../../store/sessionSlice';
import {useIsLargeText} from '../../theme';
import {getStudyName} from '../../utils/studyName';
import {getFirstName} from '../../utils/text';
import {isStudyReady} from '../results/studyStatus';

export type ValidDays = DoctorLinkInput['validDays'];

const DURATIONS: ValidDays[] = [1, 7, 30];

interface NewLinkCardProps {
  order: Order;
  validDays: ValidDays;
  onChange: (validDays: ValidDays) => void;
}

/** Says what a new link would cover, and asks for how long. */
export function NewLinkCard({order, validDays, onChange}: NewLinkCardProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const isOwnOrder = useAppSelector(selectPatient)?.id === order.forPersonId;
  const readyStudies = order.studies.filter(isStudyReady);
  if (readyStudies.length === 0) {
    return <Notice icon="time-outline" message={t('sharing.links.notReady')} />;
  }
  const hasPendingStudy = order.studies.some(
    study => !isStudyReady(study) && study.status !== 'cancelled',
  );

  return (
    <Card>
      <Row align="flex-start">
        {!isLargeText && <IconTile icon="link-outline" />}
        <Column fill>
          <Text role="heading" variant="bodyStrong">
            {isOwnOrder
              ? t('sharing.links.heading')
              : t('sharing.links.dependentHeading', {
                  name: getFirstName(order.personName),
                })}
          </Text>
          <Text variant="secondary">{t('sharing.links.intro')}</Text>
        </Column>
      </Row>
      <Divider />
      <Column gap="sm">
        <Text variant="label">{t('sharing.links.includes')}</Text>
        {readyStudies.map(study => (
          <Row key={study.studyId} gap="sm">
            {!isLargeText && <Icon name="document-text-outline" size={20} />}
            <Column fill>
              <Text>{getStudyName(study, language)}</Text>
            </Column>
          </Row>
        ))}
        {hasPendingStudy && (
          <Text variant="secondary">{t('sharing.links.pendingStudies')}</Text>
        )}
      </Column>
      <Divider />
      <Column gap="sm">
        <Text variant="label">{t('sharing.links.duration')}</Text>
        <Row
          wrap
          gap="sm"
          role="radiogroup"
          aria-label={t('sharing.links.duration')}>
          {DURATIONS.map(count => (
            <Chip
              key={count}
              label={t('sharing.links.days', {count})}
              selected={count === validDays}
              onPress={() => onChange(count)}
            />
          ))}
        </Row>
        <Text variant="secondary">{t('sharing.links.warning')}</Text>
      </Column>
    </Card>
  );
}
