import type { AccountTables } from "./accounts";
import type { ConversationTables } from "./conversations";
import type { ExerciseTables } from "./exercises";
import type { PlanTables } from "./plans";
import type { OfficeTables } from "./office";
import type { PracticeTables } from "./practices";
import type { TemplateTables } from "./templates";

export interface Tables
  extends
    AccountTables,
    ConversationTables,
    ExerciseTables,
    OfficeTables,
    PracticeTables,
    PlanTables,
    TemplateTables {}
