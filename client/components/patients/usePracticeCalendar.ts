import { useMemo } from "react";

import { useMe } from "@/hooks/useAccount";
import { useFormat } from "@/hooks/useFormat";
import { useLocalDate } from "@/hooks/useLocalDate";

import type { Calendar } from "./patientFacts";

export function usePracticeCalendar(): Calendar {
  const format = useFormat();
  const timeZone = useMe()?.practice?.timeZone ?? "UTC";
  const today = useLocalDate(timeZone);
  return useMemo(() => ({ format, today, timeZone }), [format, today, timeZone]);
}
