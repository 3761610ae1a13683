// Made up, for the demo and the benchmarks. Any likeness to a real person is chance.

export const givenNames = (
  "Anna Jörg Zoë Søren Łucja Mehmet Ingrid Paul Greta Elif Hans Marta Lukas Amélie Karl Nora Tomasz " +
  "Helga Jonas Fatma Ewald Clara Matteo Renate Felix Olga Uwe Lena Darius Brigitte Emil Ayla"
).split(" ");

export const familyNames = (
  "Müller Weiß Bélair Yılmaz Schneider Nowak Fischer Rossi Becker Hoffmann Krüger Jansen Lindqvist " +
  "Wagner Öztürk Brandt Kowalski Vogel Dubois Schäfer Horvat Neumann Petrović Lehmann Santos König"
).split(" ");

/** A diagnosis, and the starter template that the made-up therapist chose for it. */
export const conditions = [
  ["Total knee replacement, right", "knee-replacement-middle"],
  ["Rotator cuff tendinopathy, left", "rotator-cuff-strength"],
  ["Non-specific low back pain", "low-back-control"],
  ["Neck pain from desk work", "neck-mobility"],
  ["Lateral ankle sprain, grade II", "ankle-sprain-later"],
  ["Two falls this year, unsteady on stairs", "falls-supported"],
  ["Hip osteoarthritis", "hip-osteoarthritis"],
  ["Frozen shoulder, right", "frozen-shoulder"],
  ["Lateral elbow pain", "tennis-elbow"],
  ["Mid-portion Achilles tendinopathy", "achilles-tendinopathy"],
] as const;

export const comments = [
  "Easier than last week.",
  "A bit stiff this morning, better after the first set.",
  "Not sure that I am doing this one right.",
  "Felt it the next day, but it settled.",
  "Managed the stairs without the rail today.",
];
