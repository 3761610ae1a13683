import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";

const topics = ["who", "what", "access", "duration", "rights"] as const;

export function PrivacyNotice({ visible, onClose }: { visible?: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t("auth.privacy.title")} onClose={onClose}>
      {topics.map((topic) => (
        <Stack key={topic} gap="xs">
          <Text variant="cardTitle" heading={3}>
            {t(`auth.privacy.${topic}.title`)}
          </Text>
          <Text>{t(`auth.privacy.${topic}.text`)}</Text>
        </Stack>
      ))}
    </Sheet>
  );
}
