import auth from "./auth";
import calendar from "./calendar";
import chat from "./chat";
import common from "./common";
import dashboard from "./dashboard";
import errors from "./errors";
import exercises from "./exercises";
import invoices from "./invoices";
import media from "./media";
import notifications from "./notifications";
import patients from "./patients";
import plans from "./plans";
import progress from "./progress";
import settings from "./settings";
import sync from "./sync";
import today from "./today";
import videos from "./videos";

export default {
  auth,
  calendar,
  chat,
  common,
  dashboard,
  errors,
  exercises,
  invoices,
  media,
  notifications,
  patients,
  plans,
  progress,
  settings,
  sync,
  today,
  videos,
};
