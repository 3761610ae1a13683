export default {
  one: "Patient",
  record: "Patient record",
  tabs: {
    plans: "Plans",
    progress: "Progress",
    videos: "Videos",
    appointments: "Appointments",
    invoices: "Invoices",
  },
};
