import { api } from "@/lib/api/client";
import { AppError } from "@/shared/api/error";
import { type Ink, inkRoutes, inkSchema } from "@/shared/ink/routes";
import type { Stroke } from "@/shared/notebook/stroke";

/** The model may be answering other students first. */
const MODEL_QUEUE_MS = 60_000;

export async function recognize(
  strokes: readonly Stroke[],
  signal: AbortSignal,
): Promise<string | null> {
  const ink: Ink = strokes.map(({ points }) =>
    points.map(({ x, y }) => [x, y]),
  );
  if (!inkSchema.safeParse(ink).success) {
    throw new AppError(0, "too_much_ink", "The selection is too large to read");
  }
  try {
    const { text } = await api.call(
      inkRoutes.recognize,
      { body: { strokes: ink } },
      { signal, timeoutMs: MODEL_QUEUE_MS },
    );
    return text;
  } catch (cause) {
    // The model's own failures are worded for the chat.
    if (cause instanceof AppError && cause.status === 503)
      throw new AppError(503, "ink_unavailable", cause.message, { cause });
    throw cause;
  }
}
