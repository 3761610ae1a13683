import { memo, useRef } from "react";
import { ScrollView, View } from "react-native";

import { ExerciseThumb } from "@/components/exercises/ExerciseThumb";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { radius, size, space } from "@/constants/theme";
import { useExercises } from "@/hooks/useExercises";
import { makeStyles } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";
import type { Exercise } from "@shared/api/exercises";
import type { PlanRow } from "@shared/plans/content";

import type { RowActions } from "./useRowActions";

/** What is chosen so far, below the picker on a phone. */
export function Tray({ rows, actions }: { rows: PlanRow[]; actions: RowActions }) {
  const styles = useStyles();
  const { byId } = useExercises();
  const scrollView = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="group"
      aria-label={i18n.t("plans.editor.chosen")}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollView.current?.scrollToEnd()}
      style={styles.tray}
      contentContainerStyle={styles.content}
    >
      {rows.map((row) => (
        <Chosen key={row.id} row={row} exercise={byId.get(row.exerciseId)} onRemove={actions.remove} />
      ))}
    </ScrollView>
  );
}

interface ChosenProps {
  row: PlanRow;
  exercise: Exercise | undefined;
  onRemove: RowActions["remove"];
}

const Chosen = memo(function Chosen({ row, exercise, onRemove }: ChosenProps) {
  const styles = useStyles();
  const title = exercise?.title ?? i18n.t("plans.unknownExercise");
  return (
    <Touchable
      aria-label={i18n.t("plans.editor.removeNamed", { title })}
      style={styles.chosen}
      onPress={() => onRemove(row, title)}
    >
      <ExerciseThumb exercise={exercise} size={size.target} />
      <View style={styles.words}>
        <Text variant="tag" numberOfLines={2}>
          {title}
        </Text>
      </View>
      <Icon name="x" size={16} color="secondary" />
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  tray: { flexGrow: 0, marginHorizontal: -space.lg },
  content: { gap: space.sm, paddingHorizontal: space.lg },
  chosen: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  words: { maxWidth: 96 },
}));
