import { useContext, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { space } from "@/constants/theme";
import { useFailedWrites, useUnreadableCount, useUnsentCount } from "@/hooks/useSync";
import { useTheme } from "@/hooks/useTheme";
import { useIsOnline } from "@/lib/connectivity";

import { FailedWritesSheet } from "./FailedWritesSheet";

function WaitingCount({ failed }: { failed: number }) {
  const { t } = useTranslation();
  const count = useUnsentCount() - failed;
  return count > 0 && <Text variant="detail">{t("sync.waitingCount", { count })}</Text>;
}

/** Stands above its children, covering nothing, while the app is offline or a change was refused. */
export function SyncBanner({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const online = useIsOnline();
  const failed = useFailedWrites().length;
  const problems = failed + useUnreadableCount();
  const [isListOpen, setListOpen] = useState(false);
  const isShown = !online || problems > 0;
  const insets = useContext(SafeAreaInsetsContext);
  // The banner keeps clear of the status bar, so the screens below it need not.
  const insetsBelow = useMemo(() => (insets && isShown ? { ...insets, top: 0 } : insets), [insets, isShown]);
  const backgroundColor = tones[problems > 0 ? "error" : "accent"].wash;

  return (
    <>
      <View role="status" aria-live="polite" style={isShown && { backgroundColor, paddingTop: insets?.top }}>
        {isShown && (
          <View style={styles.banner}>
            <Icon name={online ? "alert-circle" : "wifi-off"} size={16} />
            {!online && <Text variant="label">{t("sync.offline")}</Text>}
            {!online && <WaitingCount failed={failed} />}
            {problems > 0 && (
              <>
                <Text variant="label">{t("sync.failedCount", { count: problems })}</Text>
                <Button
                  compact
                  variant="secondary"
                  label={t("sync.show")}
                  onPress={() => setListOpen(true)}
                />
              </>
            )}
          </View>
        )}
      </View>
      <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
      {isListOpen && <FailedWritesSheet onClose={() => setListOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
