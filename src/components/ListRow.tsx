import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {sizes, spacing, useIsLargeText} from '../theme';
import {Card} from './Card';
import {Divider} from './Divider';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ICON_SIZE = 22;

export interface ListRowProps
  extends Pick<ViewProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  /** The current setting, shown before the chevron. */
  value?: string;
  icon?: IconName;
  /** An `Avatar` or an `IconTile`. Like `icon`, it gives way to large text. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  onPress,
  trailing = onPress && (
    <Icon name="chevron-forward" size={18} color="textSecondary" />
  ),
  destructive,
  disabled,
  ...accessibilityProps
}: ListRowProps) {
  const isStacked = useIsLargeText();
  const valueText = value ? <Text variant="secondary">{value}</Text> : null;
  const content = (
    <>
      {!isStacked && leading}
      {icon && !isStacked && (
        <Icon
          name={icon}
          size={ICON_SIZE}
          color={destructive ? 'error' : 'primaryText'}
        />
      )}
      <View style={styles.texts}>
        <Text
          weight={leading ? 'semibold' : 'medium'}
          color={destructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      {...accessibilityProps}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

interface ListGroupProps extends ViewProps {
  /** Starts the dividers after the rows' icons. */
  hasIcons?: boolean;
}

/** A card of rows with dividers between them. */
export function ListGroup({hasIcons, children, ...props}: ListGroupProps) {
  const isStacked = useIsLargeText();
  const inset = hasIcons && !isStacked ? ICON_SIZE + spacing.md : 0;
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props} style={[styles.group, props.style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={inset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  disabled: {opacity: 0.5},
  texts: {flex: 1},
  group: {gap: 0, paddingVertical: 2},
});
