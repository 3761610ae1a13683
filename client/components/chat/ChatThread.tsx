import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { HeaderProps } from "@/components/Header";
import { MediaImage } from "@/components/media/MediaImage";
import { MediaVideo } from "@/components/media/MediaVideo";
import { LoadingState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { space } from "@/constants/theme";
import { useMe } from "@/hooks/useAccount";
import { useReadReceipts, useThread } from "@/hooks/useChat";
import { useIsInView } from "@/hooks/useIsInView";
import { useMarkRead } from "@/hooks/useNotifications";
import { messageKey } from "@/lib/chat";
import type { Message } from "@shared/api/messages";

import { Composer } from "./Composer";
import { MessageBubble } from "./MessageBubble";
import type { Attachment } from "./MessageMedia";

interface ChatThreadProps extends HeaderProps {
  patientId: string;
  emptyHint: string;
  /** Stands in for the input where nothing can be sent. */
  closedNote?: string;
}

const keepEndInView = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

/** A whole chat screen. Give it `patientId` as its key. */
export function ChatThread({ patientId, emptyHint, closedNote, ...header }: ChatThreadProps) {
  const { t } = useTranslation();
  const role = useMe()?.role;
  const list = useRef<FlashListRef<Message>>(null);
  const [opened, setOpened] = useState<Attachment>();
  const { messages, isUnknown, hasOlder, olderState, loadOlder } = useThread(patientId);
  useReadReceipts(patientId, messages, useIsInView());
  useMarkRead(["message"], { patientId });

  // Older pages are not told of receipts, but reading one message means having read those before it.
  const readUpTo =
    messages?.findLast(({ senderRole, readAt }) => senderRole === role && readAt)?.position ?? 0;
  const showEnd = () => requestAnimationFrame(() => list.current?.scrollToEnd({ animated: false }));
  const footer = closedNote ? (
    <Text color="secondary" center>
      {closedNote}
    </Text>
  ) : (
    <Composer patientId={patientId} onSend={showEnd} />
  );

  return (
    <Screen {...header} scroll={false} footer={footer}>
      {!messages ? (
        <LoadingState />
      ) : messages.length === 0 ? (
        <EmptyState
          icon={isUnknown ? "wifi-off" : "message-circle"}
          title={t(isUnknown ? "chat.notLoaded" : "chat.empty")}
          message={isUnknown ? t("chat.notLoadedHint") : emptyHint}
        />
      ) : (
        <FlashList
          ref={list}
          data={messages}
          tabIndex={0}
          keyExtractor={messageKey}
          getItemType={({ mediaPath }) => (mediaPath ? "media" : "text")}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={keepEndInView}
          contentContainerStyle={styles.messages}
          onStartReached={loadOlder}
          onStartReachedThreshold={0.5}
          ListHeaderComponent={
            hasOlder ? (
              <Button
                compact
                variant="plain"
                label={t(olderState === "failed" ? "chat.olderFailed" : "chat.older")}
                loading={olderState === "loading"}
                onPress={() => void loadOlder()}
              />
            ) : null
          }
          renderItem={({ item, index }) => (
            <MessageBubble
              message={item}
              isOwn={item.senderRole === role}
              isRead={item.position <= readUpTo}
              previousAt={messages[index - 1]?.sentAt}
              otherName={header.title}
              onOpen={setOpened}
            />
          )}
        />
      )}
      {opened && (
        <Sheet broad title={t(`chat.${opened.type}`)} onClose={() => setOpened(undefined)}>
          {opened.type === "video" ? (
            <MediaVideo autoPlay path={opened.path} />
          ) : (
            <MediaImage
              path={opened.path}
              contentFit="contain"
              accessibilityLabel={t("chat.image")}
              style={styles.picture}
            />
          )}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  messages: { paddingVertical: space.sm },
  picture: { width: "100%", height: 480 },
});
