import {useTranslation} from 'react-i18next';

import type {Branch} from '../../../api/types.generated';
import {Icon, IconTile, ListGroup, ListRow} from '../../../components';
import {joinDetails} from '../../../utils/text';
import {formatAddress} from '../../branches/address';
import {formatDistance, type WithDistance} from '../../branches/distance';

interface BranchOptionProps {
  branch: WithDistance<Branch>;
  isSelected: boolean;
  isLastVisited: boolean;
  onPress: () => void;
}

export function BranchOption({
  branch,
  isSelected,
  isLastVisited,
  onPress,
}: BranchOptionProps) {
  const {t} = useTranslation();
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="location-outline" />}
        trailing={
          isSelected ? (
            <Icon name="checkmark-circle" size={24} color="primary" />
          ) : undefined
        }
        title={joinDetails(
          branch.name,
          isLastVisited && t('appointments.branch.lastVisited'),
        )}
        subtitle={formatAddress(branch)}
        value={
          branch.distanceKm === undefined
            ? undefined
            : formatDistance(branch.distanceKm)
        }
        onPress={onPress}
      />
    </ListGroup>
  );
}
