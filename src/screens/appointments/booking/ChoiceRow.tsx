import {useTranslation} from 'react-i18next';

import {
  Button,
  Column,
  IconTile,
  Row,
  Text,
  type IconName,
} from '../../../components';
import {useIsLargeText} from '../../../theme';

interface ChoiceRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** Names what the "Cambiar" button changes, for screen readers. */
  changeLabel: string;
  onChange: () => void;
}

/** An earlier step's answer, with a way back to that step. */
export function ChoiceRow({
  icon,
  title,
  detail,
  changeLabel,
  onChange,
}: ChoiceRowProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Row stackOnLargeText gap={isLargeText ? 'xs' : 'md'}>
      {!isLargeText && <IconTile icon={icon} />}
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </Column>
      <Button
        variant="text"
        size="small"
        label={t('appointments.change')}
        accessibilityLabel={changeLabel}
        onPress={onChange}
        isFlush
      />
    </Row>
  );
}
