import { toApiFailure } from './api-failure';

const FALLBACK_TEXT = 'Something went wrong. Try again.';

const TEXT_BY_CODE: Record<string, string> = {
  no_connection: 'No connection. Try again when you have a signal.',
  timeout: 'This is taking too long. Check your connection and try again.',
  unauthenticated: 'You are signed out. Sign in again to continue.',
  sign_in_failed: 'Sign-in failed, try again.',
  forbidden: 'You are not allowed to do this. Ask your team coordinator.',
  not_found: 'This is no longer available to your team.',
  database_unavailable: 'Roundwell is not available right now. Try again in a minute.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  payload_too_large: 'This is too large to send.',
  validation_failed: 'Something you entered was not accepted. Check it and try again.',

  linked_to_other_team: 'This patient is linked to another team. That team must unlink them first.',
  patient_unlinked: 'This patient is no longer linked to your team.',
  absence_overlaps: 'This overlaps with another absence.',

  version_conflict: 'This dose changed in the meantime.',
  already_signed: 'This dose was already signed.',
  not_signed: 'This dose has not been signed.',
  cancelled: 'This dose was cancelled.',
  already_postponed: 'This dose was already postponed once.',
  postpone_not_allowed: 'This dose can’t be postponed to that time.',
  not_signable_yet: 'It is too early to sign this dose.',
  early_confirmation_required: 'This dose is more than an hour early and needs your confirmation.',
  outdated_confirmation_required: 'The order or advice changed and needs your confirmation.',
  limit_confirmation_required: 'This dose goes over the order’s limit and needs your confirmation.',
  late_note_required: 'This dose was missed, so it needs a note.',
  dose_required: 'There is no dosing advice for this day. Call the anticoagulation service.',
  dose_mismatch: 'The dose changed in the meantime.',
  zero_dose: 'The advice is not to give this medicine on this day.',
  double_check_required: 'This dose needs an approved double check.',

  check_already_pending: 'A double check is already waiting for this dose.',
  checker_unavailable: 'This colleague is no longer on duty. Choose someone else.',
  check_not_needed: 'This dose does not need a double check.',
  check_expired: 'This double check has expired.',
  check_not_pending: 'This double check is no longer waiting.',
  invalid_image: 'This photo can’t be used. Take a new one.',

  meter_result_used: 'This meter result is already stored for another patient. Measure again.',
  meter_result_duplicate: 'This meter result is already stored for this patient.',
};

export function getErrorCodeText(code: string): string {
  return TEXT_BY_CODE[code] ?? FALLBACK_TEXT;
}

/** The user-facing sentence for a caught error. */
export function getErrorText(error: unknown): string {
  return getErrorCodeText(toApiFailure(error).code);
}
