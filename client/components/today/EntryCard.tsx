import { memo } from "react";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { ExerciseThumb } from "@/components/exercises/ExerciseThumb";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { radius, size, space } from "@/constants/theme";
import { useIsCramped } from "@/hooks/useIsCramped";
import { makeStyles } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";
import type { Exercise } from "@shared/api/exercises";

import type { EntryFacts } from "./entryFacts";
import { Tick } from "./Tick";

export interface EntryActions {
  open: (itemId: string) => void;
  toggle: (itemId: string) => Promise<unknown>;
  showMenu: (itemId: string) => void;
}

interface EntryCardProps {
  facts: EntryFacts;
  exercise: Exercise | undefined;
  actions?: EntryActions;
}

export const titleOf = (exercise: Exercise | undefined) =>
  exercise?.title ?? i18n.t("progress.unknownExercise");

const Thumb = memo(ExerciseThumb);

function EntryCardView({ facts, exercise, actions }: EntryCardProps) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const { itemId } = facts;
  const title = titleOf(exercise);
  const Main = actions ? Touchable : View;

  return (
    <Card flush role="listitem" testID="day-entry">
      <Main
        {...(actions && { onPress: () => actions.open(itemId) })}
        style={[styles.main, isCramped ? styles.stacked : actions && styles.besideTick]}
      >
        <Thumb exercise={exercise} side={facts.side} size={84} />
        <View style={[styles.words, !isCramped && styles.grow]}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="row">{facts.amount}</Text>
          {facts.details !== "" && <Text variant="row">{facts.details}</Text>}
          {facts.tags.length > 0 && (
            <View style={styles.tags}>
              {facts.tags.map((tag) => (
                <Tag key={tag.label} {...tag} />
              ))}
            </View>
          )}
        </View>
      </Main>
      {actions && (
        <Tick
          label={i18n.t("today.tick", { title })}
          checked={facts.isDone}
          onToggle={() => actions.toggle(itemId)}
          style={styles.tick}
        />
      )}
      {facts.changes.map((change) => (
        <Text key={change} variant="row" color="secondary" style={styles.change}>
          {change}
        </Text>
      ))}
      {facts.note ? (
        <View style={styles.note}>
          <Icon name="message-square" size={18} color="accentText" />
          <Text variant="row" style={styles.grow}>
            {facts.note}
          </Text>
        </View>
      ) : null}
      <View style={styles.foot}>
        <View style={styles.week}>
          <View aria-hidden style={styles.dots}>
            {facts.weekDots.map((isFilled, index) => (
              <View key={index} style={[styles.dot, isFilled && styles.filled]} />
            ))}
          </View>
          <Text variant="detail" color="secondary" style={styles.shrink}>
            {facts.week}
          </Text>
          {actions && facts.lastLogId && (
            <View style={styles.sync}>
              <SyncStatus recordId={facts.lastLogId} />
            </View>
          )}
        </View>
        {actions && (
          <IconButton
            large
            icon="more-horizontal"
            color="secondary"
            label={i18n.t("common.actionsFor", { name: title })}
            onPress={() => actions.showMenu(itemId)}
          />
        )}
      </View>
    </Card>
  );
}

export const EntryCard = memo(
  EntryCardView,
  (a, b) =>
    a.exercise === b.exercise &&
    a.actions === b.actions &&
    JSON.stringify(a.facts) === JSON.stringify(b.facts),
);

const useStyles = makeStyles(({ colors }) => ({
  main: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.md,
    padding: space.md,
    paddingBottom: 0,
  },
  stacked: { flexDirection: "column", gap: space.sm },
  besideTick: { paddingRight: size.field + space.md },
  words: { maxWidth: "100%", gap: space.xs },
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  tick: { position: "absolute", top: space.md, right: space.sm },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  change: { marginTop: space.sm, marginHorizontal: space.md },
  note: {
    flexDirection: "row",
    gap: space.sm,
    marginTop: space.md,
    marginHorizontal: space.md,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accentWash,
  },
  foot: {
    minHeight: size.field,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  week: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: 2,
    paddingVertical: space.xs,
  },
  sync: { width: "100%" },
  dots: { flexDirection: "row", gap: 3 },
  dot: { width: 9, height: 9, borderRadius: radius.round, borderWidth: 1, borderColor: colors.outline },
  filled: { backgroundColor: colors.success, borderColor: colors.success },
}));
