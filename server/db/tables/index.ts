import type { AccountTables } from "./accounts";
import type { PracticeTables } from "./practices";

export interface Tables extends AccountTables, PracticeTables {}
