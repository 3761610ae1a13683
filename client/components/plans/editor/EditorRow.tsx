import { memo, useEffect, useRef, type ComponentType, type ReactNode } from "react";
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
import type { Exercise } from "@shared/api/exercises";
import type { PlanRow } from "@shared/plans/content";
import { detailTexts, frequencyText } from "@shared/plans/doseText";
import { planLimits } from "@shared/plans/vocabulary";

import { DoseStepper } from "./DoseStepper";
import type { RowActions } from "./useRowActions";
import { useRowCommands, type RowCommands, type RowSheet } from "./useRowCommands";

export interface EditorRowProps {
  row: PlanRow;
  exercise: Exercise | undefined;
  actions: RowActions;
  onOpen: (sheet: RowSheet) => void;
  /** Given to the row that is marked and brought into view. */
  onReveal: ((row: View) => void) | undefined;
  Handle: ComponentType<{ children: ReactNode }>;
}

export const EditorRow = memo(function EditorRow(props: EditorRowProps) {
  const { row, exercise, actions, onOpen, onReveal, Handle } = props;
  const styles = useStyles();
  const language = useLanguage();
  const box = useRef<View>(null);
  const title = exercise?.title ?? i18n.t("plans.unknownExercise");
  const commands = useRowCommands(row, title, actions, onOpen);

  useEffect(() => {
    if (onReveal && box.current) onReveal(box.current);
  }, [onReveal]);

  const details = joinFacts([
    (row.weekdays !== null || row.timesPerDay > 1) && frequencyText(row, language),
    ...detailTexts(row, language),
  ]);

  return (
    <View
      ref={box}
      role="group"
      aria-label={title}
      testID="plan-row"
      style={[styles.row, onReveal && styles.marked]}
    >
      <TitleLine {...{ title, details, exercise, commands, Handle }} side={row.side} />
      <View style={styles.steppers}>
        <DoseStepper field="sets" value={row.sets} onChange={commands.change} />
        <DoseStepper
          field={row.holdSeconds ? "holdSeconds" : "reps"}
          value={row.holdSeconds ?? row.reps ?? 1}
          onChange={commands.change}
        />
        <DoseStepper field="perWeek" value={row.perWeek} onChange={commands.change} />
      </View>
      <NoteLine note={row.note ?? ""} commands={commands} />
    </View>
  );
});

interface TitleLineProps extends Pick<EditorRowProps, "exercise" | "Handle"> {
  title: string;
  details: string;
  side: PlanRow["side"];
  commands: RowCommands;
}

const TitleLine = memo(function TitleLine({
  title,
  details,
  exercise,
  side,
  commands,
  Handle,
}: TitleLineProps) {
  const styles = useStyles();
  const { t } = i18n;
  return (
    <View style={styles.line}>
      <Handle>
        <View testID="drag-handle" style={styles.grip}>
          <Icon name="menu" color="secondary" />
        </View>
      </Handle>
      <Touchable style={styles.main} onPress={() => commands.open("dose")}>
        <ExerciseThumb exercise={exercise} side={side} />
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
        onPress={commands.showMenu}
      />
    </View>
  );
});

const NoteLine = memo(function NoteLine({ note, commands }: { note: string; commands: RowCommands }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isWide = useIsWide();
  const { t } = i18n;
  return (
    <View style={styles.line}>
      <TextInput
        aria-label={t("plans.dose.note")}
        placeholder={t("plans.dose.note")}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={scheme}
        maxLength={planLimits.noteLength}
        multiline
        numberOfLines={Math.min(4, Math.ceil((note.length || 1) / 28))}
        value={note}
        onChangeText={(typed) => commands.change({ note: typed })}
        style={styles.note}
      />
      {isWide && (
        <>
          <IconButton
            icon="arrow-up"
            color="secondary"
            label={t("plans.row.up")}
            onPress={() => commands.moveBy(-1)}
          />
          <IconButton
            icon="arrow-down"
            color="secondary"
            label={t("plans.row.down")}
            onPress={() => commands.moveBy(1)}
          />
        </>
      )}
      <IconButton
        icon="repeat"
        color="accentText"
        label={t("plans.row.swap")}
        onPress={() => commands.open("swap")}
      />
      <IconButton icon="trash-2" color="error" label={t("common.remove")} onPress={commands.remove} />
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
  grip: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    userSelect: "none",
  },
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
