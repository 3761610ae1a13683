import type { AccountTables } from "./accounts";
import type { ConversationTables } from "./conversations";
import type { ExerciseTables } from "./exercises";
import type { PlanTables } from "./plans";
import type { PracticeTables } from "./practices";
import type { TemplateTables } from "./templates";

export interface Tables
  extends AccountTables, ConversationTables, ExerciseTables, PracticeTables, PlanTables, TemplateTables {}
