import {useEffect, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {radii, spacing, useTheme} from '../theme';
import {Card} from './Card';
import {ListGroup} from './ListRow';
import {Column, Row} from './Row';
import {ScreenContent} from './ScreenContent';

/** Pulses a screen's `SkeletonBlock`s. Reanimated honours reduced motion. */
export function Skeleton({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <ScreenContent>
      <Animated.View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={[styles.skeleton, pulse]}>
        {children}
      </Animated.View>
    </ScreenContent>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = radii.slot,
}: SkeletonBlockProps) {
  const {colors} = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.border,
      }}
    />
  );
}

interface SkeletonCardsProps {
  count?: number;
  leading?: 'tile' | 'avatar' | 'none';
  hasBadge?: boolean;
}

/** Placeholders for the common card: a tile or avatar, a title and a detail line. */
export function SkeletonCards({
  count = 4,
  leading = 'tile',
  hasBadge,
}: SkeletonCardsProps) {
  return Array.from({length: count}, (_, index) => (
    <Card key={index}>
      <Row align="flex-start">
        {leading !== 'none' && (
          <SkeletonBlock
            width={44}
            height={44}
            radius={leading === 'avatar' ? radii.full : radii.control}
          />
        )}
        <Column fill gap="sm">
          <SkeletonBlock width="70%" height={18} />
          <SkeletonBlock width="45%" />
          {hasBadge && <SkeletonBlock width={88} height={20} />}
        </Column>
      </Row>
    </Card>
  ));
}

/** Placeholders for a section title above a `ListGroup` with icons. */
export function SkeletonRows({count}: {count: number}) {
  return (
    <>
      <SkeletonBlock width="40%" height={22} />
      <ListGroup hasIcons>
        {Array.from({length: count}, (_, index) => (
          <Row key={index} style={styles.row}>
            <SkeletonBlock width={22} height={22} />
            <Column fill gap="sm">
              <SkeletonBlock width="60%" height={16} />
              <SkeletonBlock width="80%" height={12} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.md},
  row: {paddingVertical: spacing.lg},
});
