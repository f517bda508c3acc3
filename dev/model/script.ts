import { z } from "zod";

/** How the scripted model answers the requests that match. The newest matching script wins. */
export const scriptSchema = z.object({
  /** Text in the request's last message, or the name of the JSON schema that it asks for. */
  match: z.string(),
  text: z.string().default(""),
  /** How many requests it serves; all of them when absent. */
  times: z.int().positive().optional(),
  firstDelayMs: z.number().default(0),
  wordDelayMs: z.number().default(0),
  /** Pauses once this part of the text is sent, until the script is released. "" pauses at the start. */
  holdAfter: z.string().optional(),
  /** `cut` closes the connection; `error` sends llama.cpp's mid-stream error. */
  end: z.enum(["stop", "length", "cut", "error"]).default("stop"),
  /** Refuses the request with this HTTP status, and `errorType` as the error's type. */
  status: z.int().optional(),
  errorType: z.string().default("server_error"),
  /** The probability reported for each token. */
  confidence: z.number().default(0.99),
});
export type Script = z.input<typeof scriptSchema>;
export type FullScript = z.output<typeof scriptSchema>;

/** A request as tests want to read it. */
export interface ModelRequest {
  messages: { role: string; text: string; images: string[] }[];
  schemaName: string | null;
  maxTokens: number | null;
  /** Whether the caller hung up before the reply ended. */
  abandoned: boolean;
}
