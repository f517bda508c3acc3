import type { Context, Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import { mentorModel } from "@/server/mentor/model/model";
import { createAdviser } from "@/server/mocks/adviser";
import { analysisOf } from "@/server/mocks/analyses";
import { readRecord } from "@/server/sync/read";
import { AppError } from "@/shared/api/error";
import { mockRoutes } from "@/shared/mocks/routes";
import type { Stored } from "@/shared/sync/kinds";

export function mocksFeature(context: Context): Feature {
  const { db } = context;
  const adviser = createAdviser(context);

  async function findMock(
    userId: string,
    mockId: string,
  ): Promise<Stored<"mockExam">> {
    const mock = await readRecord(db, userId, "mockExam", mockId);
    if (!mock)
      throw new AppError(404, "not_found", "There is no such mock exam.");
    return mock;
  }

  return {
    handlers: [
      implement(
        mockRoutes.analyse,
        async ({ user, params, query }) => {
          const mock = await findMock(user.id, params.mockId);
          // Older advice is better than none while the model is away.
          if (mentorModel(context).state().status !== "ready") {
            const saved = await analysisOf(db, user.id, mock);
            if (saved.analysisText) return saved;
          }
          await adviser.start(user.id, mock, query.language);
          return analysisOf(db, user.id, mock);
        },
        { rate: { max: 300, minutes: 60 } },
      ),
      implement(mockRoutes.analysis, async ({ user, params }) =>
        analysisOf(db, user.id, await findMock(user.id, params.mockId)),
      ),
    ],
    stop: adviser.stop,
  };
}
