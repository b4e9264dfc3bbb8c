import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {Order, OrderStudy} from '../../api/types.generated';
import {IconTile, ListGroup, ListRow} from '../../components';
import {StudyNotice} from './StudyNotice';

/** Reports whether `StudyDetails` renders anything for the ready `study`. */
export function hasStudyDetails(study: OrderStudy): boolean {
  return Boolean(
    study.correctedAt || study.statusNote || study.imageSeries.length,
  );
}

/** A ready study's correction or note, and the link to its images. */
export function StudyDetails({
  order,
  study,
}: {
  order: Order;
  study: OrderStudy;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const imageCount = study.imageSeries.length;
  return (
    <>
      <StudyNotice order={order} study={study} />
      {imageCount > 0 && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="images-outline" />}
            title={t('results.result.viewImages')}
            subtitle={t('results.result.imageCount', {count: imageCount})}
            onPress={() =>
              navigation.navigate('ImageViewer', {
                orderId: order.id,
                studyId: study.studyId,
              })
            }
          />
        </ListGroup>
      )}
    </>
  );
}
