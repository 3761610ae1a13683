import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { useExercises } from "@/hooks/useExercises";
import { useLanguage } from "@/hooks/useLanguage";
import type { Exercise } from "@shared/api/exercises";
import {
  equipmentLabels,
  kindLabels,
  levelLabels,
  positionLabels,
  regionLabels,
} from "@shared/exercises/labels";

import { ExerciseDemo } from "./ExerciseDemo";
import { ExerciseSteps } from "./ExerciseSteps";
import { ExerciseThumb } from "./ExerciseThumb";
import { regionTones } from "./regionTones";

interface ExerciseSheetProps {
  exerciseId: string;
  onClose: () => void;
  /** Gets the exercise on show, which is another one once a neighbour was opened. */
  footer?: (shown: Exercise) => ReactNode;
}

function Tags({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const lang = useLanguage();
  const { bodyRegion, kind, position, level, equipment, practiceId } = exercise;
  const facts = new Set([
    kind && kindLabels[kind][lang],
    position && positionLabels[position][lang],
    level && levelLabels[level][lang],
    ...equipment.map((item) => equipmentLabels[item][lang]),
  ]);
  const region = regionLabels[bodyRegion][lang];
  return (
    <Stack row wrap gap="xs">
      {practiceId !== null && <Tag tone="accent" label={t("exercises.own")} />}
      <Tag tone={regionTones[bodyRegion]} label={region} />
      {[...facts].map((fact) => fact && fact !== region && <Tag key={fact} label={fact} />)}
    </Stack>
  );
}

export function ExerciseSheet({ exerciseId, onClose, footer }: ExerciseSheetProps) {
  const { t } = useTranslation();
  const { byId } = useExercises();
  const [shownId, setShownId] = useState(exerciseId);
  const exercise = byId.get(shownId);
  if (!exercise) return null;
  const neighbours = (["easier", "harder"] as const).flatMap((step) => {
    const neighbour = byId.get(exercise[`${step}Id`] ?? "");
    return neighbour ? [{ step, neighbour }] : [];
  });

  return (
    // The key starts a neighbour at the top of the sheet.
    <Sheet key={shownId} title={exercise.title} onClose={onClose} footer={footer?.(exercise)}>
      <Tags exercise={exercise} />
      <ExerciseDemo exercise={exercise} />
      <ExerciseSteps exercise={exercise} />
      {neighbours.length > 0 && (
        <Card flush>
          {neighbours.map(({ step, neighbour }, index) => (
            <Row
              key={step}
              divider={index > 0}
              leading={<ExerciseThumb exercise={neighbour} />}
              title={neighbour.title}
              facts={t(`exercises.${step}`)}
              onPress={() => setShownId(neighbour.id)}
            />
          ))}
        </Card>
      )}
      {exercise.practiceId === null && (
        <Text variant="detail" color="secondary">
          {t("exercises.unreviewed")}
        </Text>
      )}
    </Sheet>
  );
}
