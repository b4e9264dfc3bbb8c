import type {Branch} from '../../api/types.generated';

export function formatAddress({address, city}: Branch): string {
  return `${address}, ${city}`;
}
