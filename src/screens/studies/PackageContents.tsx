import {useTranslation} from 'react-i18next';

import type {Study} from '../../api/types.generated';
import {Badge, SectionTitle} from '../../components';
import {formatCentavos, parseCentavos} from '../../utils/money';
import {StudyLinks} from './StudyLinks';

interface PackageContentsProps {
  study: Study;
  studiesById: ReadonlyMap<string, Study>;
}

export function PackageContents({study, studiesById}: PackageContentsProps) {
  const {t} = useTranslation();
  const includedStudies = (study.includedStudyIds ?? []).flatMap(
    id => studiesById.get(id) ?? [],
  );
  if (includedStudies.length === 0) {
    return null;
  }
  const savingsCentavos = includedStudies.reduce(
    (sum, included) => sum + parseCentavos(included.priceMXN),
    -parseCentavos(study.priceMXN),
  );
  return (
    <>
      <SectionTitle
        title={t('studies.detail.includes')}
        trailing={
          savingsCentavos > 0 && (
            <Badge
              tone="success"
              icon="pricetag-outline"
              label={t('studies.detail.savings', {
                amount: formatCentavos(savingsCentavos),
              })}
            />
          )
        }
      />
      <StudyLinks studies={includedStudies} />
    </>
  );
}
