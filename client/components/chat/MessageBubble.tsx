import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { FailedWrite } from "@/components/sync/FailedWrite";
import { Text } from "@/components/Text";
import { radius, space } from "@/constants/theme";
import { useMoments } from "@/hooks/useMoments";
import { useSyncState } from "@/hooks/useSync";
import { makeStyles } from "@/hooks/useTheme";
import { unsentPosition } from "@/lib/chat";
import type { Message } from "@shared/api/messages";

import { MessageMedia, type Attachment } from "./MessageMedia";

const stateIcons = { pending: "clock", failed: "alert-circle", sent: "check", read: "check-circle" } as const;

interface MessageBubbleProps {
  message: Message;
  isOwn: boolean;
  isRead: boolean;
  /** When the message above was sent, to tell whether this one starts a day. */
  previousAt: string | undefined;
  otherName: string;
  onOpen: (attachment: Attachment) => void;
}

export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps) {
  const { message, isOwn, isRead, previousAt, otherName, onOpen } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const moments = useMoments();
  const isUnsent = message.position === unsentPosition;
  const { write, failed } = useSyncState(isUnsent ? message.clientId : undefined);
  const state = failed ? "failed" : isUnsent ? "pending" : isRead ? "read" : "sent";
  const startsDay = !previousAt || moments.dateOf(previousAt) !== moments.dateOf(message.sentAt);

  return (
    <View style={styles.row}>
      {startsDay && (
        <Text variant="tag" color="secondary" center style={styles.day}>
          {moments.day(message.sentAt)}
        </Text>
      )}
      <View
        role="group"
        aria-label={isOwn ? t("chat.you") : otherName}
        style={[styles.bubble, isOwn && styles.own]}
      >
        {message.mediaPath && (
          <MessageMedia path={message.mediaPath} type={message.mediaType} onOpen={onOpen} />
        )}
        {message.text && <Text selectable>{message.text}</Text>}
        <View style={styles.facts}>
          <Text variant="detail" color="secondary">
            {moments.time(message.sentAt)}
          </Text>
          {isOwn && (
            <>
              <Icon
                name={stateIcons[state]}
                size={13}
                color={state === "read" ? "accentText" : "secondary"}
              />
              <Text variant="detail" color="secondary">
                {t(`chat.state.${state}`)}
              </Text>
            </>
          )}
        </View>
      </View>
      {failed && <FailedWrite failed={failed} own={write} />}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.xs, gap: space.xs },
  day: { paddingVertical: space.sm },
  bubble: {
    maxWidth: "85%",
    alignSelf: "flex-start",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderBottomLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  own: {
    alignSelf: "flex-end",
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: space.xs,
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
  facts: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: space.xs },
}));
