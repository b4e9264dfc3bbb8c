import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Column, Icon, Text, Touchable} from '../../components';
import {spacing} from '../../theme';

export function CertificationsLink() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Certifications')}
      style={styles.link}>
      <Icon name="ribbon-outline" size={20} />
      <Column fill>
        <Text variant="secondary">{t('auth.welcome.certifications')}</Text>
      </Column>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
