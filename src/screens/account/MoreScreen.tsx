import {useTranslation} from 'react-i18next';

import {
  LargeHeader,
  ListGroup,
  ListRow,
  Screen,
  useConfirm,
} from '../../components';
import {useLanguage} from '../../i18n';
import type {TabScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {signedOut} from '../../store/sessionActions';
import {selectPatient} from '../../store/sessionSlice';
import {NotificationBell} from '../notifications/NotificationBell';
import {AccountLink} from './AccountLink';
import {Shortcuts} from './Shortcuts';
import {MAX_DEPENDENT_COUNT, usePeople} from './usePeople';

export function MoreScreen({navigation}: TabScreenProps<'More'>) {
  const {t} = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const patient = useAppSelector(selectPatient);
  const {people, isComplete} = usePeople();
  const dependentUsage = t('account.dependents.usage', {
    used: people.filter(person => !person.isSelf).length,
    limit: MAX_DEPENDENT_COUNT,
  });

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.label'),
    });
    if (isConfirmed) {
      dispatch(signedOut('requested'));
    }
  }

  return (
    <Screen
      header={
        <LargeHeader
          title={t('common.tabs.More')}
          actions={<NotificationBell />}>
          <AccountLink patient={patient} />
        </LargeHeader>
      }>
      <Shortcuts />
      <ListGroup hasIcons>
        <ListRow
          icon="people-outline"
          title={t('account.dependents.title')}
          value={isComplete ? dependentUsage : undefined}
          onPress={() => navigation.navigate('Dependents')}
        />
        <ListRow
          icon="notifications-outline"
          title={t('account.more.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="language-outline"
          title={t('account.language.title')}
          value={t(`account.language.names.${language}`)}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('account.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="ribbon-outline"
          title={t('guide.certifications.title')}
          onPress={() => navigation.navigate('Certifications')}
        />
      </ListGroup>
      {patient && (
        <ListGroup hasIcons>
          <ListRow
            icon="log-out-outline"
            title={t('account.signOut.label')}
            trailing={null}
            onPress={confirmSignOut}
          />
          <ListRow
            destructive
            icon="trash-outline"
            title={t('account.deletion.title')}
            trailing={null}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
