import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ExerciseDemo } from "@/components/exercises/ExerciseDemo";
import { ExerciseSteps } from "@/components/exercises/ExerciseSteps";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { SectionTitle } from "@/components/SectionTitle";
import { Stack } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { titleOf } from "@/components/today/EntryCard";
import { space } from "@/constants/theme";
import { useIsCramped } from "@/hooks/useIsCramped";
import { useIsWide } from "@/hooks/useIsWide";
import { useLanguage } from "@/hooks/useLanguage";
import { makeStyles } from "@/hooks/useTheme";
import type { Exercise } from "@shared/api/exercises";
import { detailTexts } from "@shared/plans/doseText";
import { sideOf } from "@shared/player/run";

import { RunDock, type RunProps } from "./RunDock";
import { SetTable } from "./SetTable";
import { useSoundChoice } from "./useCues";

interface ExercisePageProps extends RunProps {
  exercise: Exercise | undefined;
  /** "Exercise 2 of 5", when there are several in a row. */
  position?: string;
  onLater?: () => void;
  onSkip?: () => void;
}

function SoundSwitch() {
  const { t } = useTranslation();
  const { isOn } = useSoundChoice();
  return (
    <IconButton
      large
      icon={isOn ? "volume-2" : "volume-x"}
      label={t(isOn ? "today.player.soundOff" : "today.player.soundOn")}
      onPress={() => useSoundChoice.setState({ isOn: !isOn })}
    />
  );
}

export function ExercisePage({ exercise, position, onLater, onSkip, ...running }: ExercisePageProps) {
  const { item, run, dispatch } = running;
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const isWide = useIsWide();
  const isCramped = useIsCramped();
  const title = titleOf(exercise);
  const details = detailTexts(item, language);
  const hasColumns = isWide && Boolean(exercise?.mediaPath);
  const column = hasColumns && styles.column;

  return (
    <Screen
      // With large text, a long title in the header would leave no room between it and the dock.
      title={isCramped ? t("today.player.title") : title}
      facts={[!isCramped && position]}
      actions={<SoundSwitch />}
      footer={<RunDock {...running} />}
    >
      {isCramped && (
        <Stack gap="xs">
          <Text variant="cardTitle" heading={2}>
            {title}
          </Text>
          {position && (
            <Text variant="detail" color="secondary">
              {position}
            </Text>
          )}
        </Stack>
      )}
      <Stack style={hasColumns && styles.columns}>
        <Stack style={column}>
          {exercise && <ExerciseDemo exercise={exercise} side={sideOf(run, item)} style={styles.demo} />}
          {item.note ? <Notice icon="message-square" message={item.note} /> : null}
        </Stack>
        <Stack style={column}>
          {exercise && (exercise.instructions || exercise.cue) ? (
            <Card>
              <Text variant="section" heading={2}>
                {t("today.player.steps")}
              </Text>
              <ExerciseSteps exercise={exercise} />
            </Card>
          ) : null}
          <SectionTitle title={t("today.player.sets")} />
          {details.length > 0 && (
            <Stack row wrap gap="xs">
              {details.map((detail, index) => (
                <Tag key={index} label={detail} tone="blue" />
              ))}
            </Stack>
          )}
          <SetTable {...running} />
          <Button
            variant="secondary"
            label={t("today.player.finish")}
            onPress={() => dispatch({ type: "finish" })}
          />
          {onLater && <Button variant="plain" label={t("today.player.later")} onPress={onLater} />}
          {onSkip && <Button variant="plain" label={t("today.menu.skip")} onPress={onSkip} />}
        </Stack>
      </Stack>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  columns: { flexDirection: "row", gap: space.xl },
  column: { flex: 1 },
  demo: { maxWidth: 480, alignSelf: "center", backgroundColor: colors.card },
}));
