import {Skeleton, SkeletonBlock, SkeletonCards} from '../../components';
import {radii} from '../../theme';

export function BranchesSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={200} radius={radii.card} />
      <SkeletonCards count={3} leading="none" hasBadge />
    </Skeleton>
  );
}
