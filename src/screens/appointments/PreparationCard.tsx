import {useTranslation} from 'react-i18next';

import type {Study} from '../../api/types.generated';
import {Card, Text} from '../../components';
import {PreparationList} from '../studies/PreparationList';

/** One merged preparation for all the localized `studies`. */
export function PreparationCard({studies}: {studies: Study[]}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('studies.preparation.title')}
      </Text>
      <PreparationList studies={studies} />
    </Card>
  );
}
