import {useTranslation} from 'react-i18next';

import {IconTile, ListGroup, ListRow, SectionTitle} from '../../components';
import {useLanguage} from '../../i18n';
import {getStudyName} from '../../utils/studyName';
import {getFirstName, joinDetails} from '../../utils/text';
import {useDateFormat} from '../../utils/useDateFormat';
import type {PrepaidVisit} from './rules/prepayment';

interface PrepaidVisitListProps {
  title: string;
  visits: PrepaidVisit[];
  onSelect: (visit: PrepaidVisit) => void;
}

/** Paid studies that have no appointment, one row for each purchase and person. */
export function PrepaidVisitList({
  title,
  visits,
  onSelect,
}: PrepaidVisitListProps) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const language = useLanguage();
  if (visits.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      <ListGroup>
        {visits.map(visit => {
          const {purchase, forPersonId, items} = visit;
          return (
            <ListRow
              key={`${purchase.id}/${forPersonId}`}
              leading={<IconTile icon="qr-code-outline" tone="success" />}
              title={items.map(item => getStudyName(item, language)).join(', ')}
              subtitle={joinDetails(
                getFirstName(items[0].personName),
                purchase.expiresAt &&
                  t('appointments.studies.expires', {
                    date: formatDate(purchase.expiresAt, 'dayMonth'),
                  }),
              )}
              onPress={() => onSelect(visit)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
