import { formats } from "@shared/format";

import { useLanguage } from "./useLanguage";

export function useFormat() {
  return formats[useLanguage()];
}
