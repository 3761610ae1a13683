/** Limits that the app checks first and the server checks again. */
export const limits = {
  jsonBodyBytes: 1_000_000,
  videoBytes: 100_000_000,
  videoSeconds: 60,
  imageBytes: 30_000_000,
  uploadChunkBytes: 1024 * 1024,
  messageLength: 5000,
  messagePage: 50,
  patientsPerPractice: 50_000,
  importBytes: 10_000_000,
  importRows: 20_000,
  openRequestsPerPatient: 20,
  passwordMinLength: 8,
  inviteDays: 14,
  erasureDays: 14,
} as const;

/** Rounded, so that a recording stopped at 60.03 s passes. */
export function isVideoTooLong(seconds: number) {
  return Math.round(seconds) > limits.videoSeconds;
}
