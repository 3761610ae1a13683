import { useLayoutEffect, useMemo, useRef } from "react";

import { i18n } from "@/lib/i18n";
import { showMenu } from "@/lib/overlays";
import type { Dose } from "@shared/api/plans";
import type { PlanRow } from "@shared/plans/content";

import type { RowActions } from "./useRowActions";

export type RowSheet = { kind: "dose" | "swap"; rowId: string };

/** What one row's controls do. They outlast a change of dose, so that only the changed control renders. */
export function useRowCommands(
  row: PlanRow,
  title: string,
  actions: RowActions,
  onOpen: (sheet: RowSheet) => void,
) {
  const latest = useRef(row);
  useLayoutEffect(() => {
    latest.current = row;
  });

  return useMemo(() => {
    const { t } = i18n;
    const open = (kind: RowSheet["kind"]) => onOpen({ kind, rowId: latest.current.id });
    const moveBy = (steps: number) => actions.moveBy(latest.current, steps);
    const moveTo = (at: number) => actions.moveTo(latest.current, at);
    return {
      open,
      moveBy,
      change: (dose: Partial<Dose>) => actions.change(latest.current.id, dose),
      remove: () => actions.remove(latest.current, title),
      showMenu: () =>
        showMenu({
          title,
          items: [
            { label: t("plans.row.details"), icon: "sliders", onPress: () => open("dose") },
            {
              label: t("plans.row.duplicate"),
              icon: "copy",
              onPress: () => actions.duplicate(latest.current),
            },
            { label: t("plans.row.top"), icon: "chevrons-up", onPress: () => moveTo(0) },
            { label: t("plans.row.up"), icon: "arrow-up", onPress: () => moveBy(-1) },
            { label: t("plans.row.down"), icon: "arrow-down", onPress: () => moveBy(1) },
            { label: t("plans.row.bottom"), icon: "chevrons-down", onPress: () => moveTo(Infinity) },
          ],
        }),
    };
  }, [title, actions, onOpen]);
}

export type RowCommands = ReturnType<typeof useRowCommands>;
