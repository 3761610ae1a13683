import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Field } from "@/components/Field";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { radius, size, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import { haptics } from "@/lib/haptics";

const scores = Array.from({ length: 11 }, (_, score) => score);

interface PainScaleProps {
  value: number | null | undefined;
  onChange: (value: number | null) => void;
}

/** Nothing is chosen at first, and a second tap takes the choice back: no answer is not the same as 0. */
export function PainScale({ value, onChange }: PainScaleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Field label={t("today.finish.pain")} hint={t("today.finish.painScale")}>
      <View role="radiogroup" aria-label={t("today.finish.pain")} style={styles.scale}>
        {scores.map((score) => (
          <Touchable
            key={score}
            role="radio"
            aria-checked={score === value}
            aria-label={t("progress.painScore", { score })}
            style={[styles.score, score === value && styles.chosen]}
            onPress={() => {
              haptics.tap();
              onChange(score === value ? null : score);
            }}
          >
            <Text variant="section" color={score === value ? "onAccent" : "text"}>
              {score}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scale: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  score: {
    width: "15.4%",
    minWidth: size.field,
    minHeight: size.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
