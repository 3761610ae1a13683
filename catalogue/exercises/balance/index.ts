import type { Entry } from "../../entry";
import { standingBalance } from "./standing-balance";
import { transfersAndStepping } from "./transfers-and-stepping";
import { walking } from "./walking";

export const balance: Entry[] = [...standingBalance, ...transfersAndStepping, ...walking];
