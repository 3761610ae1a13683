import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { radius, size, space, typography } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";

import { Text } from "./Text";

export interface FieldProps {
  label: string;
  /** A sentence, or a message key of the contract such as "required". */
  error?: string;
  hint?: string;
  optional?: boolean;
  /** Screen readers still get the label. */
  hideLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

const fieldMessage = (error: string) =>
  /^\w+$/.test(error)
    ? i18n.t(`errors.field.${error}` as "errors.field.invalid", { defaultValue: error })
    : error;

/** A label above any control, and its error or hint below. */
export function Field(props: FieldProps & { children: ReactNode; noteId?: string }) {
  const { label, error, hint, optional, hideLabel, style, children, noteId } = props;
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label">
          {label}
          {optional && (
            <Text
              variant="detail"
              color="secondary"
              style={styles.optional}
            >{` (${i18n.t("common.optional")})`}</Text>
          )}
        </Text>
      )}
      {children}
      {error ? (
        <Text id={noteId} role="alert" variant="detail" color="error">
          {fieldMessage(error)}
        </Text>
      ) : hint ? (
        <Text id={noteId} variant="detail" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  optional: { fontWeight: "400" },
  box: {
    minHeight: size.field,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: "top" },
  suffix: { paddingRight: space.md },
}));
