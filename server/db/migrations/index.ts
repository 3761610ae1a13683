import type { Migration } from "kysely";
import * as accounts from "./0001-accounts";
import * as practices from "./0002-practices";
import * as media from "./0003-media";
import * as plans from "./0004-plans";
import * as exercises from "./0005-exercises";
import * as conversations from "./0006-conversations";
import * as office from "./0007-office";
import * as templates from "./0008-templates";

/** Never edit one that has been released: add the next. */
export const migrations: Record<string, Migration> = {
  "0001-accounts": accounts,
  "0002-practices": practices,
  "0003-media": media,
  "0004-plans": plans,
  "0005-exercises": exercises,
  "0006-conversations": conversations,
  "0007-office": office,
  "0008-templates": templates,
};
