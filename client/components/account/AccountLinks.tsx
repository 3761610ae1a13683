import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { space } from "@/constants/theme";
import { useMe } from "@/hooks/useAccount";

import { SignOutButton } from "./SignOutButton";

/** The ways out for an account that has no tabs yet, or none any more. */
export function AccountLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useMe()?.email;
  return (
    <Stack gap="xs" style={styles.links}>
      <Text variant="detail" color="secondary" center>
        {t("auth.signedInAs", { email })}
      </Text>
      <Stack row wrap gap="sm" style={styles.buttons}>
        <Button
          compact
          variant="plain"
          icon="settings"
          label={t("common.nav.Settings")}
          onPress={() => navigation.navigate("Settings")}
        />
        <SignOutButton compact variant="plain" />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ links: { marginTop: space.lg }, buttons: { justifyContent: "center" } });
