import { useTranslation } from "react-i18next";

import { Icon } from "@/components/Icon";
import { MediaImage } from "@/components/media/MediaImage";
import { UploadProgress } from "@/components/media/UploadProgress";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { radius, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import { useUploadOf } from "@/lib/media";

export interface Attachment {
  path: string;
  type: "image" | "video";
}

interface MessageMediaProps {
  path: string;
  /** Null until the server has looked at the file. */
  type: Attachment["type"] | null;
  onOpen: (attachment: Attachment) => void;
}

/** A video is only a tile here: a player for each would load them all. */
export function MessageMedia({ path, type: knownType, onOpen }: MessageMediaProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const upload = useUploadOf(path)?.body as { contentType: string } | undefined;
  const type = knownType ?? (upload?.contentType.startsWith("video") ? "video" : "image");
  return (
    <>
      <Touchable
        aria-label={t(`chat.open.${type}`)}
        onPress={() => onOpen({ path, type })}
        style={styles.tile}
      >
        {type === "image" ? (
          <MediaImage path={path} contentFit="cover" style={styles.picture} />
        ) : (
          <>
            <Icon name="play-circle" size={40} color="accentText" />
            <Text variant="label">{t("chat.open.video")}</Text>
          </>
        )}
      </Touchable>
      <UploadProgress path={path} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    width: 208,
    maxWidth: "100%",
    minHeight: 120,
    gap: space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    overflow: "hidden",
    backgroundColor: colors.track,
  },
  picture: { width: "100%", height: 180 },
}));
