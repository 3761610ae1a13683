export const ProgressTab = (_: { patientId: string }) => null;
