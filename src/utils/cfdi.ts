import {enumValues} from '../api/constraints.generated';
import type {CfdiUse, TaxRegime} from '../api/types.generated';

// These follow the tax authority's c_UsoCFDI catalog. S01 is valid for every regime.
// prettier-ignore
const D01_REGIMES: TaxRegime[] = ['605', '606', '607', '608', '611', '612', '614', '615', '625'];
// prettier-ignore
const G03_REGIMES: TaxRegime[] = ['601', '603', '606', '612', '620', '621', '622', '623', '624', '625', '626'];

/** Employees, the self-employed and the simplified regime: most patients. */
const COMMON_REGIMES: TaxRegime[] = ['605', '612', '626'];

/** Every regime, the common ones first. */
export const TAX_REGIMES = [
  ...new Set([...COMMON_REGIMES, ...enumValues.TaxRegime]),
];

/** Returns the uses that are valid for `regime`, with medical expenses (D01) first. */
export function listCfdiUses(regime: TaxRegime): CfdiUse[] {
  const uses: CfdiUse[] = [];
  if (D01_REGIMES.includes(regime)) {
    uses.push('D01');
  }
  if (G03_REGIMES.includes(regime)) {
    uses.push('G03');
  }
  return [...uses, 'S01'];
}

export function isValidPostalCode(text: string): boolean {
  return /^\d{5}$/.test(text.replace(/\s/g, ''));
}
