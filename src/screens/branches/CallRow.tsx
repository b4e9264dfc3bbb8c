import {useTranslation} from 'react-i18next';

import {ListRow} from '../../components';
import {formatPhone} from '../../utils/phone';
import {useExternalLink} from './useExternalLink';

export function CallRow({phone}: {phone: string}) {
  const {t} = useTranslation();
  const openLink = useExternalLink();
  return (
    <ListRow
      icon="call-outline"
      title={t('branches.detail.call')}
      subtitle={formatPhone(phone)}
      onPress={() => openLink(browser => browser.dialPhone(phone))}
    />
  );
}
