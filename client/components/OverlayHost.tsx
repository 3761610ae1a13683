import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { radius, size, space } from "@/constants/theme";
import { makeUseIsNewest } from "@/hooks/useIsNewest";
import { useOverlays, type Menu, type MenuItem } from "@/lib/overlays";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { SheetFrame } from "./SheetFrame";
import { Text } from "./Text";
import { ToastView } from "./ToastView";
import { Touchable } from "./Touchable";

const useIsNewestHost = makeUseIsNewest();

/**
 * Draws the open menu, question and toast. The app has one and so has each sheet; only the newest
 * draws, because a phone shows nothing above a modal unless it comes from within it.
 */
export function OverlayHost() {
  const { t } = useTranslation();
  const isNewest = useIsNewestHost();
  const { menu, question, toast } = useOverlays();

  if (!isNewest) return null;
  return (
    <>
      {menu && <MenuSheet menu={menu} />}
      {question && (
        <SheetFrame title={question.title} onClose={() => question.answer(false)}>
          {question.message ? <Text color="secondary">{question.message}</Text> : null}
          <View style={styles.answers}>
            <Button
              label={question.cancelLabel ?? t("common.cancel")}
              variant="secondary"
              onPress={() => question.answer(false)}
              style={styles.answer}
            />
            <Button
              label={question.confirmLabel}
              variant={question.danger ? "danger" : "primary"}
              onPress={() => question.answer(true)}
              style={styles.answer}
            />
          </View>
        </SheetFrame>
      )}
      {toast && <ToastView toast={toast} />}
    </>
  );
}

// iOS refuses to present a picker or another modal while this one is still leaving.
const leavingMs = Platform.select({ ios: 300, default: 0 });

function MenuSheet({ menu }: { menu: Menu }) {
  const close = () => useOverlays.setState({ menu: null });
  const items = menu.items.filter((item): item is MenuItem => Boolean(item));
  return (
    <SheetFrame title={menu.title} onClose={close}>
      <View>
        {items.map(({ label, icon, hint, danger, onPress }) => (
          <Touchable
            key={label}
            style={styles.item}
            onPress={() => {
              close();
              setTimeout(onPress, leavingMs);
            }}
          >
            <Icon name={icon} color={danger ? "error" : "text"} />
            <View style={styles.words}>
              <Text color={danger ? "error" : "text"}>{label}</Text>
              {hint ? (
                <Text variant="detail" color="secondary">
                  {hint}
                </Text>
              ) : null}
            </View>
          </Touchable>
        ))}
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  answer: { flexGrow: 1, maxWidth: "100%" },
  item: {
    minHeight: size.field,
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
});
