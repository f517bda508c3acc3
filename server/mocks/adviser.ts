import { digest } from "@/server/digest";
import type { Context } from "@/server/feature";
import { mentorModel } from "@/server/mentor/model/model";
import { adviceInstructions, findingsOn } from "@/server/mocks/advice-prompt";
import {
  ANALYSIS_LIMIT_MS,
  claimAttempt,
  finishAttempt,
  type Attempt,
} from "@/server/mocks/analyses";
import { readRecord, readRecords } from "@/server/sync/read";
import { AppError } from "@/shared/api/error";
import { PROFILE_ID } from "@/shared/study/ids";
import { finishedTopicIds } from "@/shared/study/progress";
import type { Stored } from "@/shared/sync/kinds";
import type { Language } from "@/shared/text/language";

interface Adviser {
  /** Returns once the work is claimed; the advice is written apart from the request. */
  start(
    userId: string,
    mock: Stored<"mockExam">,
    language: Language,
  ): Promise<void>;
  stop(): Promise<void>;
}

export function createAdviser(context: Context): Adviser {
  const { db, log } = context;
  const running = new Map<AbortController, Promise<void>>();

  async function write(
    attempt: Attempt,
    instructions: string,
    findings: string,
    job: AbortController,
  ): Promise<void> {
    const timer = setTimeout(() => job.abort(), ANALYSIS_LIMIT_MS);
    const outcome = await mentorModel(context)
      .complete(
        attempt.userId,
        {
          messages: [
            { role: "system", content: instructions },
            { role: "user", content: findings },
          ],
          maxTokens: 700,
        },
        job.signal,
      )
      .then(
        (advice) => ({ advice }),
        (err: unknown) => {
          log.warn({ err }, "advice failed");
          return {
            failure: err instanceof AppError ? err.code : "mentor_failed",
          };
        },
      );
    clearTimeout(timer);
    await finishAttempt(db, attempt, outcome).catch((err: unknown) =>
      log.warn({ err }, "advice could not be saved"),
    );
    running.delete(job);
  }

  return {
    async start(userId, mock, language) {
      const [all, profile, progress] = await Promise.all([
        readRecords(db, userId, "mockExam"),
        readRecord(db, userId, "profile", PROFILE_ID),
        readRecords(db, userId, "topicProgress"),
      ]);
      const findings = findingsOn(
        mock,
        all,
        profile?.track ?? null,
        finishedTopicIds(progress),
      );
      const attempt = {
        userId,
        mockId: mock.id,
        mockVersion: new Date(mock.updatedAt),
        basis: digest(language + findings),
        startedAt: new Date(),
      };
      if (!(await claimAttempt(db, attempt))) return;
      const job = new AbortController();
      running.set(
        job,
        write(attempt, adviceInstructions(language), findings, job),
      );
    },
    async stop() {
      for (const job of running.keys()) job.abort();
      await Promise.all(running.values());
    },
  };
}
