import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';

import {spacing, useIsLargeText, type SpacingName} from '../theme';

interface RowProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Lays the children out in a column when the text is too large for a row. */
  stackOnLargeText?: boolean;
}

export function Row({
  gap = 'md',
  align = 'center',
  justify,
  wrap,
  stackOnLargeText,
  style,
  ...props
}: RowProps) {
  const isStacked = useIsLargeText() && stackOnLargeText;
  return (
    <View
      {...props}
      style={[
        {gap: spacing[gap]},
        isStacked
          ? styles.column
          : [
              styles.row,
              wrap && styles.wrap,
              {alignItems: align, justifyContent: justify},
            ],
        style,
      ]}
    />
  );
}

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  /** Takes the width that the other children of a `Row` leave, stacked or not. */
  fill?: boolean;
}

export function Column({gap, fill, style, ...props}: ColumnProps) {
  return (
    <View
      {...props}
      style={[gap && {gap: spacing[gap]}, fill && styles.fill, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  column: {alignItems: 'flex-start'},
  fill: {flexGrow: 1, flexShrink: 1, maxWidth: '100%'},
});
