import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { AboveKeyboard } from "@/components/Keyboard";
import { Logo } from "@/components/Logo";
import { Text } from "@/components/Text";
import { radius, shadow, size, space } from "@/constants/theme";
import { useIsWide } from "@/hooks/useIsWide";
import { useLanguage } from "@/hooks/useLanguage";
import { makeStyles } from "@/hooks/useTheme";
import { setPreferences } from "@/lib/preferences";

interface AccountPageProps {
  title: string;
  intro?: string;
  onBack?: () => void;
  children: ReactNode;
}

const otherLanguage = {
  en: { language: "de", name: "Deutsch" },
  de: { language: "en", name: "English" },
} as const;

/** The frame of the screens before the tabs: a white page on a phone, a centred card when wide. */
export function AccountPage({ title, intro, onBack, children }: AccountPageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const { language, name } = otherLanguage[useLanguage()];

  return (
    <View style={[styles.page, isWide && styles.widePage, { paddingTop: top }]}>
      <AboveKeyboard>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[isWide && styles.centred, { paddingBottom: bottom + space.xl }]}
        >
          <View style={[styles.column, isWide && styles.card]}>
            <View style={styles.bar}>
              {onBack ? (
                <IconButton
                  icon="arrow-left"
                  label={t("common.back")}
                  large
                  onPress={onBack}
                  style={styles.back}
                />
              ) : (
                <Logo size={size.field} />
              )}
              <Button
                compact
                variant="plain"
                icon="globe"
                label={name}
                onPress={() => setPreferences({ language })}
                style={styles.language}
              />
            </View>
            <View style={styles.words}>
              <Text variant="title" heading={1}>
                {title}
              </Text>
              {intro ? <Text color="secondary">{intro}</Text> : null}
            </View>
            {children}
          </View>
        </ScrollView>
      </AboveKeyboard>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.card },
  widePage: { backgroundColor: colors.page },
  centred: { flexGrow: 1, justifyContent: "center", paddingTop: space.xl },
  column: {
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    padding: space.xl,
    paddingBottom: 0,
    gap: space.lg,
  },
  card: {
    padding: space.xxl,
    paddingBottom: space.xxl,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  bar: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  back: { marginLeft: -space.md },
  language: { marginRight: -space.md },
  words: { gap: space.sm, marginVertical: space.sm },
}));
