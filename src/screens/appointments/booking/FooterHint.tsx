import {
  Column,
  Icon,
  Row,
  Text,
  useAnnouncement,
  type IconName,
} from '../../../components';
import type {ColorName} from '../../../theme';

interface FooterHintProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
  isWarning?: boolean;
}

/** A consequence of the main action, shown above it. Its size is capped to leave room for the step. */
export function FooterHint({
  icon,
  iconColor,
  text,
  isWarning,
}: FooterHintProps) {
  useAnnouncement(text);
  return (
    <Row gap="sm">
      <Icon
        name={isWarning ? 'warning-outline' : icon}
        size={18}
        color={isWarning ? 'warning' : iconColor}
      />
      <Column fill>
        <Text
          variant="secondary"
          color={isWarning ? 'warning' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}
