import {useTranslation} from 'react-i18next';

import {FolioFormScreen} from './FolioFormScreen';
import {useFolioForm} from './useFolioForm';
import {useOpenAsGuest} from './useOpenAsGuest';

export function QuickResultsScreen() {
  const {t} = useTranslation();
  const form = useFolioForm();
  const openAsGuest = useOpenAsGuest(form);
  return (
    <FolioFormScreen
      form={form}
      title={t('results.quick.title')}
      receiptMessage={t('results.quick.receiptMessage')}
      submitLabel={t('results.quick.submit')}
      onSubmit={openAsGuest}
    />
  );
}
