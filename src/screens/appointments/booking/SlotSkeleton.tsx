import {Column, Row, Skeleton, SkeletonBlock} from '../../../components';

export function SlotSkeleton() {
  const renderRow = (cellCount: number, height: number) => (
    <Row gap="sm">
      {Array.from({length: cellCount}, (_, index) => (
        <Column key={index} fill>
          <SkeletonBlock height={height} />
        </Column>
      ))}
    </Row>
  );
  return (
    <Skeleton>
      <SkeletonBlock width="25%" height={24} />
      {renderRow(5, 76)}
      <SkeletonBlock width="40%" height={24} />
      {renderRow(4, 44)}
      {renderRow(4, 44)}
      {renderRow(4, 44)}
    </Skeleton>
  );
}
