import { useTranslation } from "react-i18next";

import { ExerciseBrowser } from "@/components/exercises/ExerciseBrowser";
import { Screen } from "@/components/Screen";

export default function LibraryScreen() {
  const { t } = useTranslation();
  return (
    <ExerciseBrowser
      frame={(toolbar, grid) => (
        <Screen title={t("common.nav.Library")} toolbar={toolbar} scroll={false} width="full">
          {grid}
        </Screen>
      )}
    />
  );
}
