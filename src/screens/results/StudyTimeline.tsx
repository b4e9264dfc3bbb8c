import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import type {OrderStudy} from '../../api/types.generated';
import {Icon, Text} from '../../components';
import {createStyles, radii, spacing, typography} from '../../theme';
import {getDayOffset} from '../../utils/dates';
import {useDateFormat} from '../../utils/useDateFormat';
import {buildTimeline, type TimelineStep} from './studyStatus';

const MARKER_SIZE = 20;

interface StudyTimelineProps {
  study: OrderStudy;
  /** The branch's time zone. */
  timeZone: string;
}

export function StudyTimeline({study, timeZone}: StudyTimelineProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate, formatRelativeDay} = useDateFormat();
  const {fontScale} = useWindowDimensions();
  // Centres each marker on the first line of its label.
  const railTop = (typography.body.lineHeight * fontScale - MARKER_SIZE) / 2;
  const steps = buildTimeline(study);

  function describeTime({status, state, changedAt}: TimelineStep) {
    if (changedAt) {
      const time = formatDate(changedAt, 'time', timeZone);
      return getDayOffset(changedAt, Date.now(), timeZone) === 0
        ? time
        : `${formatDate(changedAt, 'dayMonth', timeZone)}, ${time}`;
    }
    const estimate = study.estimatedReadyAt;
    // An estimate that has passed would promise a date that the lab already missed.
    if (
      status === 'validated' &&
      state === 'pending' &&
      estimate &&
      getDayOffset(estimate, Date.now(), timeZone) >= 0
    ) {
      return t('results.order.estimate', {
        day: formatRelativeDay(estimate, 'dayMonth', timeZone),
      });
    }
    return undefined;
  }

  return (
    <View role="list">
      {steps.map((step, index) => {
        const label = t(`results.status.${step.status}`);
        const time = describeTime(step);
        const nextStep = steps.at(index + 1);
        const isLatest =
          step.state === 'current' || step.state === 'interrupted';
        return (
          <View
            key={step.status}
            accessible
            role="listitem"
            aria-label={[label, t(`results.step.${step.state}`), time]
              .filter(Boolean)
              .join(', ')}
            style={styles.step}>
            <View style={[styles.rail, {top: railTop}]}>
              <StepMarker state={step.state} />
              {nextStep && (
                <View
                  style={[
                    styles.line,
                    nextStep.state !== 'pending' && styles.completedLine,
                  ]}
                />
              )}
            </View>
            <View style={[styles.texts, nextStep && styles.spaced]}>
              <Text
                weight={isLatest ? 'bold' : undefined}
                color={step.state === 'pending' ? 'textSecondary' : 'text'}>
                {label}
              </Text>
              {time !== undefined && <Text variant="secondary">{time}</Text>}
            </View>
          </View>
        );
      })}
    </View>
  );
}

function StepMarker({state}: Pick<TimelineStep, 'state'>) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles[state]]}>
      {state === 'done' && (
        <Icon name="checkmark" size={14} color="onPrimary" />
      )}
      {state === 'interrupted' && (
        <Icon name="close" size={14} color="surface" />
      )}
      {state === 'current' && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  step: {flexDirection: 'row', gap: spacing.md},
  rail: {alignItems: 'center', gap: 2},
  line: {flex: 1, width: 2, marginBottom: 2, backgroundColor: colors.border},
  completedLine: {backgroundColor: colors.primary},
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  spaced: {paddingBottom: spacing.md},
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
  },
  done: {backgroundColor: colors.primary},
  current: {borderWidth: 2, borderColor: colors.primary},
  pending: {borderWidth: 1.5, borderColor: colors.textSecondary},
  interrupted: {backgroundColor: colors.warning},
  dot: {
    width: 12,
    height: 12,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
