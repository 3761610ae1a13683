import { memo } from "react";
import { PixelRatio, View } from "react-native";

import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { radius, size, space, typography } from "@/constants/theme";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";
import type { Exercise } from "@shared/api/exercises";
import { equipmentLabels, regionLabels } from "@shared/exercises/labels";
import type { Language } from "@shared/languages";

import { ExerciseThumb } from "./ExerciseThumb";
import { regionTones } from "./regionTones";

interface ExerciseCardProps {
  exercise: Exercise;
  lang: Language;
  asRow: boolean;
  isFavourite: boolean;
  /** The arrow keys are on it. */
  isActive: boolean;
  /** Undefined outside a picker. */
  isSelected?: boolean;
  onPress: (exercise: Exercise) => void;
  /** Given where a press picks rather than opens. */
  onPreview?: (exercise: Exercise) => void;
}

export const ExerciseCard = memo(function ExerciseCard(props: ExerciseCardProps) {
  const { exercise, lang, asRow, isFavourite, isActive, isSelected, onPress, onPreview } = props;
  const { title, bodyRegion, equipment, practiceId } = exercise;
  const styles = useStyles();
  const tone = useTheme().tones[regionTones[bodyRegion]];
  const facts = equipment.map((item) => equipmentLabels[item][lang]);
  if (practiceId !== null) facts.unshift(i18n.t("exercises.own"));

  return (
    <View style={styles.cell}>
      <Touchable
        testID="exercise-card"
        role={isSelected === undefined ? "button" : "checkbox"}
        aria-checked={isSelected}
        onPress={() => onPress(exercise)}
        style={[styles.card, asRow && styles.row, isSelected && styles.selected, isActive && styles.active]}
      >
        <ExerciseThumb exercise={exercise} style={asRow ? styles.thumb : styles.picture} />
        <View style={[styles.words, asRow && styles.beside, asRow && onPreview && styles.besidePreview]}>
          <Text variant="label" numberOfLines={2} style={[styles.title, !asRow && styles.twoLines]}>
            {title}
          </Text>
          <View style={styles.facts}>
            <Text variant="tag" style={[styles.region, { color: tone.text, backgroundColor: tone.wash }]}>
              {regionLabels[bodyRegion][lang]}
            </Text>
            <Text variant="detail" color="secondary" numberOfLines={1} style={styles.equipment}>
              {facts.join(" · ")}
            </Text>
            {isFavourite && <Icon name="star" size={14} color="accentText" />}
          </View>
        </View>
        {isSelected && (
          <View style={styles.tick}>
            <Icon name="check" size={16} color="onAccent" />
          </View>
        )}
      </Touchable>
      {onPreview && (
        <IconButton
          icon="info"
          color="outline"
          label={i18n.t("exercises.preview", { title })}
          onPress={() => onPreview(exercise)}
          style={[styles.preview, asRow && styles.previewInRow]}
        />
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  cell: { flex: 1, padding: space.xs },
  card: {
    flexGrow: 1,
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  row: { flexDirection: "row", alignItems: "center", paddingVertical: 0, minHeight: 54 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  active: { borderColor: colors.accent, boxShadow: `0 0 0 2px ${colors.accent}` },
  thumb: { width: 60, borderRadius: radius.card - space.xs },
  picture: { width: "100%", aspectRatio: 8 / 5, borderRadius: radius.card - space.xs },
  words: { flexGrow: 1, justifyContent: "space-between", gap: space.xs, padding: space.xs },
  beside: { flex: 1, gap: 2, paddingLeft: space.sm },
  besidePreview: { paddingRight: size.target },
  title: { lineHeight: typography.detail.lineHeight },
  // The list lets tiles of unequal height overlap when it reuses them.
  twoLines: { height: 2 * typography.detail.lineHeight * PixelRatio.getFontScale() },
  facts: { flexDirection: "row", alignItems: "center", gap: 6 },
  region: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6, overflow: "hidden" },
  equipment: { flex: 1 },
  tick: {
    position: "absolute",
    top: space.sm,
    left: space.sm,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  preview: { position: "absolute", top: space.xs, right: space.xs },
  previewInRow: { top: "50%", marginTop: -size.target / 2 },
}));
