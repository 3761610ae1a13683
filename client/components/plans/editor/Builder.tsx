import { memo, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ExerciseBrowser } from "@/components/exercises/ExerciseBrowser";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { SectionTitle } from "@/components/SectionTitle";
import type { Facts } from "@/components/Text";
import { space } from "@/constants/theme";
import { useExercises } from "@/hooks/useExercises";
import { useIsWide } from "@/hooks/useIsWide";
import type { OpenDraft } from "@/hooks/usePlanDrafts";
import { makeStyles } from "@/hooks/useTheme";
import { showMenu, type MenuItems } from "@/lib/overlays";

import { sizeFacts } from "../planFacts";
import { AllRowsSheet } from "./AllRowsSheet";
import { ConflictSheet } from "./ConflictSheet";
import { DoseSheet } from "./DoseSheet";
import { PlanPane } from "./PlanPane";
import { SwapSheet } from "./SwapSheet";
import { Tray } from "./Tray";
import { useRowActions } from "./useRowActions";
import type { RowSheet } from "./useRowCommands";
import type { Saving } from "./useSaving";

const Picker = memo(ExerciseBrowser);

interface BuilderProps {
  title: string;
  facts?: Facts;
  draft: OpenDraft;
  saving: Saving;
  menu: () => MenuItems;
  /** Name, dates and notices, above the rows. */
  fields: ReactNode;
  /** The buttons that save. */
  footer: ReactNode;
  /** Offered while there are no rows. */
  onStartFrom?: () => void;
  itemId?: string;
}

/** The editor of plans and templates: picker and rows in turn on a phone, side by side when wide. */
export function Builder({
  title,
  facts,
  draft,
  saving,
  menu,
  fields,
  footer,
  onStartFrom,
  itemId,
}: BuilderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { byId } = useExercises();
  const rows = draft.content.items;
  const [startedEmpty] = useState(rows.length === 0);
  const [isPicking, setPicking] = useState(startedEmpty);
  const [shownRowId, showRow] = useState(itemId);
  const [sheet, setSheet] = useState<RowSheet | { kind: "all"; rowId?: undefined }>();
  const actions = useRowActions(draft, showRow);
  const closeSheet = () => setSheet(undefined);
  const sheetRow = rows.find(({ id }) => id === sheet?.rowId);

  // Through a string, so that a changed dose or order leaves the picker alone.
  const chosen = rows
    .map((row) => row.exerciseId)
    .sort()
    .join();
  const selectedIds = useMemo(() => (chosen ? chosen.split(",") : []), [chosen]);
  const startFrom =
    onStartFrom &&
    ({ label: t("plans.start.action"), icon: "layers", variant: "secondary", onPress: onStartFrom } as const);
  const more = (
    <IconButton
      icon="more-vertical"
      label={t("common.actionsFor", { name: title })}
      onPress={() => showMenu({ title, items: menu() })}
    />
  );

  function review() {
    // A new plan is read from its top, and one that grew from its newest row.
    if (!draft.saved && startedEmpty) showRow(undefined);
    setPicking(false);
  }

  if (isPicking && !isWide) {
    const tray =
      rows.length > 0 ? (
        <>
          <Tray rows={rows} actions={actions} />
          <Button
            label={t("plans.editor.review", { count: rows.length })}
            icon="arrow-right"
            onPress={review}
          />
        </>
      ) : (
        startFrom && <Button {...startFrom} />
      );
    const frame = (toolbar: ReactNode, grid: ReactNode) => (
      <Screen
        {...{ facts, toolbar }}
        title={draft.content.name.trim() || title}
        scroll={false}
        back={startedEmpty ? undefined : review}
        footer={tray}
      >
        {grid}
      </Screen>
    );
    return <Picker onPick={actions.toggle} selectedIds={selectedIds} frame={frame} />;
  }

  const above = (
    <>
      {saving.hasConflict && (
        <Notice tone="error" message={t("plans.conflict.notice")}>
          <Button
            compact
            variant="secondary"
            label={t("plans.conflict.compare")}
            onPress={() => saving.setComparing(true)}
          />
        </Notice>
      )}
      {fields}
      {rows.length > 0 && (
        <SectionTitle
          caps
          title={sizeFacts(rows, t).join(" · ")}
          action={
            <Button
              compact
              variant="plain"
              icon="sliders"
              label={t("plans.editor.all")}
              onPress={() => setSheet({ kind: "all" })}
            />
          }
        />
      )}
    </>
  );
  const below = !isWide ? (
    <Button variant="dashed" icon="plus" label={t("plans.editor.add")} onPress={() => setPicking(true)} />
  ) : (
    rows.length === 0 && (
      <EmptyState
        icon="list"
        title={t("plans.editor.emptyTitle")}
        message={t("plans.editor.emptyHint")}
        action={startFrom}
      />
    )
  );
  const pane = <PlanPane {...{ rows, shownRowId, actions, above, below }} onOpen={setSheet} />;
  const add = !isWide && (
    <IconButton
      icon="plus"
      color="accentText"
      label={t("plans.editor.openLibrary")}
      onPress={() => setPicking(true)}
    />
  );

  return (
    <Screen
      title={title}
      facts={facts}
      scroll={false}
      width={isWide ? "full" : "readable"}
      actions={
        <>
          {add}
          {more}
        </>
      }
      footer={!isWide && footer}
    >
      {isWide ? (
        <View style={styles.panes}>
          <View style={styles.plan}>
            {pane}
            <View style={styles.footer}>{footer}</View>
          </View>
          <View style={styles.library}>
            <Picker onPick={actions.toggle} selectedIds={selectedIds} autoFocus={!itemId} />
          </View>
        </View>
      ) : (
        pane
      )}
      {sheet?.kind === "all" && <AllRowsSheet rows={rows} actions={actions} onClose={closeSheet} />}
      {sheet?.kind === "dose" && sheetRow && (
        <DoseSheet
          row={sheetRow}
          exercise={byId.get(sheetRow.exerciseId)}
          onChange={(dose) => actions.change(sheetRow.id, dose)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === "swap" && sheetRow && (
        <SwapSheet
          row={sheetRow}
          onSwap={(exercise) => actions.swap(sheetRow, exercise)}
          onClose={closeSheet}
        />
      )}
      {saving.isComparing && <ConflictSheet draft={draft} onClose={() => saving.setComparing(false)} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row" },
  plan: { width: "46%", minWidth: 390, maxWidth: 560, borderRightWidth: 1, borderRightColor: colors.divider },
  library: { flex: 1, paddingTop: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
