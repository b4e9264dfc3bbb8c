import {useTranslation} from 'react-i18next';

import {Card, Column, IconTile, Row, Text} from '../../components';
import {useIsLargeText} from '../../theme';

const BENEFITS = [
  {name: 'results', icon: 'document-text-outline'},
  {name: 'booking', icon: 'calendar-outline'},
  {name: 'family', icon: 'people-outline'},
] as const;

export function AccountBenefits() {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('auth.signIn.benefitsTitle')}
      </Text>
      {BENEFITS.map(({name, icon}) => (
        <Row key={name}>
          {!isLargeText && <IconTile icon={icon} size={36} />}
          <Column fill>
            <Text variant="secondary" color="text">
              {t(`auth.signIn.benefits.${name}`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
