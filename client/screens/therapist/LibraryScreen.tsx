import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ExerciseBrowser } from "@/components/exercises/ExerciseBrowser";
import { AddToPlanSheet } from "@/components/plans/AddToPlanSheet";
import { Screen } from "@/components/Screen";

export default function LibraryScreen() {
  const { t } = useTranslation();
  const [addedId, setAddedId] = useState<string>();
  return (
    <>
      <ExerciseBrowser
        onAddToPlan={({ id }) => setAddedId(id)}
        frame={(toolbar, grid) => (
          <Screen title={t("common.nav.Library")} toolbar={toolbar} scroll={false} width="full">
            {grid}
          </Screen>
        )}
      />
      {addedId && <AddToPlanSheet exerciseId={addedId} onClose={() => setAddedId(undefined)} />}
    </>
  );
}
