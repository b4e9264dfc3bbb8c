import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {Patient} from '../../api/types.generated';
import {Avatar, Column, Icon, Row, Text, Touchable} from '../../components';
import {useIsLargeText} from '../../theme';

/** The patient's name in the header of More, or an invitation to sign in. */
export function AccountLink({patient}: {patient: Patient | null}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      onPress={() => navigation.navigate(patient ? 'Profile' : 'SignIn')}>
      <Row>
        <Avatar name={patient?.fullName} variant="header" />
        <Column fill>
          <Text
            variant="heading"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}>
            {patient?.fullName ?? t('common.signIn')}
          </Text>
          <Text
            variant="secondary"
            color="onHeader"
            maxFontSizeMultiplier={1.3}>
            {patient
              ? t('account.more.editProfile')
              : t('account.more.signInMessage')}
          </Text>
        </Column>
        {!isLargeText && (
          <Icon name="chevron-forward" size={18} color="onHeader" />
        )}
      </Row>
    </Touchable>
  );
}
