import {useTranslation} from 'react-i18next';

import {Notice, useAnnouncement} from '../../components';
import {useLanguage} from '../../i18n';
import {selectCartItems, selectPriceChanges} from '../../store/cartSlice';
import {useAppSelector} from '../../store/hooks';
import {formatMoney} from '../../utils/money';
import {getStudyName} from '../../utils/studyName';

/** Lists what the lab changed in the cart's studies, if anything. */
export function PriceChangeNotice() {
  const {t} = useTranslation();
  const language = useLanguage();
  const changes = useAppSelector(selectPriceChanges);
  const hasItems = useAppSelector(selectCartItems).length > 0;

  const sentences = changes.map(change => {
    const name = getStudyName(change, language);
    return change.currentPriceMXN === undefined
      ? t('checkout.priceChange.removed', {name})
      : t('checkout.priceChange.changed', {
          name,
          previous: formatMoney(change.previousPriceMXN),
          current: formatMoney(change.currentPriceMXN),
        });
  });
  useAnnouncement(sentences.join(' ') || undefined);

  if (changes.length === 0) {
    return null;
  }
  const title = changes.some(change => change.currentPriceMXN === undefined)
    ? t('checkout.priceChange.removedTitle')
    : t('checkout.priceChange.title', {count: changes.length});
  const advice = hasItems ? [t('checkout.priceChange.review')] : [];
  return (
    <Notice
      tone="warning"
      icon="pricetag-outline"
      title={title}
      message={[...sentences, ...advice].join('\n')}
    />
  );
}
