import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Field, type FieldProps } from "@/components/Field";
import { IconButton } from "@/components/IconButton";
import { Stack } from "@/components/Stack";
import { radius } from "@/constants/theme";
import { errorCodeText, errorText } from "@/lib/errorText";
import { useUploadOf } from "@/lib/media";
import { pickMedia, type MediaKind } from "@/lib/pickMedia";
import { queueUpload } from "@/lib/uploads";

import { MediaImage } from "./MediaImage";
import { MediaVideo } from "./MediaVideo";
import { UploadProgress } from "./UploadProgress";

interface MediaPickerProps extends FieldProps {
  kind: MediaKind;
  /** A `mediaPath`. */
  value: string | null | undefined;
  /** What `value` is, where `kind` leaves that open. */
  mediaType?: string | null;
  onChange: (mediaPath: string | null, mediaType: "image" | "video" | null) => void;
  /** Further buttons, such as one that records. */
  children?: ReactNode;
}

/** A form field that picks a file and queues its upload. */
export function MediaPicker({
  kind,
  value,
  mediaType = kind,
  onChange,
  children,
  ...field
}: MediaPickerProps) {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<string>();
  const [isPreparing, setPreparing] = useState(false);
  const upload = useUploadOf(value);
  const uploadedType = (upload?.body as { contentType?: string } | undefined)?.contentType;

  async function choose() {
    setProblem(undefined);
    try {
      const media = await pickMedia(kind);
      setPreparing(true);
      if (media) onChange(await queueUpload(media, { label: field.label }), media.mediaType);
    } catch (error) {
      setProblem(errorText(error));
    }
    setPreparing(false);
  }

  return (
    <Field {...field} error={problem ?? (upload?.error && errorCodeText(upload.error.code)) ?? field.error}>
      {value && (uploadedType ?? mediaType)?.startsWith("video") ? (
        <MediaVideo path={value} />
      ) : value ? (
        <MediaImage
          path={value}
          contentFit="contain"
          accessibilityLabel={field.label}
          style={styles.picture}
        />
      ) : null}
      <UploadProgress path={value} />
      <Stack row wrap gap="sm">
        <Button
          compact
          variant="secondary"
          icon={kind === "video" ? "film" : "image"}
          label={t(value ? "media.replace" : `media.choose.${kind}`)}
          loading={isPreparing}
          onPress={() => void choose()}
        />
        {children}
        {value ? (
          <IconButton
            icon="trash-2"
            color="error"
            label={t("common.remove")}
            onPress={() => onChange(null, null)}
          />
        ) : null}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({ picture: { width: 160, height: 120, borderRadius: radius.control } });
