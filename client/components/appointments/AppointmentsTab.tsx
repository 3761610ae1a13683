export const AppointmentsTab = (_: { patientId: string }) => null;
