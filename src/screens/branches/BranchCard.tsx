import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Branch} from '../../api/types.generated';
import {Card, Column, IconButton, Text, Touchable} from '../../components';
import {createStyles, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {formatAddress} from './address';
import {formatDistance, type WithDistance} from './distance';
import {OpeningStatus} from './OpeningStatus';

const BORDER_WIDTH = 2;

interface BranchCardProps {
  branch: WithDistance<Branch>;
  isSelected: boolean;
  onOpen: (branchId: string) => void;
  onShowOnMap: (branchId: string) => void;
}

export const BranchCard = memo(function BranchCardContent({
  branch,
  isSelected,
  onOpen,
  onShowOnMap,
}: BranchCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Touchable onPress={() => onOpen(branch.id)} style={styles.details}>
        <Text variant="bodyStrong">{branch.name}</Text>
        <OpeningStatus branch={branch} />
        <Text variant="secondary">{formatAddress(branch)}</Text>
        <Text variant="caption" color="primaryText" style={styles.services}>
          {joinDetails(
            ...branch.services
              .filter(service => service !== 'packages')
              .map(service => t(`studies.categories.${service}`)),
          )}
        </Text>
      </Touchable>
      <Column gap="xs" style={styles.side}>
        <IconButton
          filled
          icon={isSelected ? 'location' : 'location-outline'}
          label={t('branches.showOnMap', {name: branch.name})}
          onPress={() => onShowOnMap(branch.id)}
        />
        {branch.distanceKm !== undefined && (
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {formatDistance(branch.distanceKm)}
          </Text>
        )}
      </Column>
    </Card>
  );
});

const useStyles = createStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
  },
  selected: {borderColor: colors.primary},
  details: {flex: 1, gap: 2, padding: spacing.lg - BORDER_WIDTH},
  services: {marginTop: spacing.xs},
  side: {
    alignItems: 'center',
    paddingTop: spacing.lg - BORDER_WIDTH,
    paddingRight: spacing.lg - BORDER_WIDTH,
  },
}));
