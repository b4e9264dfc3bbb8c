import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card, Icon, ListGroup, ListRow, Row, Text} from '../../components';
import {spacing, useIsLargeText} from '../../theme';

const SHORTCUTS = [
  {screen: 'Purchases', icon: 'bag-check-outline', labelKey: 'purchases'},
  {screen: 'Invoices', icon: 'receipt-outline', labelKey: 'invoices'},
  {screen: 'Guide', icon: 'book-outline', labelKey: 'guide'},
] as const;

/** The three tiles at the top of More. Large text turns them into rows. */
export function Shortcuts() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isStacked = useIsLargeText();

  if (isStacked) {
    return (
      <ListGroup>
        {SHORTCUTS.map(({screen, labelKey}) => (
          <ListRow
            key={screen}
            title={t(`account.more.${labelKey}`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </ListGroup>
    );
  }
  return (
    <Row gap="sm" align="stretch">
      {SHORTCUTS.map(({screen, icon, labelKey}) => (
        <Card
          key={screen}
          style={styles.tile}
          onPress={() => navigation.navigate(screen)}>
          <Icon name={icon} size={28} />
          <Text variant="label" align="center">
            {t(`account.more.${labelKey}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs},
});
