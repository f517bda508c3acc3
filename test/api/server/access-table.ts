export type Audience =
  "anyone" | "signed in" | "students" | "Premium" | "parents";

/**
 * Every route: whom it lets in, and what they get when they name another student's things.
 * Written out by itself, so that a slip in a route's declaration shows up as a difference.
 */
export const accessTable: Record<string, [Audience, outcome: string]> = {
  "GET /health": ["anyone", "ok"],
  "POST /auth/signup": ["anyone", "ok"],
  "POST /auth/signin": ["anyone", "ok"],
  "POST /auth/forgot": ["anyone", "ok"],
  "POST /auth/reset": ["anyone", "reset_invalid"],
  "POST /webhooks/apple": ["anyone", "store_unavailable"],
  "POST /webhooks/membership": ["anyone", "signature_invalid"],
  "GET /operator/reports": ["anyone", "operator_only"],

  "POST /auth/signout": ["signed in", "ok"],
  "GET /me": ["signed in", "ok"],
  "PUT /me": ["signed in", "ok"],
  "DELETE /me": ["signed in", "ok"],
  "GET /entitlement": ["signed in", "ok"],
  "GET /parent-links": ["signed in", "ok"],

  "POST /purchases": ["students", "store_unavailable"],
  "GET /sync": ["students", "ok"],
  "POST /sync": ["students", "ok"],
  "GET /profile": ["students", "not_found"],
  "PUT /profile": ["students", "ok"],
  "GET /topic-progress/:id": ["students", "not_found"],
  "PUT /topic-progress/:id": ["students", "ok"],
  "GET /plans/:id": ["students", "not_found"],
  "PUT /plans/:id": ["students", "ok"],
  "GET /tasks/:id": ["students", "not_found"],
  "PUT /tasks/:id": ["students", "ok"],
  "GET /study-logs/:id": ["students", "not_found"],
  "PUT /study-logs/:id": ["students", "ok"],
  "GET /mock-exams/:id": ["students", "not_found"],
  "PUT /mock-exams/:id": ["students", "ok"],
  "GET /notebook-pages/:id": ["students", "not_found"],
  "PUT /notebook-pages/:id": ["students", "ok"],
  "GET /mistake-items/:id": ["students", "not_found"],
  "PUT /mistake-items/:id": ["students", "ok"],
  "POST /files": ["students", "ok"],
  "GET /files/:id": ["students", "not_found"],
  "POST /pages/from-pdf": ["students", "not_found"],
  "POST /pages/read": ["students", "not_found"],
  "POST /ink/recognize": ["students", "ok"],
  "POST /formulas": ["students", "ok"],
  "GET /chat/state": ["students", "ok"],
  "DELETE /chat/threads/:id": ["students", "ok"],
  "POST /chat/messages/:id/stop": ["students", "not_found"],
  "POST /chat/messages/:id/report": ["students", "not_found"],
  "GET /parent-links/:id": ["students", "not_found"],
  "PUT /parent-links/:id": ["students", "ok"],

  "GET /chat/threads": ["Premium", "ok"],
  "GET /chat/threads/:id": ["Premium", "not_found"],
  "PUT /chat/threads/:id": ["Premium", "not_found"],
  "POST /chat/messages": ["Premium", "ok"],
  "GET /chat/messages/:id/answer": ["Premium", "not_found"],
  "POST /chat/messages/:id/answer": ["Premium", "not_found"],
  "GET /analysis/:mockId": ["Premium", "not_found"],
  "POST /analysis/:mockId": ["Premium", "not_found"],

  "POST /parent-links/redeem": ["parents", "code_unknown"],
  "GET /parent-panel": ["parents", "ok"],
};
