import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Checkbox } from "@/components/Checkbox";
import { Sheet } from "@/components/Sheet";
import { SteadyTaps } from "@/components/SteadyTaps";
import { Text } from "@/components/Text";
import { useExercises } from "@/hooks/useExercises";
import { useFormat } from "@/hooks/useFormat";
import type { Day } from "@shared/adherence/due";

import { titleOf } from "./EntryCard";
import { logWithUndo, untick } from "./logging";

export function YesterdaySheet({ day, onClose }: { day: Day; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { byId } = useExercises();
  return (
    <Sheet
      title={t("today.yesterday.title")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <Text color="secondary">{format.date(day.date, "full")}</Text>
      {day.entries.map((entry) => {
        const title = titleOf(byId.get(entry.item.exerciseId));
        const log = { planItemId: entry.item.itemId, localDate: day.date };
        return (
          <SteadyTaps key={log.planItemId} meaning={String(entry.timesDone)}>
            <Checkbox
              large
              label={title}
              checked={entry.timesDone > 0}
              onChange={(checked) =>
                void (checked ? logWithUndo(log, title, t("today.yesterday.saved")) : untick(entry, title))
              }
            />
          </SteadyTaps>
        );
      })}
    </Sheet>
  );
}
