import type {ApiErrorCode} from '../../api/apiError';

export const errors = {
  codes: {
    offline: 'You’re offline. Check your connection and try again.',
    timeout: 'This is taking longer than usual. Try again.',
    cancelled: 'That didn’t finish. Try again.',
    invalid_request:
      'Something you entered isn’t valid. Check it and try again.',
    request_too_large:
      'That is too much information. Shorten it and try again.',
    unauthorized: 'Your session has ended. Sign in again to continue.',
    not_found: 'This is no longer available.',
    rate_limited: 'Too many attempts. Wait a little before trying again.',
    service_unavailable:
      'The service is unavailable right now. Try again in a few minutes.',
    internal_error: 'Something went wrong on our side. Try again.',
    idempotency_key_reused:
      'We already received an earlier request. Check it before trying again.',
    invalid_sign_in_code: 'That code isn’t right. Check the latest email.',
    sign_in_code_expired: 'That code no longer works. Ask for a new one.',
    profile_required: 'Complete your profile to continue.',
    dependent_limit_reached: 'You can have up to 5 family members.',
    dependent_has_appointments:
      'This person has upcoming appointments. Cancel them first.',
    invalid_folio_or_code:
      'The folio or access code doesn’t match. Check your receipt.',
    folio_locked: 'For your security, we paused access to this folio.',
    folio_in_use: 'That folio belongs to another order.',
    birth_date_mismatch:
      'This person’s date of birth doesn’t match the order’s.',
    order_already_linked: 'This order is already saved to another account.',
    stale_revision: 'There is a newer version. Refresh and try again.',
    revision_conflict: 'The information has changed. Refresh and try again.',
    invalid_file: 'We couldn’t open the file. Call your branch.',
    result_not_ready: 'This result is still in process.',
    doctor_link_limit_reached:
      'You have too many active links. Turn one off to create another.',
    price_changed: 'A price has changed. Check the total before paying.',
    payment_unavailable:
      'We can’t take payments right now. Try again in a few minutes.',
    purchase_not_paid: 'This purchase isn’t paid.',
    purchase_expired:
      'Your purchase isn’t valid on that date. Check when it expires.',
    unit_unavailable: 'That study in your purchase is already used or booked.',
    slot_full: 'That time has just filled up. Choose another.',
    slot_unavailable: 'That time is no longer available. Choose another.',
    slot_already_booked: 'This person already has an appointment at that time.',
    study_unavailable: 'One of the studies isn’t available at that branch.',
    appointment_limit_reached:
      'You can have up to 20 upcoming appointments. Cancel one to book another.',
    appointment_not_booked: 'This appointment is no longer active.',
    change_deadline_passed:
      'You can only cancel or change an appointment up to 2 hours before it.',
  } satisfies Record<ApiErrorCode, string>,
  retryAfter_one: 'Too many attempts. Try again in {{count}} minute.',
  retryAfter_other: 'Too many attempts. Try again in {{count}} minutes.',
  unexpected: 'Something went wrong. Try again.',
};
