import {useTranslation} from 'react-i18next';

import {Card, Column, Header, Notice, Screen, Text} from '../../components';
import {selectGuide} from '../../store/catalogSelectors';
import {useAppSelector} from '../../store/hooks';
import {selectPatient} from '../../store/sessionSlice';
import {formatPhone} from '../../utils/phone';
import {useDateFormat} from '../../utils/useDateFormat';
import {PRIVACY_NOTICE_VERSION} from './privacyNotice';

export function PrivacyNoticeScreen() {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const consentAt = useAppSelector(selectPatient)?.privacyConsentAt;
  const lab = useAppSelector(selectGuide)?.labProfile;
  const sections = t('account.privacyNotice.sections', {returnObjects: true});

  return (
    <Screen header={<Header title={t('account.privacyNotice.title')} />}>
      <Text variant="secondary">
        {t('account.privacyNotice.updatedOn', {
          date: formatDate(PRIVACY_NOTICE_VERSION, 'longDate'),
        })}
      </Text>
      {consentAt && (
        <Notice
          icon="shield-checkmark-outline"
          message={t('account.privacyNotice.acceptedOn', {
            date: formatDate(consentAt, 'longDate'),
          })}
        />
      )}
      <Card>
        <Text role="heading" variant="heading">
          {t('account.privacyNotice.controllerTitle')}
        </Text>
        <Text>{t('account.privacyNotice.controller')}</Text>
        {lab && (
          <Column gap="xs">
            <Text variant="bodyStrong">{lab.name}</Text>
            <Text selectable variant="secondary">
              {[lab.address, lab.email, formatPhone(lab.phone)]
                .filter(Boolean)
                .join('\n')}
            </Text>
          </Column>
        )}
      </Card>
      {Object.entries(sections).map(([key, {title, body}]) => (
        <Card key={key}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text>{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
