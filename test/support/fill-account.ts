import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type { Account } from "@/dev/api-client";
import { mockRoutes } from "@/shared/mocks/routes";
import { parentRoutes } from "@/shared/parents/routes";
import {
  nameOf,
  newBelongings,
  routeExamples,
  send,
  uploadExample,
  type Belongings,
} from "@/test/support/route-examples";

/** Gives a Premium student one of everything. The server needs a model. */
export async function fillAccount(
  student: Account,
  parent: Account,
): Promise<Belongings> {
  const own = newBelongings();
  for (const example of [
    uploadExample(own.pdf, "two-columns.pdf"),
    ...routeExamples(own).create,
  ]) {
    const response = await send(student, example);
    const reply = await response.text();
    if (!response.ok) throw new Error(`${nameOf(example.route)}: ${reply}`);
  }
  const analysis = () =>
    student.call(mockRoutes.analysis, { params: { mockId: own.record } });
  while ((await analysis()).analysisStatus === "pending") await sleep(20);
  await linkParent(student, parent, own.link);
  return own;
}

/** Gives the link's id. */
export async function linkParent(
  student: Account,
  parent: Account,
  id = randomUUID(),
): Promise<string> {
  const { code } = await student.call(parentRoutes.putLink, {
    params: { id },
    body: { status: "pending" },
  });
  await parent.call(parentRoutes.redeem, { body: { code } });
  return id;
}
