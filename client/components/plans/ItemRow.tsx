import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ExerciseThumb } from "@/components/exercises/ExerciseThumb";
import { Row } from "@/components/Row";
import { Text } from "@/components/Text";
import { useExercises } from "@/hooks/useExercises";
import { useLanguage } from "@/hooks/useLanguage";
import type { Dose } from "@shared/api/plans";
import { doseFacts } from "@shared/plans/doseText";

interface ItemRowProps {
  item: Dose & { exerciseId: string };
  divider: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

/** An exercise with its dose and note, to read. */
export function ItemRow({ item, children, ...row }: ItemRowProps) {
  const { t } = useTranslation();
  const exercise = useExercises().byId.get(item.exerciseId);
  return (
    <Row
      {...row}
      title={exercise?.title ?? t("plans.unknownExercise")}
      facts={doseFacts(item, useLanguage())}
      leading={<ExerciseThumb exercise={exercise} side={item.side} />}
    >
      {item.note ? <Text variant="detail">{item.note}</Text> : null}
      {children}
    </Row>
  );
}
