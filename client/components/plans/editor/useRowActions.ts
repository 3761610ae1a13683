import { useMemo } from "react";

import type { OpenDraft } from "@/hooks/usePlanDrafts";
import { useLastDoses } from "@/hooks/usePlans";
import { i18n } from "@/lib/i18n";
import { newId } from "@/lib/ids";
import { patchById, removeById } from "@/lib/lists";
import { toast } from "@/lib/overlays";
import type { Exercise } from "@shared/api/exercises";
import type { Dose } from "@shared/api/plans";
import { insertRow, newRow, swappedRow, type PlanRow } from "@shared/plans/content";
import { planLimits } from "@shared/plans/vocabulary";

export function hasRoomFor(count: number, rows: readonly PlanRow[]) {
  const fits = rows.length + count <= planLimits.items;
  if (!fits) toast.error(i18n.t("plans.editor.full", { limit: planLimits.items }));
  return fits;
}

/** What can be done to the rows. The object stays the same while editing, so that only a changed row renders. */
export function useRowActions({ edit, saved }: OpenDraft, onShow: (rowId: string) => void) {
  const lastDoses = useLastDoses().data;

  return useMemo(() => {
    const savedRows = saved?.items ?? [];
    const editRows = (change: (rows: PlanRow[]) => PlanRow[]) =>
      edit((content) => ({ ...content, items: change(content.items) }));

    function without(rows: PlanRow[], row: PlanRow, title: string) {
      const at = rows.findIndex(({ id }) => id === row.id);
      toast.undo(i18n.t("plans.editor.removed", { title }), () => editRows((now) => insertRow(now, row, at)));
      return removeById(rows, row.id);
    }

    function withExercise(rows: PlanRow[], exercise: Exercise) {
      if (!hasRoomFor(1, rows)) return rows;
      // Taken out and put back, a saved item keeps its dose and its logs.
      const isStandingIn = (id: string) => rows.some((row) => row.replacesItemId === id);
      const row =
        savedRows.find(({ id, exerciseId }) => exerciseId === exercise.id && !isStandingIn(id)) ??
        newRow(
          exercise,
          lastDoses?.find(({ exerciseId }) => exerciseId === exercise.id),
          rows,
          newId(),
        );
      onShow(row.id);
      return [...rows, row];
    }

    return {
      editRows,
      toggle: (exercise: Exercise) =>
        editRows((rows) => {
          const chosen = rows.filter((row) => row.exerciseId === exercise.id).at(-1);
          return chosen ? without(rows, chosen, exercise.title) : withExercise(rows, exercise);
        }),
      append: (added: PlanRow[]) =>
        editRows((rows) => (hasRoomFor(added.length, rows) ? [...rows, ...added] : rows)),
      change: (id: string, dose: Partial<Dose>) => editRows((rows) => patchById<PlanRow>(rows, id, dose)),
      remove: (row: PlanRow, title: string) => editRows((rows) => without(rows, row, title)),
      moveTo: (row: PlanRow, at: number) => editRows((rows) => insertRow(rows, row, at)),
      moveBy: (row: PlanRow, steps: number) =>
        editRows((rows) => insertRow(rows, row, rows.findIndex(({ id }) => id === row.id) + steps)),
      duplicate(row: PlanRow) {
        const copy = { ...row, id: newId(), replacesItemId: null };
        editRows((rows) =>
          hasRoomFor(1, rows) ? insertRow(rows, copy, rows.findIndex(({ id }) => id === row.id) + 1) : rows,
        );
        onShow(copy.id);
      },
      swap(row: PlanRow, exercise: Exercise) {
        if (exercise.id === row.exerciseId) return;
        const swapped = swappedRow(row, exercise, savedRows, newId());
        editRows((rows) => patchById(rows, row.id, () => swapped));
        onShow(swapped.id);
        toast.undo(i18n.t("plans.editor.swapped", { title: exercise.title }), () =>
          editRows((rows) => patchById(rows, swapped.id, () => row)),
        );
      },
    };
  }, [edit, saved, lastDoses, onShow]);
}

export type RowActions = ReturnType<typeof useRowActions>;
