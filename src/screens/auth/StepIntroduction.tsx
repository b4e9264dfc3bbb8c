import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';

import {Column, IconTile, Text, type IconName} from '../../components';
import {spacing, useIsLargeText} from '../../theme';

interface StepIntroductionProps extends PropsWithChildren {
  icon: IconName;
  title: string;
}

/** Scrolls with the form, since a tall header would leave no room above the keyboard. */
export function StepIntroduction({
  icon,
  title,
  children,
}: StepIntroductionProps) {
  const isLargeText = useIsLargeText();
  return (
    <Column gap="md" style={styles.introduction}>
      {!isLargeText && <IconTile icon={icon} tone="solid" size={52} />}
      <Column gap="xs">
        <Text role="heading" variant="figure">
          {title}
        </Text>
        <Text color="textSecondary">{children}</Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: {paddingVertical: spacing.sm},
});
