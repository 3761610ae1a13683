export const VideosTab = (_: { patientId: string }) => null;
