import DashboardScreen from "@/screens/therapist/DashboardScreen";
import TodayScreen from "@/screens/patient/TodayScreen";

import { firstScreen, lazyScreen } from "./lazyScreen";
import type { ScreenName } from "./types";

/** Every screen, with its address below /app/. All but each role's first are loaded when needed. */
export const screens = {
  SignIn: lazyScreen("sign-in", () => import("@/screens/auth/SignInScreen")),
  SignUp: lazyScreen("sign-up", () => import("@/screens/auth/SignUpScreen")),
  ResetPassword: lazyScreen("reset-password", () => import("@/screens/auth/ResetPasswordScreen")),
  PracticeSetup: lazyScreen("setup", () => import("@/screens/auth/PracticeSetupScreen")),
  JoinPractice: lazyScreen("join", () => import("@/screens/auth/JoinPracticeScreen")),
  NoAccess: lazyScreen("no-access", () => import("@/screens/auth/NoAccessScreen")),
  More: lazyScreen("more", () => import("@/screens/MoreScreen")),
  Settings: lazyScreen("settings", () => import("@/screens/SettingsScreen")),
  Dashboard: firstScreen("dashboard", () => DashboardScreen),
  Patients: lazyScreen("patients", () => import("@/screens/therapist/PatientsScreen")),
  Library: lazyScreen("library", () => import("@/screens/therapist/LibraryScreen")),
  Calendar: lazyScreen("calendar", () => import("@/screens/therapist/CalendarScreen")),
  PatientDetail: lazyScreen("patients/:patientId", () => import("@/screens/therapist/PatientDetailScreen")),
  PatientForm: lazyScreen("patient-form", () => import("@/screens/therapist/PatientFormScreen")),
  PatientImport: lazyScreen("patient-import", () => import("@/screens/therapist/PatientImportScreen")),
  PlanEditor: lazyScreen(
    "patients/:patientId/plans/:planId/edit",
    () => import("@/screens/therapist/PlanEditorScreen"),
  ),
  PlanDetail: lazyScreen(
    "patients/:patientId/plans/:planId",
    () => import("@/screens/therapist/PlanDetailScreen"),
  ),
  Templates: lazyScreen("templates", () => import("@/screens/therapist/TemplatesScreen")),
  TemplateEditor: lazyScreen(
    "templates/:templateId",
    () => import("@/screens/therapist/TemplateEditorScreen"),
  ),
  Chats: lazyScreen("chats", () => import("@/screens/therapist/ChatsScreen")),
  Chat: lazyScreen("chats/:patientId", () => import("@/screens/therapist/ChatScreen")),
  Videos: lazyScreen("videos", () => import("@/screens/therapist/VideosScreen")),
  VideoReview: lazyScreen("videos/:videoId", () => import("@/screens/therapist/VideoReviewScreen")),
  AppointmentEditor: lazyScreen("appointment", () => import("@/screens/therapist/AppointmentEditorScreen")),
  Invoices: lazyScreen("invoices", () => import("@/screens/therapist/InvoicesScreen")),
  InvoiceEditor: lazyScreen("invoice", () => import("@/screens/therapist/InvoiceEditorScreen")),
  Today: firstScreen("today", () => TodayScreen),
  MyProgress: lazyScreen("progress", () => import("@/screens/patient/MyProgressScreen")),
  MyChat: lazyScreen("chat", () => import("@/screens/patient/MyChatScreen")),
  MyAppointments: lazyScreen("appointments", () => import("@/screens/patient/MyAppointmentsScreen")),
  Player: lazyScreen("player", () => import("@/screens/patient/PlayerScreen")),
  VideoUpload: lazyScreen("record/:planItemId", () => import("@/screens/patient/VideoUploadScreen")),
  MyVideos: lazyScreen("my-videos", () => import("@/screens/patient/MyVideosScreen")),
  Reminders: lazyScreen("reminders", () => import("@/screens/patient/RemindersScreen")),
  MyInvoices: lazyScreen("my-invoices", () => import("@/screens/patient/MyInvoicesScreen")),
} satisfies Record<ScreenName, unknown>;
