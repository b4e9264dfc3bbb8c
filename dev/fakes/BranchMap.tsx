import type {BranchMapProps} from '../../src/services/branchMap';

export function FakeBranchMap(_props: BranchMapProps) {
  return null;
}
