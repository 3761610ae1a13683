import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

// Params become part of the address in a browser, so they are strings, and never a patient's name.

export type PatientDetailTab = "plans" | "progress" | "videos" | "appointments" | "invoices";

export type TabParams = {
  Dashboard: undefined;
  /** `patientId` and `tab` are the selection on a wide screen. */
  Patients: { filter?: string; patientId?: string; tab?: PatientDetailTab } | undefined;
  Library: undefined;
  Calendar: { date?: string } | undefined;
  Today: undefined;
  MyProgress: undefined;
  MyChat: undefined;
  MyAppointments: undefined;
  More: undefined;
};

export type StackParams = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  PracticeSetup: undefined;
  JoinPractice: undefined;
  NoAccess: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;

  PatientDetail: { patientId: string; tab?: PatientDetailTab };
  PatientForm: { patientId?: string } | undefined;
  PatientImport: undefined;
  /** A new plan gets its id from the caller. */
  PlanEditor: { patientId: string; planId: string; itemId?: string };
  PlanDetail: { patientId: string; planId: string };
  Templates: undefined;
  TemplateEditor: { templateId: string };
  Chats: { filter?: "unread" } | undefined;
  Chat: { patientId: string };
  Videos: undefined;
  VideoReview: { videoId: string };
  AppointmentEditor: { appointmentId?: string; patientId?: string; start?: string } | undefined;
  Invoices: undefined;
  InvoiceEditor: { invoiceId?: string; patientId?: string } | undefined;

  Player: { planItemId?: string } | undefined;
  VideoUpload: { planItemId: string };
  MyVideos: undefined;
  Reminders: undefined;
  MyInvoices: undefined;
};

type AllParams = StackParams & TabParams;

export type TabName = keyof TabParams;
export type ScreenName = Exclude<keyof AllParams, "Tabs">;

/** A tab's screen reaches the stack's routes too. The other way round, use `openTab`. */
export interface ScreenProps<Name extends ScreenName> {
  route: { key: string; path?: string; name: Name; params: AllParams[Name] };
  navigation: NativeStackNavigationProp<AllParams, Name>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging is how the library is typed
    interface RootParamList extends StackParams {}
  }
}
