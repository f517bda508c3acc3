import { randomUUID } from "node:crypto";
import type { ApiClient } from "@/dev/api-client";
import { grantEvent } from "@/server/billing/grant";
import type { RawInput } from "@/shared/api/path";
import type { Route } from "@/shared/api/route";
import { authRoutes } from "@/shared/auth/routes";
import { billingRoutes } from "@/shared/billing/routes";
import { fileRoutes } from "@/shared/files/routes";
import { formulaRoutes } from "@/shared/formulas/routes";
import { healthRoutes } from "@/shared/health/routes";
import { inkRoutes } from "@/shared/ink/routes";
import { mentorRoutes } from "@/shared/mentor/routes";
import { mockRoutes } from "@/shared/mocks/routes";
import { pageRoutes } from "@/shared/pages/routes";
import { parentRoutes } from "@/shared/parents/routes";
import { examOf } from "@/shared/syllabus/syllabus";
import { recordRoutes } from "@/shared/sync/record-routes";
import { syncRoutes } from "@/shared/sync/routes";
import { testPassword } from "@/test/support/accounts";
import { pageFixture } from "@/test/support/files";
import { wordIcin } from "@/test/support/handwriting";
import {
  sampleMistake,
  sampleMock,
  sampleProfile,
} from "@/test/support/sample-records";

export interface Example extends RawInput {
  route: Route;
  form?: FormData;
}

/** The ids of one of each thing that a student can own, and a text to find in them. */
export function newBelongings() {
  const id = randomUUID;
  return {
    secret: `secret-${id()}`,
    photo: id(),
    pdf: id(),
    thread: id(),
    question: id(),
    link: id(),
    record: id(),
  };
}
export type Belongings = ReturnType<typeof newBelongings>;

export function nameOf({ method, path }: Route): string {
  return `${method} ${path}`;
}

export function send(
  client: ApiClient,
  { route, form, ...input }: Example,
): Promise<Response> {
  return client.open(route, input, { form });
}

export function uploadExample(id: string, fixture: string): Example {
  const form = new FormData();
  form.set("id", id);
  form.set("file", new Blob([new Uint8Array(pageFixture(fixture))]));
  return { route: fileRoutes.upload, form };
}

/** A valid call of every route, grouped in the order in which they can run. `size` scales the bodies. */
export function routeExamples(
  own: Belongings,
  size = 1,
): Record<"public" | "create" | "use" | "remove", Example[]> {
  const times = <Item>(count: number, make: (index: number) => Item) =>
    Array.from({ length: count * size }, (_, index) => make(index));
  const text = times(1, () => `Türev nedir? ${own.secret}`).join(" ");
  const strokes = times(1, (word) => wordIcin({ x: 120 * word, y: 100 }))
    .flat()
    .map((stroke) => stroke.map(({ x, y }) => [x, y]));
  const [date, topicId] = [
    "2027-01-04",
    examOf("LGS").subjects[0]!.topics[0]!.id,
  ];
  const inWeek = `${date}~${own.record}`;
  const thread = { params: { id: own.thread } };
  const question = { params: { id: own.question } };
  const link = { params: { id: own.link } };
  const mock = { params: { mockId: own.record } };
  const newcomer = {
    email: `${randomUUID()}@example.com`,
    password: testPassword,
  };
  const records: [keyof typeof recordRoutes, string, object][] = [
    ["profile", "", sampleProfile],
    ["topicProgress", topicId, { topicId, finished: true }],
    [
      "plan",
      inWeek,
      { weekStart: date, generatedAt: `${date}T00:00:00Z`, status: "active" },
    ],
    [
      "task",
      inWeek,
      { planId: inWeek, date, topicId, kind: "study", minutes: 30 },
    ],
    ["studyLog", `${inWeek}.extra`, { date, minutes: 45, questionsSolved: 20 }],
    ["mockExam", own.record, sampleMock()],
    ["notebookPage", own.record, { title: own.secret, strokes }],
    ["mistakeItem", own.record, sampleMistake(text, own.photo)],
  ];
  const batch = times(10, () => ({
    kind: "mistakeItem",
    id: randomUUID(),
    updatedAt: Date.now(),
    writeId: "example",
    fields: sampleMistake(own.secret),
  }));

  return {
    public: [
      { route: healthRoutes.health },
      { route: authRoutes.signUp, body: newcomer },
      { route: authRoutes.signIn, body: newcomer },
      { route: authRoutes.forgot, body: { email: newcomer.email } },
      {
        route: authRoutes.reset,
        body: { token: own.secret, password: testPassword },
      },
      {
        route: billingRoutes.appleNotification,
        body: { signedPayload: own.secret },
      },
      {
        route: billingRoutes.webMembership,
        body: grantEvent(newcomer.email, 30, new Date()),
      },
      { route: mentorRoutes.reports },
    ],
    create: [
      uploadExample(own.photo, "two-columns.jpg"),
      { route: syncRoutes.push, body: { records: batch } },
      ...records.map(([kind, id, body]) => ({
        route: recordRoutes[kind].put,
        params: { id },
        body,
      })),
      {
        route: mentorRoutes.ask,
        body: { id: own.question, threadId: own.thread, text },
      },
      { route: mentorRoutes.report, ...question, body: { comment: text } },
      { route: mockRoutes.analyse, ...mock },
      { route: parentRoutes.putLink, ...link, body: { status: "pending" } },
    ],
    use: [
      { route: authRoutes.me },
      { route: billingRoutes.entitlement },
      {
        route: billingRoutes.claimPurchase,
        body: { store: "apple", proof: own.secret },
      },
      { route: syncRoutes.pull, query: { after: 0 } },
      ...records.map(([kind, id]) => ({
        route: recordRoutes[kind].get,
        params: { id },
      })),
      { route: fileRoutes.download, params: { id: own.photo } },
      { route: pageRoutes.fromPdf, body: { fileId: own.pdf, page: 1 } },
      { route: pageRoutes.read, body: { fileId: own.photo } },
      { route: inkRoutes.recognize, body: { strokes } },
      {
        route: formulaRoutes.typeset,
        body: {
          formulas: times(2, (power) => ({
            tex: `\\frac{x^{${power}}}{${own.record.slice(0, 4)}}`,
            display: false,
          })),
        },
      },
      { route: mentorRoutes.state },
      { route: mentorRoutes.threads },
      { route: mentorRoutes.thread, ...thread },
      { route: mentorRoutes.renameThread, ...thread, body: { title: "Türev" } },
      { route: mentorRoutes.resume, ...question },
      { route: mentorRoutes.answerAgain, ...question },
      { route: mentorRoutes.stop, ...question },
      { route: mockRoutes.analysis, ...mock },
      { route: parentRoutes.links },
      { route: parentRoutes.link, ...link },
      { route: parentRoutes.redeem, body: { code: "ABC234" } },
      { route: parentRoutes.panel },
    ],
    remove: [
      { route: mentorRoutes.deleteThread, ...thread },
      { route: authRoutes.chooseRole, body: { role: "student" } },
      { route: authRoutes.signOut },
      { route: authRoutes.deleteAccount },
    ],
  };
}
