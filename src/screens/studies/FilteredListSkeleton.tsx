import {Row, Skeleton, SkeletonBlock, SkeletonCards} from '../../components';
import {radii} from '../../theme';

/** The shape of a row of filter chips above a list of cards. */
export function FilteredListSkeleton({leading}: {leading: 'tile' | 'none'}) {
  return (
    <Skeleton>
      <Row gap="sm">
        {[72, 84, 76].map(width => (
          <SkeletonBlock
            key={width}
            width={width}
            height={44}
            radius={radii.full}
          />
        ))}
      </Row>
      <SkeletonCards count={5} leading={leading} hasBadge />
    </Skeleton>
  );
}
