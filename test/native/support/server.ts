export const THREAD_ID = "8f0c2f0e-5b1a-4c57-9d55-0a4c1d3e7b21";

export const entitlement = {
  userId: "student",
  premium: true,
  source: "web",
  expiresAt: "2099-01-01T00:00:00.000Z",
};

const thread = {
  id: THREAD_ID,
  title: "Denklem",
  preview: "2x = 6 ise x kaçtır?",
  about: null,
  updatedAt: "2027-01-04T09:00:00.000Z",
};
const answer = String.raw`### 1. adım: Böl
İki yanı $2$'ye böl:

$$x = \frac{6}{2}$$

| x | 2x |
| - | - |
| **3** | 6 |

Cevap: $x = 3$`;
const message = { questionId: "question", status: "done", pick: null };
const piece = { width: 300, ascent: 180, depth: 40, path: "M0 0L300-180" };

const replies = {
  "GET /sync": () => ({
    records: [],
    next: null,
    revision: 0,
    serverTime: Date.now(),
  }),
  "POST /sync": ({ records }) => ({
    outcomes: records.map(() => ({ status: "saved" })),
    missingFileIds: [],
    revisionBefore: 0,
    revision: 0,
    serverTime: Date.now(),
  }),
  "GET /entitlement": () => entitlement,
  "GET /parent-links": () => [],
  "GET /parent-panel": () => [],
  "GET /chat/state": () => ({ status: "ready" }),
  "GET /chat/threads": () => [thread],
  [`GET /chat/threads/${THREAD_ID}`]: () => ({
    ...thread,
    messages: [
      {
        ...message,
        role: "user",
        text: thread.preview,
        attachmentPath: "photo",
        attachmentType: "image",
      },
      { ...message, role: "mentor", text: answer },
    ],
  }),
  "POST /formulas": ({ formulas }) => ({
    drawings: formulas.map(() => [piece, piece]),
  }),
};

/** Stands in for `fetch`. It holds one thread, and cannot be reached on any other route. */
export async function scriptedServer(url, { method, body = "{}" }) {
  const reply = replies[`${method} ${url.split("?")[0]}`];
  if (!reply) throw new TypeError("Network request failed");
  return { ok: true, json: async () => reply(JSON.parse(body)) };
}
