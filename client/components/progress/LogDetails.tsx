import { useTranslation } from "react-i18next";

import { Stack } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import type { Log } from "@shared/api/completions";

/** What a log says beyond the tick. */
export function LogDetails({ log }: { log: Log }) {
  const { t } = useTranslation();
  const { skipReason, painScore, effort, comment } = log;
  const hasPain = typeof painScore === "number";
  return (
    <>
      {comment ? <Text variant="row">{comment}</Text> : null}
      {(skipReason || hasPain || effort) && (
        <Stack row wrap gap="xs" style={{ marginTop: 2 }}>
          {skipReason && (
            <Tag
              tone="brown"
              icon="skip-forward"
              label={t("progress.skipped", { reason: t(`progress.skipReason.${skipReason}`) })}
            />
          )}
          {hasPain && <Tag tone="blue" label={t("progress.painScore", { score: painScore })} />}
          {effort && <Tag label={t(`progress.effort.${effort}`)} />}
        </Stack>
      )}
    </>
  );
}
