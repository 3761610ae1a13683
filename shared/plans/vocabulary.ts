export const planStatuses = ["draft", "active", "ended"] as const;

export const sides = ["left", "right", "each"] as const;
export type Side = (typeof sides)[number];

export const efforts = ["easy", "right", "hard"] as const;
export type Effort = (typeof efforts)[number];

export const skipReasons = ["pain", "no_time", "forgot", "unsure", "unwell"] as const;
export type SkipReason = (typeof skipReasons)[number];

/** Upper bounds, for the editor's steppers and the server alike. */
export const planLimits = {
  items: 100,
  templates: 500,
  sets: 50,
  reps: 500,
  holdSeconds: 3600,
  restSeconds: 900,
  timesPerDay: 24,
  nameLength: 120,
  noteLength: 2000,
  shortTextLength: 60,
  commentLength: 2000,
} as const;
