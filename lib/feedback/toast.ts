import { createStore } from "zustand/vanilla";
import { haptic } from "@/lib/feedback/haptics";
import { errorText } from "@/lib/i18n/error-text";

export interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const toastStore = createStore<{ toast?: Toast }>(() => ({}));

export function showToast(toast: Toast): void {
  toastStore.setState({ toast });
  setTimeout(() => hideToast(toast), toast.action ? 6000 : 4000);
}

export function hideToast(toast: Toast): void {
  if (toastStore.getState().toast === toast)
    toastStore.setState({ toast: undefined });
}

export function showError(error: unknown): void {
  haptic("error");
  showToast({ text: errorText(error) });
}
