const DECIMAL_AMOUNT = /^(\d+)(?:\.(\d{1,2}))?$/;

/** Converts a decimal amount from the API, such as "1290.50", to centavos. */
export function parseCentavos(amount: string): number {
  const match = DECIMAL_AMOUNT.exec(amount);
  if (!match) {
    throw new RangeError(`amount "${amount}" is not a decimal amount of MXN`);
  }
  const [, pesos, fraction = ''] = match;
  return Number(pesos) * 100 + Number(fraction.padEnd(2, '0'));
}

/** Converts centavos to the API's decimal amount: 129050 → "1290.50". */
export function toDecimalAmount(centavos: number): string {
  const fraction = String(centavos % 100).padStart(2, '0');
  return `${Math.trunc(centavos / 100)}.${fraction}`;
}

/** Formats centavos as both languages write pesos: 129050 → "$1,290.50". */
export function formatCentavos(centavos: number): string {
  return `$${toDecimalAmount(centavos).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}

/** Formats a decimal amount from the API: "1290.5" → "$1,290.50". */
export function formatMoney(amount: string): string {
  return formatCentavos(parseCentavos(amount));
}
