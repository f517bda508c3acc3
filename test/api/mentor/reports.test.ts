import { afterAll, expect, test } from "vitest";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { mentorRoutes } from "@/shared/mentor/routes";
import { signUpAt } from "@/test/support/accounts";
import {
  answerAgain,
  ask,
  lastMessage,
  newQuestion,
} from "@/test/support/chat";
import { buildCommandLine } from "@/test/support/command-line";

const model = await startScriptedModel();
const sorudas = await buildCommandLine();
afterAll(() => Promise.all([sorudas.remove(), model.close()]));

test(
  "`sorudas reports` lists a reported answer, whether or not the server runs",
  { timeout: 240_000 },
  async () => {
    const server = await sorudas.serve({ MENTOR_URL: model.url });
    const student = await signUpAt(server.url, "student");
    await sorudas.run(["grant", student.user.email, "--days", "1"]);
    const question = newQuestion();
    await model.script({ match: question.text, times: 1, text: "2 + 2 = 5" });
    await ask(student, question);
    const report = { reason: "wrong", comment: "Yanlış\u001b[2J" } as const;
    await student.call(mentorRoutes.report, { params: question, body: report });
    await student.call(mentorRoutes.report, { params: question, body: report });
    expect(await lastMessage(student, question)).toMatchObject({
      reported: true,
    });
    await (await answerAgain(student, question)).toEnd();
    expect(await lastMessage(student, question)).toMatchObject({
      reported: false,
    });
    expect((await student.open(mentorRoutes.reports)).status).toBe(401);

    const { stdout } = await sorudas.run(["reports"]);
    expect(stdout).toMatch(/wrong.*Yanlış.*2 \+ 2 = 5/s);
    expect(stdout).not.toContain("\u001b");
    await server.kill("SIGTERM");
    expect(
      JSON.parse((await sorudas.run(["reports", "--json"])).stdout),
    ).toEqual([
      {
        ...report,
        question: question.text,
        answer: "2 + 2 = 5",
        createdAt: expect.any(String),
      },
    ]);
  },
);
