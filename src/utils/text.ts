export const NO_BREAK_SPACE = '\u00a0';

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present with a middle dot: "Ana · Del Valle". */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Splits a folio in two groups for reading: "H4T8R2WN6C" → "H4T8R 2WN6C". */
export function formatFolio(folio: string, separator = ' '): string {
  return `${folio.slice(0, 5)}${separator}${folio.slice(5)}`.trim();
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/, 1).join('');
}

const NAME_PARTICLE = /^(de|del|la|las|los|y)$/i;

/** Returns the initials of the first two words, skipping particles like "de". */
export function getInitials(fullName: string): string {
  return fullName
    .trim()
    .split(/\s+/)
    .filter(word => !NAME_PARTICLE.test(word))
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
