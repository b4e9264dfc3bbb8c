import {useTranslation} from 'react-i18next';

import {IconTile, ListGroup, ListRow, SectionTitle} from '../../../components';
import {formatFolio, getFirstName, joinDetails} from '../../../utils/text';
import {listStudyIds} from '../rules/prepayment';
import type {BookingFlow} from './useBookingFlow';

/** Paid studies by purchase and person. One tap answers the whole step. */
export function PrepaidVisitList({flow}: {flow: BookingFlow}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle title={t('appointments.studies.purchases')} />
      <ListGroup>
        {flow.prepaidVisits.map(visit => {
          const {purchase, forPersonId, items} = visit;
          const studyIds = listStudyIds(visit);
          return (
            <ListRow
              key={`${purchase.id}/${forPersonId}`}
              leading={<IconTile icon="qr-code-outline" tone="success" />}
              title={studyIds.map(flow.getStudyName).join(', ')}
              subtitle={joinDetails(
                getFirstName(items[0].personName),
                formatFolio(purchase.folio),
              )}
              onPress={() =>
                flow.continueWith({
                  studyIds,
                  forPersonId,
                  purchaseId: purchase.id,
                })
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}
