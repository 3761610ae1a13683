import { randomInt } from "node:crypto";

/** Nothing that is read as something else: no I, L, O, 0 or 1. */
const ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";

export function randomCode(length: number) {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
}

export function tidyCode(typed: string) {
  return typed.toUpperCase().replace(/[\s\p{Pd}\p{C}]/gu, "");
}
