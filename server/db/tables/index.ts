import type { AccountTables } from "./accounts";
import type { ExerciseTables } from "./exercises";
import type { PlanTables } from "./plans";
import type { PracticeTables } from "./practices";
import type { TemplateTables } from "./templates";

export interface Tables extends AccountTables, ExerciseTables, PracticeTables, PlanTables, TemplateTables {}
