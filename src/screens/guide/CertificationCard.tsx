import {useTranslation} from 'react-i18next';

import type {Certification} from '../../api/types.generated';
import {Badge, Card, Column, IconTile, Row, Text} from '../../components';
import {useLanguage} from '../../i18n';
import {toCalendarDate} from '../../utils/dates';
import {useDateFormat} from '../../utils/useDateFormat';

export function CertificationCard({
  certification,
}: {
  certification: Certification;
}) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const language = useLanguage();
  const {scope, validUntil, english} = certification;
  const {name, issuer, description} =
    (language === 'en' && english) || certification;
  const isExpired =
    validUntil !== undefined && validUntil < toCalendarDate(Date.now());

  return (
    <Card>
      <Row stackOnLargeText>
        <IconTile
          icon={scope === 'national' ? 'ribbon-outline' : 'earth-outline'}
        />
        <Column fill>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="secondary">{issuer}</Text>
        </Column>
      </Row>
      {description ? <Text variant="secondary">{description}</Text> : null}
      <Row wrap gap="sm">
        <Badge label={t(`guide.certifications.${scope}`)} />
        {validUntil && (
          <Text
            variant="caption"
            color={isExpired ? 'warning' : 'textSecondary'}>
            {t(
              isExpired
                ? 'guide.certifications.expiredOn'
                : 'guide.certifications.validUntil',
              {
                date: formatDate(validUntil, 'date'),
              },
            )}
          </Text>
        )}
      </Row>
    </Card>
  );
}
