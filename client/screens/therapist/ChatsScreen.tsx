import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Chip, ChipRow } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { List } from "@/components/List";
import { ListCard } from "@/components/ListCard";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useChats, useUnreadMessageCount } from "@/hooks/useChat";
import { useMoments } from "@/hooks/useMoments";
import { openTab } from "@/navigation/navigationRef";
import type { ScreenProps } from "@/navigation/types";
import type { Chat } from "@shared/api/messages";

function ChatCard({ chat, onPress }: { chat: Chat; onPress: () => void }) {
  const { t } = useTranslation();
  const moments = useMoments();
  const { senderRole, text, mediaType, sentAt } = chat.lastMessage;
  const content = text ?? t(`chat.${mediaType ?? "image"}`);
  return (
    <ListCard
      title={chat.patientName}
      facts={[moments.dayAndTime(sentAt), chat.unread > 0 && t("chat.unread", { count: chat.unread })]}
      edge={chat.unread > 0 ? "accent" : "divider"}
      trailing={<Badge count={chat.unread} />}
      onPress={onPress}
    >
      <Text variant="row" color={chat.unread > 0 ? "text" : "secondary"} numberOfLines={1}>
        {senderRole === "therapist" ? `${t("chat.you")}: ${content}` : content}
      </Text>
    </ListCard>
  );
}

export default function ChatsScreen({ navigation, route }: ScreenProps<"Chats">) {
  const { t } = useTranslation();
  const query = useChats();
  const unread = useUnreadMessageCount();
  const unreadChats = query.data?.filter((chat) => chat.unread > 0) ?? [];
  const isFiltered = route.params?.filter === "unread" && unreadChats.length > 0;
  return (
    <Screen
      title={t("common.nav.Chats")}
      facts={[unread > 0 && t("chat.unread", { count: unread })]}
      scroll={false}
      toolbar={
        unreadChats.length > 0 && (
          <ChipRow>
            <Chip
              label={t("common.all")}
              selected={!isFiltered}
              onPress={() => navigation.setParams({ filter: undefined })}
            />
            <Chip
              label={t("dashboard.tiles.chats")}
              count={unreadChats.length}
              selected={isFiltered}
              onPress={() => navigation.setParams({ filter: "unread" })}
            />
          </ChipRow>
        )
      }
    >
      <QueryState query={query}>
        {(chats) => (
          <List
            data={isFiltered ? unreadChats : chats}
            keyExtractor={({ patientId }) => patientId}
            onRefresh={query.refetch}
            renderItem={({ item }) => (
              <ChatCard
                chat={item}
                onPress={() => navigation.navigate("Chat", { patientId: item.patientId })}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="message-circle"
                title={t("chat.noChats")}
                message={t("chat.noChatsHint")}
                action={{ label: t("chat.choosePatient"), onPress: () => openTab("Patients") }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
