export const PlansTab = (_: { patientId: string }) => null;
