import type {BranchMapProps} from '../branchMap';

export function BranchMap(_props: BranchMapProps) {
  return null;
}
