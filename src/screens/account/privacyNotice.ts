/** The date of the text in `account.privacyNotice`. The server stores it with each consent. */
export const PRIVACY_NOTICE_VERSION = '2027-01-01';
