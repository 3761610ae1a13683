import type { AccountTables } from "./accounts";
import type { PlanTables } from "./plans";
import type { PracticeTables } from "./practices";

export interface Tables extends AccountTables, PracticeTables, PlanTables {}
