import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Field } from "@/components/Field";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { radius, size, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";

const ratings = [1, 2, 3, 4, 5];

interface RatingFieldProps {
  value: number | undefined;
  error?: string;
  onChange: (rating: number) => void;
}

export function RatingField({ value, error, onChange }: RatingFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Field label={t("videos.rating")} hint={t("videos.ratingHint")} error={error}>
      <View role="radiogroup" aria-label={t("videos.rating")} style={styles.row}>
        {ratings.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            aria-label={t("videos.outOfFive", { rating })}
            onPress={() => onChange(rating)}
            style={[styles.square, rating === value && styles.chosen]}
          >
            <Text variant="section" color={rating === value ? "onAccent" : "text"}>
              {rating}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: space.sm },
  square: {
    flex: 1,
    minHeight: size.field,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
