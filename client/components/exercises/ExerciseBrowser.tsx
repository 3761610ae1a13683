import { startTransition, useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";

import { AddButton } from "@/components/AddButton";
import { IconButton } from "@/components/IconButton";
import { QueryState } from "@/components/QueryState";
import { Stack } from "@/components/Stack";
import { space } from "@/constants/theme";
import { peekExercise } from "@/hooks/useExercises";
import { useLanguage } from "@/hooks/useLanguage";
import type { Exercise } from "@shared/api/exercises";
import { bodyRegions } from "@shared/exercises/vocabulary";

import { ExerciseActions } from "./ExerciseActions";
import { ExerciseFormSheet, type FormStart } from "./ExerciseFormSheet";
import { ExerciseGrid, SelectedIds } from "./ExerciseGrid";
import { ExerciseSheet } from "./ExerciseSheet";
import { FilterSheet } from "./FilterSheet";
import { LibraryChips } from "./LibraryChips";
import { LibrarySearch } from "./LibrarySearch";
import { useGridKeys } from "./useGridKeys";
import { useGridLayout } from "./useGridLayout";
import { useLibraryView } from "./useLibraryView";

interface ExerciseBrowserProps {
  /** Makes it a picker: a press, Enter or a newly made exercise calls this, also for one that is selected. */
  onPick?: (exercise: Exercise) => void;
  /** Shown ticked. */
  selectedIds?: readonly string[];
  /** Outside a picker, the detail sheet's main button. */
  onAddToPlan?: (exercise: Exercise) => void;
  autoFocus?: boolean;
  /** Places the search with its chips, and the grid. By default they fill the parent. */
  frame?: (toolbar: ReactNode, grid: ReactNode) => ReactNode;
}

/** One sheet at a time, since iOS cannot show two side by side. */
type Opened = { detailOf: string } | { form: FormStart } | { filters: true };

const stacked = (toolbar: ReactNode, grid: ReactNode) => (
  <View style={styles.fill}>
    <View style={styles.toolbar}>{toolbar}</View>
    {grid}
  </View>
);

/** The library with its search, filters and grid. */
export function ExerciseBrowser(props: ExerciseBrowserProps) {
  const { onPick, selectedIds, onAddToPlan, autoFocus, frame = stacked } = props;
  const { t } = useTranslation();
  const lang = useLanguage();
  // The list follows the field as soon as there is time, so `query` can be behind `typed`.
  const typed = useRef("");
  const [query, setQuery] = useState("");
  const view = useLibraryView(query);
  const { shown, narrowing, setNarrowing } = view;
  const { isMeasured, isBroad, asRows, columns, onLayout } = useGridLayout();
  const [opened, setOpened] = useState<Opened>();
  const close = () => setOpened(undefined);
  const input = useRef<TextInput & { select?: () => void }>(null);

  // The cards are drawn again only if these change, so they must not follow the parent's callback.
  const latestPick = useRef(onPick);
  useEffect(() => void (latestPick.current = onPick));
  const pick = useCallback((exercise: Exercise) => latestPick.current?.(exercise), []);
  const preview = useCallback(({ id }: Exercise) => setOpened({ detailOf: id }), []);
  const bodyRegion = bodyRegions.find((region) => narrowing.filters.bodyRegion?.includes(region));
  const create = useCallback((title: string) => setOpened({ form: { title, bodyRegion } }), [bodyRegion]);

  const { activeIndex, onKeyPress, leaveGrid } = useGridKeys({
    count: shown.length,
    columns,
    onEnter(index, withShift) {
      const text = typed.current;
      if (!view.library.data || (index === undefined && !text.trim())) return;
      const exercise = view.shownFor(text)[index ?? 0];
      if (!exercise) return create(text.trim());
      if (!onPick || withShift) return preview(exercise);
      onPick(exercise);
      // The next name can be typed straight away.
      input.current?.select?.();
    },
  });

  function search(text: string) {
    typed.current = text;
    leaveGrid();
    startTransition(() => setQuery(text));
  }

  function mainAction(exercise: Exercise) {
    const isSelected = selectedIds?.includes(exercise.id);
    const pickLabel = isSelected ? "common.remove" : selectedIds ? "common.add" : "exercises.choose";
    return {
      label: t(onPick ? pickLabel : "exercises.addToPlan"),
      variant: isSelected ? ("secondary" as const) : undefined,
      onPress() {
        close();
        (onPick ?? onAddToPlan)?.(exercise);
      },
    };
  }

  function showSaved(id: string, { edited }: FormStart) {
    const exercise = peekExercise(id, lang);
    if (!onPick || edited || !exercise) return setOpened({ detailOf: id });
    close();
    onPick(exercise);
  }

  const isFiltered = Object.values(narrowing.filters).some((chosen) => chosen.length > 0);
  const toolbar = (
    <Stack gap="xs">
      <Stack row gap="sm">
        <LibrarySearch
          ref={input}
          autoFocus={autoFocus}
          onChangeText={search}
          onKeyPress={onKeyPress}
          style={styles.fill}
        />
        <IconButton
          icon="sliders"
          variant={isFiltered ? "accent" : "filled"}
          label={t("exercises.filters.title")}
          onPress={() => setOpened({ filters: true })}
        />
        {onPick && (
          <IconButton
            icon="plus"
            variant="filled"
            label={t("exercises.create")}
            onPress={() => create(typed.current.trim())}
          />
        )}
      </Stack>
      <LibraryChips narrowing={narrowing} onNarrow={setNarrowing} wrap={isBroad} />
    </Stack>
  );

  const grid = (
    <View style={styles.fill} onLayout={onLayout}>
      <QueryState query={view.library}>
        {() =>
          isMeasured && (
            <ExerciseGrid
              {...{ query, narrowing, columns, asRows, activeIndex }}
              exercises={shown}
              isExact={view.isExact}
              hidden={view.hidden}
              favouriteIds={view.favouriteIds}
              onPress={onPick ? pick : preview}
              onPreview={onPick && preview}
              onCreate={create}
              onNarrow={setNarrowing}
            />
          )
        }
      </QueryState>
      {!onPick && <AddButton label={t("exercises.create")} onPress={() => create(typed.current.trim())} />}
    </View>
  );

  return (
    <>
      <SelectedIds value={selectedIds}>{frame(toolbar, grid)}</SelectedIds>
      {opened && "filters" in opened && (
        <FilterSheet
          exercises={view.unfiltered}
          filters={narrowing.filters}
          onChange={(filters) => setNarrowing({ ...narrowing, filters })}
          onClose={close}
        />
      )}
      {opened && "detailOf" in opened && (
        <ExerciseSheet
          exerciseId={opened.detailOf}
          onClose={close}
          footer={(exercise) => (
            <ExerciseActions
              exercise={exercise}
              main={mainAction(exercise)}
              onOpenForm={(form) => setOpened({ form })}
              onDeleted={close}
            />
          )}
        />
      )}
      {opened && "form" in opened && (
        <ExerciseFormSheet start={opened.form} onSaved={(id) => showSaved(id, opened.form)} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
