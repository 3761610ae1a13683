import { memo, useCallback, useEffect, useRef, type ComponentType, type ReactNode } from "react";
import { TextInput, View } from "react-native";

import { ExerciseThumb } from "@/components/exercises/ExerciseThumb";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { joinFacts, Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { radius, size, space, typography } from "@/constants/theme";
import { useIsWide } from "@/hooks/useIsWide";
import { useLanguage } from "@/hooks/useLanguage";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";
import { showMenu } from "@/lib/overlays";
import type { Exercise } from "@shared/api/exercises";
import type { Dose } from "@shared/api/plans";
import type { PlanRow } from "@shared/plans/content";
import { detailTexts, frequencyText } from "@shared/plans/doseText";
import { planLimits } from "@shared/plans/vocabulary";

import { DoseStepper } from "./DoseStepper";
import type { RowActions } from "./useRowActions";

export type RowSheet = { kind: "dose" | "swap"; rowId: string };

export interface EditorRowProps {
  row: PlanRow;
  exercise: Exercise | undefined;
  actions: RowActions;
  onOpen: (sheet: RowSheet) => void;
  /** Given to the row that is marked and brought into view. */
  onReveal: ((row: View) => void) | undefined;
  Handle: ComponentType<{ children: ReactNode }>;
}

export const EditorRow = memo(function EditorRow({
  row,
  exercise,
  actions,
  onOpen,
  onReveal,
  Handle,
}: EditorRowProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const language = useLanguage();
  const isWide = useIsWide();
  const box = useRef<View>(null);
  const { t } = i18n;
  const title = exercise?.title ?? t("plans.unknownExercise");
  const change = useCallback((dose: Partial<Dose>) => actions.change(row.id, dose), [actions, row.id]);
  const open = (kind: RowSheet["kind"]) => onOpen({ kind, rowId: row.id });

  useEffect(() => {
    if (onReveal && box.current) onReveal(box.current);
  }, [onReveal]);

  const details = joinFacts([
    (row.weekdays !== null || row.timesPerDay > 1) && frequencyText(row, language),
    ...detailTexts(row, language),
  ]);

  const menu = () =>
    showMenu({
      title,
      items: [
        { label: t("plans.row.details"), icon: "sliders", onPress: () => open("dose") },
        { label: t("plans.row.duplicate"), icon: "copy", onPress: () => actions.duplicate(row) },
        { label: t("plans.row.top"), icon: "chevrons-up", onPress: () => actions.moveTo(row, 0) },
        { label: t("plans.row.up"), icon: "arrow-up", onPress: () => actions.moveBy(row, -1) },
        { label: t("plans.row.down"), icon: "arrow-down", onPress: () => actions.moveBy(row, 1) },
        { label: t("plans.row.bottom"), icon: "chevrons-down", onPress: () => actions.moveTo(row, Infinity) },
      ],
    });

  return (
    <View
      ref={box}
      role="group"
      aria-label={title}
      testID="plan-row"
      style={[styles.row, onReveal && styles.marked]}
    >
      <View style={styles.line}>
        <Handle>
          <View testID="drag-handle" style={styles.grip}>
            <Icon name="menu" color="secondary" />
          </View>
        </Handle>
        <Touchable style={styles.main} onPress={() => open("dose")}>
          <ExerciseThumb exercise={exercise} side={row.side} />
          <View style={styles.words}>
            <Text variant="label">{title}</Text>
            <Text variant="detail" color={details ? "secondary" : "accentText"}>
              {details || t(exercise?.oneSided ? "plans.row.moreWithSide" : "plans.row.more")}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="more-horizontal"
          color="secondary"
          label={t("common.actionsFor", { name: title })}
          onPress={menu}
        />
      </View>
      <View style={styles.steppers}>
        <DoseStepper field="sets" value={row.sets} onChange={change} />
        <DoseStepper
          field={row.holdSeconds ? "holdSeconds" : "reps"}
          value={row.holdSeconds ?? row.reps ?? 1}
          onChange={change}
        />
        <DoseStepper field="perWeek" value={row.perWeek} onChange={change} />
      </View>
      <View style={styles.line}>
        <TextInput
          aria-label={t("plans.dose.note")}
          placeholder={t("plans.dose.note")}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={scheme}
          maxLength={planLimits.noteLength}
          multiline
          numberOfLines={Math.min(4, Math.ceil((row.note?.length || 1) / 28))}
          value={row.note ?? ""}
          onChangeText={(note) => change({ note })}
          style={styles.note}
        />
        {isWide && (
          <>
            <IconButton
              icon="arrow-up"
              color="secondary"
              label={t("plans.row.up")}
              onPress={() => actions.moveBy(row, -1)}
            />
            <IconButton
              icon="arrow-down"
              color="secondary"
              label={t("plans.row.down")}
              onPress={() => actions.moveBy(row, 1)}
            />
          </>
        )}
        <IconButton
          icon="repeat"
          color="accentText"
          label={t("plans.row.swap")}
          onPress={() => open("swap")}
        />
        <IconButton
          icon="trash-2"
          color="error"
          label={t("common.remove")}
          onPress={() => actions.remove(row, title)}
        />
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  marked: { borderColor: colors.accent },
  line: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  grip: { width: size.target, height: size.target, alignItems: "center", justifyContent: "center" },
  main: {
    flex: 1,
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
  steppers: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
  note: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    marginLeft: space.md,
    marginRight: space.xs,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
    color: colors.text,
    ...typography.row,
  },
}));
