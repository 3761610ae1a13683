import type { FlashListRef } from "@shopify/flash-list";
import { createContext, memo, useContext, useEffect, useRef, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { List } from "@/components/List";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { space } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { Exercise } from "@shared/api/exercises";

import { ExerciseCard } from "./ExerciseCard";
import { everything, type Narrowing } from "./useLibraryView";

/** What a picker shows ticked. A context, so that a tick does not make the list draw and measure itself again. */
export const SelectedIds = createContext<readonly string[] | undefined>(undefined);

function SelectableCard(props: ComponentProps<typeof ExerciseCard>) {
  return <ExerciseCard {...props} isSelected={useContext(SelectedIds)?.includes(props.exercise.id)} />;
}

interface ExerciseGridProps {
  exercises: readonly Exercise[];
  query: string;
  narrowing: Narrowing;
  isExact: boolean;
  /** How many matches the filters hide. */
  hidden: number;
  columns: number;
  asRows: boolean;
  activeIndex?: number;
  favouriteIds: readonly string[];
  onPress: (exercise: Exercise) => void;
  onPreview?: (exercise: Exercise) => void;
  onCreate: (title: string) => void;
  onNarrow: (narrowing: Narrowing) => void;
}

export const ExerciseGrid = memo(function ExerciseGrid(props: ExerciseGridProps) {
  const { exercises, narrowing, isExact, hidden, columns, asRows, activeIndex, onCreate, onNarrow } = props;
  const { t } = useTranslation();
  const lang = useLanguage();
  const list = useRef<FlashListRef<Exercise>>(null);
  const title = props.query.trim();

  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [title, narrowing]);

  useEffect(() => {
    if (activeIndex === undefined) return;
    void list.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5, animated: false });
  }, [activeIndex]);

  const isNewTitle = title !== "" && exercises[0]?.title.toLowerCase() !== title.toLowerCase();
  const create = {
    icon: "plus" as const,
    label: isNewTitle ? t("exercises.createNamed", { title }) : t("exercises.create"),
    onPress: () => onCreate(title),
  };
  const widen = hidden > 0 && (
    <Button
      variant="secondary"
      label={t("exercises.filters.showHidden", { count: hidden })}
      onPress={() => onNarrow(everything)}
    />
  );
  const reason = title ? (hidden > 0 ? "filtered" : "search") : (narrowing.shelf ?? "filtered");
  const summary = isExact ? t("exercises.count", { count: exercises.length }) : t("exercises.closest");

  return (
    <List
      key={`${columns} ${asRows}`}
      ref={list}
      data={exercises}
      numColumns={columns}
      ItemSeparatorComponent={null}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <SelectableCard
          exercise={item}
          lang={lang}
          asRow={asRows}
          isActive={index === activeIndex}
          isFavourite={props.favouriteIds.includes(item.id)}
          onPress={props.onPress}
          onPreview={props.onPreview}
        />
      )}
      ListHeaderComponent={
        exercises.length > 0 ? (
          <Text variant="detail" color="secondary" style={styles.summary}>
            <Text variant="detail" aria-live="polite">
              {summary}
            </Text>
            {isExact && ` · ${t("exercises.unreviewedShort")}`}
          </Text>
        ) : null
      }
      ListFooterComponent={
        exercises.length > 0 && title ? (
          <Stack gap="sm" style={styles.footer}>
            {widen}
            <Button variant="dashed" {...create} />
          </Stack>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t("exercises.empty.title")}
          message={t(`exercises.empty.${reason}`)}
          action={title || reason === "mine" ? create : undefined}
        >
          {widen}
        </EmptyState>
      }
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.sm },
  summary: { paddingHorizontal: space.xs, paddingBottom: space.xs },
  footer: { padding: space.xs, paddingTop: space.sm },
});
