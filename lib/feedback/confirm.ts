import { createStore } from "zustand/vanilla";

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** Draws the button in red. */
  destructive?: boolean;
}

export const confirmStore = createStore<{
  open?: Question & { answer: (yes: boolean) => void };
}>(() => ({}));

/** Asks in a sheet; dismissing it is a no. */
export function confirm(question: Question): Promise<boolean> {
  confirmStore.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      confirmStore.setState({ open: undefined });
      resolve(yes);
    };
    confirmStore.setState({ open: { ...question, answer } });
  });
}
