import type { AccountTables } from "./accounts";
import type { PlanTables } from "./plans";
import type { PracticeTables } from "./practices";
import type { TemplateTables } from "./templates";

export interface Tables extends AccountTables, PracticeTables, PlanTables, TemplateTables {}
