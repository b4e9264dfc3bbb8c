import {View} from 'react-native';

import {createStyles, radii, spacing, useIsLargeText} from '../theme';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {ScreenContent} from './ScreenContent';
import {Text} from './Text';

export interface EmptyStateProps {
  icon: IconName;
  /** The filled icon in the illustration's corner. */
  badgeIcon?: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  badgeIcon = 'flask',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const styles = useStyles();
  // With large text, the illustration would push the next step off the screen.
  const isLargeText = useIsLargeText();
  return (
    <ScreenContent>
      <View style={[styles.container, !isLargeText && styles.inset]}>
        {!isLargeText && (
          <View style={styles.illustration}>
            <Icon name={icon} size={64} color="primary" />
            <View style={styles.badge}>
              <Icon name={badgeIcon} color="onPrimary" />
            </View>
          </View>
        )}
        <Text
          role="heading"
          variant="heading"
          align="center"
          style={styles.title}>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      </View>
    </ScreenContent>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  inset: {paddingHorizontal: spacing.lg, paddingVertical: spacing.lg},
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 148,
    height: 132,
    marginBottom: spacing.xl - spacing.xs,
    borderRadius: radii.sheet,
    borderTopRightRadius: 72,
    backgroundColor: colors.primaryContainer,
  },
  badge: {
    position: 'absolute',
    right: -9,
    bottom: -9,
    alignItems: 'center',
    justifyContent: 'center',
    width: 50,
    height: 50,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  title: {fontSize: 22, lineHeight: 28},
  actions: {gap: spacing.xs, marginTop: spacing.lg},
}));
