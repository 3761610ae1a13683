import { View } from "react-native";

import { Notice } from "@/components/Notice";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { radius, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import type { Exercise } from "@shared/api/exercises";
import { stepsOf } from "@shared/exercises/steps";

/** The numbered steps, and the cue below them. */
export function ExerciseSteps({ exercise }: { exercise: Pick<Exercise, "instructions" | "cue"> }) {
  const styles = useStyles();
  const steps = stepsOf(exercise.instructions);
  if (steps.length === 0 && !exercise.cue) return null;
  return (
    <Stack>
      {steps.length > 0 && (
        <Stack role="list" gap="sm">
          {steps.map((step, index) => (
            <View key={index} role="listitem" style={styles.step}>
              <View style={styles.number}>
                <Text variant="label" color="accentText">
                  {index + 1}
                </Text>
              </View>
              <Text style={styles.words}>{step}</Text>
            </View>
          ))}
        </Stack>
      )}
      {exercise.cue ? <Notice message={exercise.cue} /> : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.accentWash,
  },
  words: { flex: 1, minWidth: 0, paddingTop: 2 },
}));
