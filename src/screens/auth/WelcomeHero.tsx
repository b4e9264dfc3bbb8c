import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  Column,
  IconTile,
  Logo,
  Row,
  Text,
  type IconName,
} from '../../components';
import {createStyles, radii, spacing, type Tone} from '../../theme';

/** The window height, divided by the font scale, at which the illustration fits above the buttons. */
const MIN_ILLUSTRATED_HEIGHT = 660;

export function WelcomeHero() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {height, fontScale} = useWindowDimensions();
  return (
    <View style={[styles.hero, {paddingTop: top + spacing.lg}]}>
      <View style={styles.circle} />
      <Row gap="xs">
        <Logo />
        <Text variant="title" color="onHeader">
          {t('common.appName')}
        </Text>
      </Row>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && (
        <View>
          <FeatureCard
            icon="checkmark-circle"
            tone="success"
            title={t('auth.welcome.resultsTitle')}
            message={t('auth.welcome.resultsMessage')}
            style={styles.upperCard}
          />
          <FeatureCard
            icon="calendar"
            tone="primary"
            title={t('auth.welcome.bookingTitle')}
            message={t('auth.welcome.bookingMessage')}
            style={styles.lowerCard}
          />
        </View>
      )}
      <Text role="heading" variant="display" color="onHeader">
        {t('auth.welcome.headline')}
      </Text>
    </View>
  );
}

interface FeatureCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  style: ViewStyle;
}

function FeatureCard({icon, tone, title, message, style}: FeatureCardProps) {
  const styles = useStyles();
  return (
    <Row style={[styles.card, style]}>
      <IconTile icon={icon} tone={tone} />
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{message}</Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    overflow: 'hidden',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xxl + spacing.lg,
    borderBottomRightRadius: 140,
    backgroundColor: colors.header,
  },
  circle: {
    position: 'absolute',
    top: -60,
    right: -120,
    width: 380,
    height: 380,
    borderRadius: radii.full,
    backgroundColor: colors.headerAccent,
  },
  card: {
    width: '85%',
    maxWidth: 320,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: [
      {
        offsetX: 0,
        offsetY: 10,
        blurRadius: 24,
        spreadDistance: -8,
        color: colors.scrim,
      },
    ],
  },
  upperCard: {marginLeft: '10%', transform: [{rotate: '-3deg'}]},
  lowerCard: {marginTop: spacing.xs, transform: [{rotate: '2deg'}]},
}));
