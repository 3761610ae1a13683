import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, TextInput, View, type TextInputKeyPressEvent } from "react-native";

import { IconButton } from "@/components/IconButton";
import { radius, size, space, typography } from "@/constants/theme";
import { sendMessage } from "@/hooks/useChat";
import { useIsWide } from "@/hooks/useIsWide";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { errorText } from "@/lib/errorText";
import { toast } from "@/lib/overlays";
import { createUserStore } from "@/lib/userStore";
import { limits } from "@shared/limits";

import { Attach } from "./Attach";

const useDrafts = createUserStore<Record<string, string | undefined>>("chatDrafts", {});

const tallest = 6 * typography.body.lineHeight;

export function Composer({ patientId, onSend }: { patientId: string; onSend: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const hasKeys = useIsWide() && Platform.OS === "web";
  const draft = useDrafts((drafts) => drafts[patientId] ?? "");
  const setDraft = (text: string) => useDrafts.setState({ [patientId]: text || undefined });
  const [textHeight, setTextHeight] = useState(0);

  function send() {
    const text = draft.trim();
    if (!text) return;
    setDraft("");
    sendMessage(patientId, { text }).catch((error: unknown) => {
      setDraft(text);
      toast.error(errorText(error));
    });
    onSend();
  }

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <View style={styles.composer}>
      <Attach patientId={patientId} onSend={onSend} />
      <TextInput
        multiline
        aria-label={t("chat.message")}
        placeholder={t("chat.message")}
        placeholderTextColor={colors.secondary}
        maxLength={limits.messageLength}
        value={draft}
        onChangeText={setDraft}
        onKeyPress={hasKeys ? sendOnEnter : undefined}
        // A phone's field grows by itself; a browser's has to be told.
        {...(Platform.OS === "web" && { rows: 1 })}
        onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
        style={[styles.input, Platform.OS === "web" && draft !== "" && { height: textHeight }]}
      />
      <IconButton
        large
        variant="accent"
        icon="send"
        label={t("chat.send")}
        disabled={!draft.trim()}
        onPress={send}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  composer: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.field,
    maxHeight: tallest,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
    color: colors.text,
  },
}));
