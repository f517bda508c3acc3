import type { TextInputKeyPressEvent } from "react-native";

/** On a phone, Enter starts a new line and the button sends. */
export function isSendKey(_event: TextInputKeyPressEvent): boolean {
  return false;
}
