/** Groups a Mexican E.164 number as it is dialled: "+525512345678" → "55 1234 5678". */
export function formatPhone(phone: string): string {
  // Mexico City, Guadalajara and Monterrey have two-digit area codes.
  return phone
    .replace(/^\+52(55|56|33|81)(\d{4})(\d{4})$/, '$1 $2 $3')
    .replace(/^\+52(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3');
}
