import type { Route } from "@/shared/api/route";
import { inviteCodeSchema } from "@/shared/parents/invite-code";
import { reportSchema } from "@/shared/parents/report";
import { recordIdSchema } from "@/shared/sync/envelope";
import { z } from "@/shared/zod";

const parentLinkSchema = z.object({
  id: recordIdSchema,
  studentId: z.uuid(),
  parentId: z.uuid().nullable(),
  parentEmail: z.string().nullable(),
  code: z.string(),
  expiresAt: z.iso.datetime(),
  status: z.enum(["pending", "active", "revoked"]),
});
export type ParentLink = z.infer<typeof parentLinkSchema>;

const followedStudentSchema = reportSchema.extend({
  linkId: recordIdSchema,
  email: z.string(),
  syncedAt: z.iso.datetime().nullable(),
});
export type FollowedStudent = z.infer<typeof followedStudentSchema>;

const params = z.object({ id: recordIdSchema });

export const parentRoutes = {
  links: {
    method: "GET",
    path: "/parent-links",
    summary:
      "A student's open code and linked parents, or a parent's active links",
    access: "user",
    reply: z.array(parentLinkSchema),
  },
  link: {
    method: "GET",
    path: "/parent-links/:id",
    summary: "One of the student's links",
    access: "student",
    params,
    reply: parentLinkSchema,
  },
  putLink: {
    method: "PUT",
    path: "/parent-links/:id",
    summary:
      "`pending` under a new id makes a code, which replaces an unused one; `revoked` ends a link",
    access: "student",
    params,
    body: z.object({ status: z.enum(["pending", "revoked"]) }),
    reply: parentLinkSchema,
  },
  redeem: {
    method: "POST",
    path: "/parent-links/redeem",
    summary: "Link to a student by an invite code",
    access: "parent",
    body: z.object({ code: inviteCodeSchema }),
  },
  panel: {
    method: "GET",
    path: "/parent-panel",
    summary: "The figures of each linked student",
    access: "parent",
    reply: z.array(followedStudentSchema),
  },
} satisfies Record<string, Route>;
