import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";
import { useReducedMotion } from "@/hooks/ui/use-reduced-motion";

export interface OverlayProps {
  label: string;
  /** Called by Android's back button, the Escape key and VoiceOver's scrub. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window, system bars included. */
export function Overlay({
  label,
  onClose,
  children,
}: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? "none" : "fade"}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
