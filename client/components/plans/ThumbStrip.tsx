import { ExerciseThumb } from "@/components/exercises/ExerciseThumb";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { size } from "@/constants/theme";
import { useExercises } from "@/hooks/useExercises";
import type { PlanRow } from "@shared/plans/content";

const MOST = 5;

export function ThumbStrip({ items }: { items: readonly Pick<PlanRow, "id" | "exerciseId" | "side">[] }) {
  const { byId } = useExercises();
  const shown = items.length > MOST ? items.slice(0, MOST - 1) : items;
  return (
    <Stack aria-hidden row wrap gap="xs">
      {shown.map(({ id, exerciseId, side }) => (
        <ExerciseThumb key={id} exercise={byId.get(exerciseId)} side={side} size={size.field} />
      ))}
      {shown !== items && <Text variant="label" color="secondary">{` +${items.length - shown.length}`}</Text>}
    </Stack>
  );
}
