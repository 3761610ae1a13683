import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

import type { IconName } from "@/components/Icon";

import { haptics } from "./haptics";
import { i18n } from "./i18n";

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  hint?: string;
  /** Red. Such an item goes last. */
  danger?: boolean;
}

export type MenuItems = readonly (MenuItem | false | null | undefined)[];

export interface Menu {
  title: string;
  items: MenuItems;
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface Toast {
  message: string;
  tone: "success" | "error" | "neutral";
  action?: { label: string; onPress: () => void };
}

interface Overlays {
  menu: Menu | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  toast: Toast | null;
}

export const useOverlays = create<Overlays>(() => ({ menu: null, question: null, toast: null }));

export function showMenu(menu: Menu) {
  useOverlays.setState({ menu });
}

export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

export function confirmDiscard() {
  return confirm({
    title: i18n.t("common.unsaved.title"),
    message: i18n.t("common.unsaved.message"),
    confirmLabel: i18n.t("common.discard"),
    cancelLabel: i18n.t("common.unsaved.keep"),
    danger: true,
  });
}

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function hideToast() {
  clearTimeout(toastTimer);
  useOverlays.setState({ toast: null });
}

function showToast(shown: Toast) {
  clearTimeout(toastTimer);
  toastTimer = setTimeout(hideToast, shown.action || shown.tone === "error" ? 8000 : 3000);
  useOverlays.setState({ toast: shown });
  AccessibilityInfo.announceForAccessibility(shown.message);
}

export const toast = {
  info: (message: string, action?: Toast["action"]) => showToast({ message, tone: "neutral", action }),
  error: (message: string, action?: Toast["action"]) => showToast({ message, tone: "error", action }),
  success(message: string, action?: Toast["action"]) {
    haptics.success();
    showToast({ message, tone: "success", action });
  },
  undo: (message: string, onUndo: () => void) =>
    showToast({ message, tone: "neutral", action: { label: i18n.t("common.undo"), onPress: onUndo } }),
};
