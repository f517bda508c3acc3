import type { Response } from "express";
import type { Context, Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import { Answers } from "@/server/mentor/chat/answers";
import { EventStreams } from "@/server/mentor/chat/event-stream";
import { Mentor } from "@/server/mentor/chat/mentor";
import {
  addQuestion,
  type Claim,
  reopenQuestion,
} from "@/server/mentor/chat/questions";
import { fileReport, reportedRuns } from "@/server/mentor/chat/reports";
import {
  deleteThread,
  listThreads,
  readThread,
  renameThread,
} from "@/server/mentor/chat/threads";
import { messagesOf, readTurn, readTurns } from "@/server/mentor/chat/turns";
import { mentorModel } from "@/server/mentor/model/model";
import { operatorAccess } from "@/server/mentor/operator";
import { mentorRoutes as routes } from "@/shared/mentor/routes";

const streamLimits = { rate: { max: 600, minutes: 10 } };
const reportLimits = { rate: { max: 30, minutes: 60 } };

export function mentorFeature(context: Context): Feature {
  const { db, log } = context;
  const model = mentorModel(context);
  const mentor = new Mentor(context);
  const answers = new Answers(db, log, (run) => mentor.answer(run));
  const streams = new EventStreams(answers);
  const operator = operatorAccess(context);

  function answer({ turn, isOurs }: Claim, res: Response): Promise<void> {
    if (isOurs) answers.begin(turn);
    return streams.send(turn, res);
  }

  return {
    handlers: [
      implement(routes.state, async ({ user }) => {
        // The app asks as a chat opens, so the thread and this slow count are ready before the first question.
        mentor.replies.start();
        await mentor.students.openMistakes(user.id);
        return model.state();
      }),
      implement(routes.threads, ({ user }) => listThreads(db, user.id)),
      implement(routes.thread, async ({ user, params }) => {
        const thread = await readThread(db, user.id, params.id);
        const turns = await readTurns(db, user.id, params.id);
        const reported = await reportedRuns(db, user.id);
        const messages = turns.flatMap((turn) =>
          messagesOf(turn, reported.has(turn.runId)),
        );
        return { ...thread, messages };
      }),
      implement(routes.renameThread, ({ user, params, body }) =>
        renameThread(db, user.id, params.id, body.title),
      ),
      implement(routes.deleteThread, ({ user, params }) =>
        deleteThread(db, user.id, params.id),
      ),
      implement(
        routes.ask,
        async ({ user, body, res }) =>
          answer(await addQuestion(db, user.id, body), res),
        streamLimits,
      ),
      implement(
        routes.resume,
        async ({ user, params, res }) =>
          streams.send(await readTurn(db, user.id, params.id), res),
        streamLimits,
      ),
      implement(
        routes.answerAgain,
        async ({ user, params, res }) => {
          await mentor.requireReplaceable(
            await readTurn(db, user.id, params.id),
          );
          await answer(await reopenQuestion(db, user.id, params.id), res);
        },
        streamLimits,
      ),
      implement(routes.stop, async ({ user, params }) =>
        answers.stop(await readTurn(db, user.id, params.id)),
      ),
      implement(
        routes.report,
        async ({ user, params, body }) =>
          fileReport(db, await readTurn(db, user.id, params.id), body),
        reportLimits,
      ),
      operator.handler,
    ],
    async start() {
      model.start();
      await operator.publishKey();
    },
    async stop() {
      await Promise.all([answers.close(), model.stop()]);
      streams.close();
    },
    close: () => mentor.replies.stop(),
    health: () => ({ mentor: model.state() }),
  };
}
