import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Header, Text, useAnnouncement} from '../../../components';
import {createStyles, useIsLargeText} from '../../../theme';
import {BOOKING_STEPS, type BookingStep} from '../rules/bookingFlow';

export function StepHeader({step}: {step: BookingStep}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const stepNumber = BOOKING_STEPS.indexOf(step) + 1;
  const total = BOOKING_STEPS.length;
  const title = t(`appointments.booking.titles.${step}`);
  const progress = t('appointments.booking.progress', {
    step: stepNumber,
    total,
  });
  // The steps share one screen, so a screen reader would not notice the change.
  useAnnouncement(title);
  return (
    <Header
      title={title}
      subtitle={isLargeText ? progress : undefined}
      actions={
        !isLargeText && (
          <Text variant="secondary" color="onHeader">
            {progress}
          </Text>
        )
      }>
      <View style={styles.track}>
        <View
          style={[styles.progress, {width: `${(stepNumber / total) * 100}%`}]}
        />
      </View>
    </Header>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {flexDirection: 'row', height: 4, backgroundColor: colors.border},
  progress: {backgroundColor: colors.accent},
}));
