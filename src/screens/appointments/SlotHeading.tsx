import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import type {Branch} from '../../api/types.generated';
import {Column, Row, Text} from '../../components';
import {createStyles, radii, useIsLargeText} from '../../theme';
import {capitalize} from '../../utils/text';
import {useDateFormat} from '../../utils/useDateFormat';
import {useAppointmentText} from './useAppointmentText';

interface SlotHeadingProps extends PropsWithChildren {
  slotStart: string;
  branch: Branch;
  isEmphasized?: boolean;
  /** Shown beside the time, or below it when there is no room. */
  badge?: ReactNode;
  /** Leaves the date tile's space empty, for a second appointment on one day. */
  hidesDate?: boolean;
}

/** The date tile and "Mañana, 7:30". `children` are the lines below the time. */
export function SlotHeading({
  slotStart,
  branch,
  isEmphasized,
  badge,
  hidesDate,
  children,
}: SlotHeadingProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const {formatDate, formatRelativeDay} = useDateFormat();
  const zoneLabel = useAppointmentText().getZoneLabel(slotStart, branch);
  const {timeZone} = branch;
  const isThisYear =
    formatDate(slotStart, 'year', timeZone) === formatDate(Date.now(), 'year');
  const dayStyle = isThisYear ? 'longDayMonth' : 'date';
  const day = capitalize(formatRelativeDay(slotStart, dayStyle, timeZone));
  const tileColor = isEmphasized ? 'onPrimary' : 'primaryText';

  return (
    <Row align="flex-start" style={styles.heading}>
      {!isLargeText && (
        <View
          aria-hidden
          style={[
            styles.tile,
            isEmphasized && styles.emphasized,
            hidesDate && styles.hidden,
          ]}>
          <Text variant="caption" weight="semibold" color={tileColor}>
            {formatDate(slotStart, 'weekday', timeZone).toUpperCase()}
          </Text>
          <Text variant="figure" color={tileColor}>
            {formatDate(slotStart, 'day', timeZone)}
          </Text>
        </View>
      )}
      <Column fill>
        <Row wrap gap="xs" justify="space-between">
          <Text variant={isEmphasized ? 'heading' : 'bodyStrong'}>
            {`${day}, ${formatDate(slotStart, 'time', timeZone)}`}
          </Text>
          {badge}
        </Row>
        {zoneLabel && (
          <Text variant="label" color="primaryText">
            {capitalize(zoneLabel)}
          </Text>
        )}
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  heading: {flexGrow: 1, flexShrink: 1},
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 60,
    minHeight: 60,
    borderRadius: radii.control,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.primaryContainer,
  },
  emphasized: {backgroundColor: colors.primary},
  hidden: {opacity: 0},
}));
