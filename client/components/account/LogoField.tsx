import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { MediaImage } from "@/components/media/MediaImage";
import { Stack } from "@/components/Stack";
import { radius } from "@/constants/theme";
import { errorText } from "@/lib/errorText";
import { pickMedia, type PickedMedia } from "@/lib/pickMedia";

/** A stored logo's path, or a picture that is uploaded with the save, since an upload needs a practice. */
export type LogoChoice = string | PickedMedia | null;

export function LogoField({ value, onChange }: { value: LogoChoice; onChange: (logo: LogoChoice) => void }) {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<string>();
  const label = t("auth.practice.logo");

  async function choose() {
    setProblem(undefined);
    try {
      onChange((await pickMedia("image")) ?? value);
    } catch (error) {
      setProblem(errorText(error));
    }
  }

  return (
    <Field label={label} optional error={problem}>
      <Stack row wrap>
        {value === null ? (
          <IconTile icon="image" tone="neutral" large />
        ) : typeof value === "string" ? (
          <MediaImage path={value} contentFit="contain" accessibilityLabel={label} style={styles.logo} />
        ) : (
          <Image
            source={{ uri: value.uri }}
            resizeMode="contain"
            accessibilityLabel={label}
            style={styles.logo}
          />
        )}
        <Button
          compact
          variant="secondary"
          label={t(value ? "auth.practice.replaceLogo" : "auth.practice.chooseLogo")}
          onPress={choose}
        />
        {value !== null && (
          <IconButton
            icon="trash-2"
            color="error"
            label={t("common.remove")}
            onPress={() => onChange(null)}
          />
        )}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({ logo: { width: 64, height: 64, borderRadius: radius.control } });
