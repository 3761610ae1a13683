import type { IconName } from "@/components/Icon";
import type { Me } from "@shared/api/accounts";

import type { ScreenName, StackParams, TabName } from "./types";

type StackName = Extract<ScreenName, keyof StackParams>;

export const destinationIcons = {
  Dashboard: "home",
  Patients: "users",
  Library: "book-open",
  Calendar: "calendar",
  More: "menu",
  Chats: "message-circle",
  Videos: "video",
  Templates: "layers",
  Invoices: "file-text",
  Settings: "settings",
  Today: "check-circle",
  MyProgress: "trending-up",
  MyChat: "message-circle",
  MyAppointments: "calendar",
  MyVideos: "video",
  Reminders: "bell",
  MyInvoices: "file-text",
} satisfies Partial<Record<ScreenName, IconName>>;

/** A screen that the tab bar, the More screen or the sidebar leads to. */
export type Destination = keyof typeof destinationIcons;

/** The screens that an account can reach in its present state. The first one opens first. */
export interface Area {
  tabs: TabName[];
  /** Listed on the More screen, and in the sidebar. */
  more: Exclude<Destination, TabName>[];
  stack: StackName[];
}

const withoutTabs = (...stack: StackName[]): Area => ({ tabs: [], more: [], stack });

const areas = {
  signedOut: withoutTabs("SignIn", "SignUp", "ResetPassword"),
  no_practice: withoutTabs("PracticeSetup", "Settings"),
  not_linked: withoutTabs("JoinPractice", "Settings"),
  archived: withoutTabs("NoAccess", "Settings"),
  practice_closed: withoutTabs("NoAccess", "Settings"),
  therapist: {
    tabs: ["Dashboard", "Patients", "Library", "Calendar", "More"],
    more: ["Chats", "Videos", "Templates", "Invoices", "Settings"],
    stack: [
      "PatientDetail",
      "PatientForm",
      "PatientImport",
      "PlanEditor",
      "PlanDetail",
      "TemplateEditor",
      "Chat",
      "VideoReview",
      "AppointmentEditor",
      "InvoiceEditor",
    ],
  },
  patient: {
    tabs: ["Today", "MyProgress", "MyChat", "MyAppointments", "More"],
    more: ["MyVideos", "Reminders", "MyInvoices", "Settings"],
    stack: ["Player", "VideoUpload"],
  },
} satisfies Record<string, Area>;

export function areaOf(me: Pick<Me, "role" | "state"> | null): Area {
  if (!me) return areas.signedOut;
  return areas[me.state === "ready" ? me.role : me.state];
}
