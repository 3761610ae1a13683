import type { Contract } from "@shared/api";
import { accountHandlers } from "./accounts";
import { appointmentHandlers } from "./appointments";
import { completionHandlers } from "./completions";
import { exerciseHandlers } from "./exercises";
import type { Handlers } from "./handler";
import { invoiceHandlers } from "./invoices";
import { mediaHandlers } from "./media";
import { messageHandlers } from "./messages";
import { notificationHandlers } from "./notifications";
import { patientHandlers } from "./patients";
import { planHandlers } from "./plans";
import { practiceHandlers } from "./practice";
import { privacyHandlers } from "./privacy";
import { systemHandlers } from "./system";
import { templateHandlers } from "./templates";
import { videoHandlers } from "./videos";

export const handlers: Handlers<Contract> = {
  ...systemHandlers,
  ...accountHandlers,
  ...practiceHandlers,
  ...patientHandlers,
  ...exerciseHandlers,
  ...planHandlers,
  ...completionHandlers,
  ...mediaHandlers,
  ...messageHandlers,
  ...videoHandlers,
  ...appointmentHandlers,
  ...invoiceHandlers,
  ...privacyHandlers,
  ...notificationHandlers,
  ...templateHandlers,
};
