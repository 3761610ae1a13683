import { i18n } from "@/lib/i18n";
import { hideToast, showMenu } from "@/lib/overlays";
import { navigationRef, openTab } from "@/navigation/navigationRef";
import { dayOf, type DayEntry } from "@shared/adherence/due";
import { addDays, type CalendarDate } from "@shared/dates";

import { askWhySkipped, logWithUndo, skipOf, unskip, untick } from "./logging";

export function openPlayer(planItemId?: string) {
  hideToast();
  navigationRef.navigate("Player", planItemId ? { planItemId } : undefined);
}

export function showEntryMenu(
  entry: DayEntry,
  title: string,
  history: Parameters<typeof dayOf>[0],
  today: CalendarDate,
) {
  const { t } = i18n;
  const planItemId = entry.item.itemId;
  const localDate = addDays(today, -1);
  const yesterday = dayOf(history, localDate).entries.find(({ item }) => item.itemId === planItemId);
  showMenu({
    title,
    items: [
      { label: t("today.menu.open"), icon: "play", onPress: () => openPlayer(planItemId) },
      entry.state === "due" && {
        label: t("today.menu.skip"),
        icon: "skip-forward",
        onPress: () => askWhySkipped(planItemId, title),
      },
      skipOf(entry) && {
        label: t("today.menu.unskip"),
        icon: "rotate-ccw",
        onPress: () => unskip(entry, title),
      },
      entry.timesDone > 0 && {
        label: t("today.menu.untick"),
        icon: "rotate-ccw",
        onPress: () => void untick(entry, title),
      },
      yesterday?.timesDone === 0 && {
        label: t("today.menu.yesterday"),
        icon: "calendar",
        onPress: () => void logWithUndo({ planItemId, localDate }, title, t("today.yesterday.saved")),
      },
      {
        label: t("today.menu.record"),
        icon: "video",
        onPress: () => navigationRef.navigate("VideoUpload", { planItemId }),
      },
      { label: t("today.menu.ask"), icon: "message-circle", onPress: () => openTab("MyChat") },
    ],
  });
}
