import {fieldLimits} from '../../api/constraints.generated';

// Zero-width and direction marks come along when an address is copied from a chat or a contact.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Catches the usual slips before a request; the server has the full rule. */
const EMAIL_SHAPE = /^[^\s@,]+@([^\s@,.]+\.)+[^\s@,.]{2,}$/;

export function normalizeEmail(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase();
}

/** Lets a long address wrap before its "@", with a zero-width space. For display only. */
export function formatEmail(email: string): string {
  return email.replace('@', '\u200b@');
}

export function isValidEmail(text: string): boolean {
  const email = normalizeEmail(text);
  return (
    email.length <= fieldLimits.SignInCodeRequest.email.maxLength &&
    EMAIL_SHAPE.test(email)
  );
}
