import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Field } from "@/components/Field";
import { IconTile } from "@/components/IconTile";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Stack } from "@/components/Stack";
import { SteadyTaps } from "@/components/SteadyTaps";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { changeAttempt, type Attempt } from "@/hooks/useAttempts";
import { useIsCramped } from "@/hooks/useIsCramped";
import type { ItemRevision } from "@shared/api/plans";
import { efforts, planLimits } from "@shared/plans/vocabulary";

import { PainScale } from "./PainScale";

interface FinishPageProps {
  item: ItemRevision;
  title: string;
  attempt: Attempt | undefined;
  hasNext: boolean;
  isSaving: boolean;
  onSave: (then: "next" | "record") => void;
  onReopen: () => void;
}

export function FinishPage({ item, title, attempt, hasNext, isSaving, onSave, onReopen }: FinishPageProps) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  // The stored copy goes as soon as it is logged, while this page is still sliding away.
  const [answers, setAnswers] = useState<Pick<Attempt, "painScore" | "effort" | "comment">>(attempt ?? {});
  function answer(change: typeof answers) {
    if (isSaving) return;
    setAnswers({ ...answers, ...change });
    changeAttempt(item, change);
  }

  return (
    <Screen
      title={t("today.finish.title")}
      width="form"
      footer={
        <SteadyTaps fromStart meaning="save">
          <Button
            label={t(hasNext ? "today.finish.saveAndNext" : "common.save")}
            loading={isSaving}
            onPress={() => onSave("next")}
          />
        </SteadyTaps>
      }
    >
      <Stack row>
        {!isCramped && <IconTile icon="check" tone="success" />}
        <Stack grow gap="xs">
          <Text variant="cardTitle">{title}</Text>
          <Text variant="row" color="secondary">
            {t("today.finish.message")}
          </Text>
        </Stack>
      </Stack>
      <Card>
        <PainScale value={answers.painScore} onChange={(painScore) => answer({ painScore })} />
        <Field label={t("today.finish.effortLabel")}>
          <SegmentedControl
            label={t("today.finish.effortLabel")}
            options={efforts.map((value) => ({ value, label: t(`today.finish.effort.${value}`) }))}
            value={answers.effort}
            onChange={(effort) => answer({ effort: effort === answers.effort ? undefined : effort })}
          />
        </Field>
        <TextField
          label={t("today.finish.comment")}
          multiline
          maxLength={planLimits.commentLength}
          value={answers.comment ?? ""}
          onChangeText={(comment) => answer({ comment })}
        />
      </Card>
      <Button
        variant="secondary"
        icon="video"
        label={t("today.menu.record")}
        onPress={() => onSave("record")}
      />
      <Button variant="plain" label={t("today.finish.back")} onPress={onReopen} />
    </Screen>
  );
}
