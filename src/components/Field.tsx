import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {createStyles, fonts, radii, sizes, spacing, typography} from '../theme';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint` and outlines the control. */
  error?: string;
}

/** The label above a form control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      {/* The control carries the label for screen readers. */}
      <Text aria-hidden variant="bodyStrong">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

export function FieldError({message}: {message: string}) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="secondary" color="error">
      {message}
    </Text>
  );
}

export const useFieldStyles = createStyles(({colors}) => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {borderColor: colors.error},
  readOnly: {backgroundColor: colors.border},
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  /** Lets a trailing 44-point button reach the edge of `box`. */
  trailing: {marginRight: -10},
}));
