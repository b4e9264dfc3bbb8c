import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../theme';
import {Row} from './Row';
import {Text} from './Text';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({title, trailing}: SectionTitleProps) {
  return (
    <Row wrap gap="sm" justify="space-between" style={styles.row}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginTop: spacing.xs},
  title: {flexShrink: 1},
});
