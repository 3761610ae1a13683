import type { Movements } from "../../figure/movement";
import standingBalance from "./standing-balance";
import transfersAndStepping from "./transfers-and-stepping";
import walking from "./walking";

export const balance: Movements = { ...standingBalance, ...transfersAndStepping, ...walking };
