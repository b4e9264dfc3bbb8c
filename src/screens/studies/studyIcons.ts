import type {RestrictionKind, StudyCategory} from '../../api/types.generated';
import type {IconName} from '../../components';

export const CATEGORY_ICONS: Record<StudyCategory, IconName> = {
  blood: 'water-outline',
  urine: 'beaker-outline',
  imaging: 'scan-outline',
  cardiology: 'pulse-outline',
  gynecology: 'female-outline',
  packages: 'layers-outline',
};

export const RESTRICTION_ICONS: Record<RestrictionKind, IconName> = {
  food: 'cafe-outline',
  water: 'water-outline',
  alcohol: 'wine-outline',
  medication: 'medkit-outline',
  exercise: 'barbell-outline',
  hygiene: 'sparkles-outline',
  clothing: 'shirt-outline',
  documents: 'document-text-outline',
  timing: 'time-outline',
  other: 'information-circle-outline',
};
