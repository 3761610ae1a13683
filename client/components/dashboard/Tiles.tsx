import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Stack } from "@/components/Stack";
import { useTodaysAppointments } from "@/hooks/useAppointments";
import { useChats } from "@/hooks/useChat";
import { useIsWide } from "@/hooks/useIsWide";
import { useWaitingVideos } from "@/hooks/useVideos";
import { navigationRef, openTab } from "@/navigation/navigationRef";

import { Tile } from "./Tile";

const countOf = ({ data, isUnknown }: { data?: unknown[]; isUnknown: boolean }) =>
  isUnknown ? undefined : data?.length;

export function Tiles({ today, lowCount }: { today: string; lowCount: number }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const appointmentCount = countOf(useTodaysAppointments());
  const videoCount = countOf(useWaitingVideos());
  const chatCount = useChats().data?.filter((chat) => chat.unread > 0).length;

  return (
    <Stack style={isWide && styles.line}>
      <Stack grow={isWide} style={styles.line}>
        <Tile
          icon="calendar"
          tone="blue"
          label={t("dashboard.tiles.appointments")}
          count={appointmentCount}
          onPress={() => openTab("Calendar", { date: today })}
        />
        <Tile
          icon="trending-down"
          tone="accent"
          label={t("dashboard.tiles.low")}
          count={lowCount}
          onPress={() => openTab("Patients", { filter: "low" })}
        />
      </Stack>
      <Stack grow={isWide} style={styles.line}>
        <Tile
          icon="video"
          tone="purple"
          label={t("dashboard.tiles.videos")}
          count={videoCount}
          onPress={() => navigationRef.navigate("Videos")}
        />
        <Tile
          icon="message-circle"
          tone="teal"
          label={t("dashboard.tiles.chats")}
          count={chatCount}
          onPress={() => navigationRef.navigate("Chats", { filter: "unread" })}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: "row" } });
