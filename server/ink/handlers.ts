import type { Context, Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import { pictureOf } from "@/server/ink/picture";
import { promptFor, wordsIn } from "@/server/ink/reading";
import { MentorError } from "@/server/mentor/failure";
import { generate } from "@/server/mentor/model/generate";
import { mentorModel, type Model } from "@/server/mentor/model/model";
import { hasCode } from "@/shared/api/error";
import { plainlyStaysInk } from "@/shared/ink/plain-ink";
import { type Ink, inkRoutes } from "@/shared/ink/routes";

/** Forty words a minute is faster than anyone writes by hand. */
const limits = { rate: { max: 600, minutes: 15 }, bodyBytes: 2 * 1024 * 1024 };

async function recognize(
  model: Model,
  studentId: string,
  ink: Ink,
  signal: AbortSignal,
): Promise<string | null> {
  if (plainlyStaysInk(ink)) return null;
  try {
    return await model.inTurn(studentId, signal, async (endpoint, ended) => {
      if (endpoint.vision === false) throw new MentorError("mentor_no_vision");
      const prompt = promptFor(await pictureOf(ink), ink.length);
      return wordsIn(await generate(endpoint, prompt, ended));
    });
  } catch (error) {
    // A model that runs past the length of the ink has not read it.
    if (hasCode(error, "answer_cut")) return null;
    throw error;
  }
}

export function inkFeature(context: Context): Feature {
  const model = mentorModel(context);
  return {
    handlers: [
      implement(
        inkRoutes.recognize,
        async ({ user, body, res }) => {
          const caller = new AbortController();
          res.on("close", () => caller.abort(new MentorError("stopped")));
          return {
            text: await recognize(model, user.id, body.strokes, caller.signal),
          };
        },
        limits,
      ),
    ],
  };
}
