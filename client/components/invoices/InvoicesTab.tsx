export const InvoicesTab = (_: { patientId: string }) => null;
