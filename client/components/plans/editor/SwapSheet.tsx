import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { ExerciseBrowser } from "@/components/exercises/ExerciseBrowser";
import { ExerciseThumb } from "@/components/exercises/ExerciseThumb";
import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useExercises } from "@/hooks/useExercises";
import { useIsWide } from "@/hooks/useIsWide";
import { useLanguage } from "@/hooks/useLanguage";
import type { Exercise } from "@shared/api/exercises";
import type { PlanRow } from "@shared/plans/content";
import { doseText } from "@shared/plans/doseText";

interface SwapSheetProps {
  row: PlanRow;
  onSwap: (exercise: Exercise) => void;
  onClose: () => void;
}

export function SwapSheet({ row, onSwap, onClose }: SwapSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isWide = useIsWide();
  const { byId } = useExercises();
  const exercise = byId.get(row.exerciseId);
  const neighbours = (["easier", "harder"] as const).flatMap((kind) => {
    const other = byId.get(exercise?.[`${kind}Id`] ?? "");
    return other ? { kind, other } : [];
  });
  const [isBrowsing, setBrowsing] = useState(neighbours.length === 0);
  const title = t("plans.swap.title", { title: exercise?.title ?? "" });

  function swap(other: Exercise) {
    onClose();
    onSwap(other);
  }

  return (
    <Sheet title={title} onClose={onClose} fill={isBrowsing} broad={isBrowsing}>
      {isBrowsing ? (
        <ExerciseBrowser onPick={swap} selectedIds={[row.exerciseId]} autoFocus={isWide} />
      ) : (
        <>
          <Text color="secondary">{t("plans.swap.keeps", { dose: doseText(row, language) })}</Text>
          <Card flush>
            {neighbours.map(({ kind, other }, at) => (
              <Row
                key={kind}
                divider={at > 0}
                title={other.title}
                facts={t(`plans.swap.${kind}`)}
                leading={<ExerciseThumb exercise={other} />}
                onPress={() => swap(other)}
              />
            ))}
            <Row divider icon="search" title={t("plans.swap.other")} onPress={() => setBrowsing(true)} />
          </Card>
        </>
      )}
    </Sheet>
  );
}
