import {useTranslation} from 'react-i18next';

import {Header, ListGroup, RadioList, Screen, Text} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {resolveLanguage} from '../../i18n/resolveLanguage';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  languageChanged,
  selectLanguagePreference,
  type LanguagePreference,
} from '../../store/preferencesSlice';

export function LanguageScreen() {
  const {t} = useTranslation();
  const {locale} = useServices();
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectLanguagePreference);
  const deviceLanguage = resolveLanguage('device', locale.getLanguageTags());
  return (
    <Screen header={<Header title={t('account.language.title')} />}>
      <ListGroup>
        <RadioList<LanguagePreference>
          label={t('account.language.title')}
          options={[
            {
              value: 'device',
              label: t('account.language.device'),
              description: t(`account.language.names.${deviceLanguage}`),
            },
            {value: 'es', label: t('account.language.names.es')},
            {value: 'en', label: t('account.language.names.en')},
          ]}
          value={preference}
          onChange={value => dispatch(languageChanged(value))}
        />
      </ListGroup>
      <Text variant="secondary">{t('account.language.note')}</Text>
    </Screen>
  );
}
