import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, type ButtonProps } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Stack } from "@/components/Stack";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { deleteExercise, setFavourite, useFavouriteIds } from "@/hooks/useLibrary";
import { errorText } from "@/lib/errorText";
import { confirm, showMenu, toast } from "@/lib/overlays";
import type { Exercise } from "@shared/api/exercises";

import type { FormStart } from "./ExerciseFormSheet";

interface ExerciseActionsProps {
  exercise: Exercise;
  main: ButtonProps;
  onOpenForm: (start: FormStart) => void;
  onDeleted: () => void;
}

const showFailure = (error: unknown) => toast.error(errorText(error));

/** The foot of the detail sheet in the library. */
export function ExerciseActions({ exercise, main, onOpenForm, onDeleted }: ExerciseActionsProps) {
  const { t } = useTranslation();
  const isFavourite = useFavouriteIds().includes(exercise.id);
  const { title } = exercise;
  const isOwn = exercise.practiceId !== null;
  const copy = {
    icon: "copy" as const,
    label: t("exercises.copy"),
    onPress: () => onOpenForm({ copyOf: exercise }),
  };

  async function remove() {
    const question = { title: t("exercises.deleteTitle", { title }), message: t("exercises.deleteMessage") };
    if (!(await confirm({ ...question, confirmLabel: t("common.delete"), danger: true }))) return;
    await deleteExercise(exercise);
    toast.success(t("exercises.deleted"));
    onDeleted();
  }

  const openMenu = () =>
    showMenu({
      title,
      items: [
        { icon: "edit-2", label: t("common.edit"), onPress: () => onOpenForm({ edited: exercise }) },
        copy,
        {
          icon: "trash-2",
          label: t("common.delete"),
          danger: true,
          onPress: () => void remove().catch(showFailure),
        },
      ],
    });

  return (
    <SyncStatus recordId={exercise.id}>
      <Stack row gap="sm">
        <IconButton
          large
          icon="star"
          variant={isFavourite ? "accent" : "filled"}
          label={t(isFavourite ? "exercises.unfavour" : "exercises.favour")}
          onPress={() => void setFavourite(exercise, !isFavourite).catch(showFailure)}
        />
        <IconButton
          large
          variant="filled"
          {...(isOwn
            ? { icon: "more-horizontal", label: t("common.actionsFor", { name: title }), onPress: openMenu }
            : copy)}
        />
        <Button {...main} style={styles.main} />
      </Stack>
    </SyncStatus>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
