/** Every refusal, with its HTTP status and English message. The app translates by code. */
export const errorCodes = {
  invalid_request: [400, "The request is not valid"],

  unauthorized: [401, "Sign in to continue"],
  token_expired: [401, "The access token has expired"],
  wrong_credentials: [401, "Email or password is wrong"],

  forbidden: [403, "This account may not do that"],
  no_practice: [403, "Set up the practice first"],
  not_linked: [403, "Join a practice first"],
  archived: [403, "The practice has archived this patient"],
  practice_closed: [403, "The practice has closed"],
  link_expired: [403, "This link has expired"],

  not_found: [404, "Not found"],
  slot_overlaps: [409, "Time slot overlaps"],
  stale_version: [412, "This was changed on another device"],
  too_large: [413, "The request is too large"],

  email_taken: [422, "An account with this email already exists"],
  wrong_password: [422, "The password is wrong"],
  reset_code_invalid: [422, "The reset code is wrong or has expired"],
  code_not_valid: [422, "Code not valid"],
  already_linked: [422, "This patient has already joined"],
  patient_archived: [422, "Restore this patient first"],
  too_many_patients: [422, "The practice has reached its limit of patients"],
  too_many_exercises: [422, "The practice has reached its limit of own exercises"],
  erased: [422, "This record was erased and cannot be created again"],
  invalid_state: [422, "That is not possible in the record's current state"],

  import_unreadable: [422, "This is not a CSV, XLSX or vCard file, or it is damaged"],
  import_old_excel: [
    422,
    "This Excel file is in the old format or has a password. Save it as XLSX or CSV without one",
  ],
  import_open_quote: [
    422,
    "A quotation mark is out of place, so the rows cannot be told apart. Correct it in the file",
  ],
  import_empty: [422, "The file holds no patients"],
  import_too_large: [413, "A list can be at most 10 MB, also once unpacked. Split it"],
  import_too_many_rows: [422, "A list can have at most 20,000 rows and 300 columns. Split it"],

  plan_empty: [422, "An active plan needs at least one exercise"],
  plan_ended: [422, "This plan has ended. Continue it as a copy"],
  plan_started: [422, "The start date cannot change once the plan is under way"],
  plan_not_draft: [422, "A plan that was activated can only be ended"],
  too_many_templates: [422, "The practice has reached its limit of templates"],
  log_closed: [422, "Only your own entries can be undone, a patient's only for today and yesterday"],

  appointment_past: [422, "Choose a time in the future"],
  too_many_requests: [422, "Too many appointment requests are waiting for an answer"],
  too_late_to_cancel: [422, "An appointment can be cancelled only more than 24 hours ahead"],
  invoice_not_draft: [422, "Only a draft can be changed, deleted or issued"],
  invoice_empty: [422, "An invoice needs at least one line"],
  not_billable: [422, "An appointment is not completed, or is on another invoice"],
  number_used: [422, "The invoice number can only move forward"],

  video_too_long: [422, "Videos can be at most 60 seconds long"],
  file_too_large: [422, "Videos can be at most 100 MB, pictures at most 30 MB"],
  unsupported_media: [422, "The file is not a picture or video in a supported format"],
  storage_full: [422, "The practice's storage is full"],
  upload_incomplete: [422, "Not all of the file has arrived"],

  rate_limited: [429, "Too many tries. Wait a while and try again"],
  internal: [500, "Something went wrong on the server"],
  unavailable: [503, "The server cannot reach its storage. Try again shortly"],
  disk_full: [507, "The server's disk is full"],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof errorCodes;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** For `invalid_request`: a problem key by field path, such as `{"items.0.sets": "required"}`. */
  fields?: Record<string, string>;
}
