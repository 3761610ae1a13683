export default {
  one: "Patient",
  record: "Patientenakte",
  tabs: {
    plans: "Pläne",
    progress: "Verlauf",
    videos: "Videos",
    appointments: "Termine",
    invoices: "Rechnungen",
  },
};
