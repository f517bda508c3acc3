import { eq } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { analyses } from "@/drizzle/schema/mocks";
import { ANALYSIS_LIMIT_MS, analysisOf } from "@/server/mocks/analyses";
import { mockRoutes } from "@/shared/mocks/routes";
import { httpTransport, memoryAccount } from "@/test/support/device";
import { startTestServer } from "@/test/support/server";

const model = await startScriptedModel({});
const server = await startTestServer({ MENTOR_URL: model.url });
afterAll(async () => {
  await server.stop();
  await model.close();
});

const input = { params: { mockId: "mock" }, query: {} };

async function studentWithMock(examType, section) {
  const student = await server.premiumStudent();
  const device = memoryAccount({ transport: httpTransport(student) });
  async function save(correct) {
    const paper = section.slice(0, section.lastIndexOf("."));
    await device.store.put("mockExam", "mock", {
      examType,
      paper,
      date: "2027-01-02",
      sections: [{ section, correct, wrong: 0, blank: 0 }],
    });
    await device.sync.run();
  }
  await save(4);
  const eventually = () =>
    expect.poll(() => student.call(mockRoutes.analysis, input), {
      timeout: 20_000,
    });
  return { student, device, save, eventually };
}

test("advice is written once from findings without figures, and an edit withdraws it", async () => {
  const { student, save, eventually } = await studentWithMock(
    "LGS",
    "lgs.sinav.fen",
  );
  await model.script({ match: "Exam: LGS", text: "Fen'e ağırlık ver." });
  await Promise.all([
    student.call(mockRoutes.analyse, input),
    student.call(mockRoutes.analyse, input),
  ]);
  await eventually().toMatchObject({
    analysisStatus: "done",
    analysisText: "Fen'e ağırlık ver.",
  });

  const requests = await model.requests("Exam: LGS");
  expect(requests).toHaveLength(1);
  expect(requests[0].messages.at(-1).text).toContain("Fen Bilimleri: weak");
  expect(requests[0].messages.at(-1).text).not.toMatch(/\d/);

  await save(19);
  expect(await student.call(mockRoutes.analysis, input)).toMatchObject({
    analysisStatus: "none",
    analysisText: null,
  });
});

test("advice that is cut short fails, and a retry finishes it", async () => {
  const { student, eventually } = await studentWithMock(
    "DGS",
    "dgs.sinav.sozel",
  );
  await model.script({
    match: "Exam: DGS",
    text: "Önce paragraf",
    end: "length",
    times: 1,
  });
  await student.call(mockRoutes.analyse, input);
  await eventually().toMatchObject({
    analysisStatus: "failed",
    analysisText: null,
  });
  expect(server.logs.join()).toMatch(/answer_cut.*advice failed/);
  await student.call(mockRoutes.analyse, input);
  await eventually().toMatchObject({ analysisStatus: "done" });
});

test("advice that nobody finishes does not stay pending", async () => {
  const { student, device } = await studentWithMock("ALES", "ales.sinav.sozel");
  await model.script({
    match: "Exam: ALES",
    text: "Bir dakika bekle",
    holdAfter: "Bir",
  });
  expect(await student.call(mockRoutes.analyse, input)).toMatchObject({
    analysisStatus: "pending",
  });
  const later = Date.now() + ANALYSIS_LIMIT_MS + 1;
  expect(
    await analysisOf(
      server.db,
      student.user.id,
      await device.store.get("mockExam", "mock"),
      later,
    ),
  ).toMatchObject({ analysisStatus: "failed" });
});

test("deleting a mock deletes its advice, and nobody else's", async () => {
  await model.script({ match: "Exam: LGS", text: "Fen'e ağırlık ver." });
  const owner = await studentWithMock("LGS", "lgs.sinav.fen");
  const classmate = await studentWithMock("LGS", "lgs.sinav.fen");
  for (const { student, eventually } of [owner, classmate]) {
    await student.call(mockRoutes.analyse, input);
    await eventually().toMatchObject({ analysisStatus: "done" });
  }

  await owner.device.store.remove("mockExam", "mock");
  await owner.device.sync.run();
  const stored = ({ student }: typeof owner) =>
    server.db.$count(analyses, eq(analyses.userId, student.user.id));
  expect(await stored(owner)).toBe(0);
  expect(await stored(classmate)).toBe(1);
});
