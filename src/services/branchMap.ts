export interface BranchMapProps {}
