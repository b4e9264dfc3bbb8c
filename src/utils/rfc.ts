const RFC_PATTERN = /^[A-ZÑ&]{3,4}(\d{2})(\d{2})(\d{2})[A-Z\d]{3}$/;

/** Checks an RFC as typed. The check digit is not verified, because some issued RFCs fail it. */
export function isValidRfc(text: string): boolean {
  const rfc = text
    .normalize('NFKC')
    .replace(/[\s\u200b-\u2015\u202a-\u202e-]/g, '')
    .toUpperCase();
  const match = RFC_PATTERN.exec(rfc);
  if (!match) {
    return false;
  }
  const [year, month, day] = match.slice(1).map(Number);
  const date = new Date(Date.UTC(2000 + year, month - 1, day));
  return date.getUTCMonth() === month - 1;
}
