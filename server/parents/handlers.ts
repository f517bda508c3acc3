import type { Context, Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import { networkOf } from "@/server/limits/network";
import {
  dropExpiredCodes,
  findLink,
  invite,
  liveLinks,
  revokeLink,
} from "@/server/parents/links";
import { followedStudents } from "@/server/parents/panel";
import { redeemCode } from "@/server/parents/redeem";
import { parentRoutes } from "@/shared/parents/routes";

export function parentsFeature({ db }: Context): Feature {
  return {
    handlers: [
      implement(parentRoutes.links, ({ user }) =>
        liveLinks(db, user.id, new Date()),
      ),
      implement(parentRoutes.link, ({ user, params }) =>
        findLink(db, user.id, params.id),
      ),
      implement(parentRoutes.putLink, async ({ user, params, body }) => {
        if (body.status === "pending")
          await invite(db, user.id, params.id, new Date());
        else await revokeLink(db, user.id, params.id);
        return findLink(db, user.id, params.id);
      }),
      implement(parentRoutes.redeem, ({ user, body, req }) =>
        redeemCode(
          db,
          { parentId: user.id, code: body.code, network: networkOf(req) },
          new Date(),
        ),
      ),
      implement(
        parentRoutes.panel,
        ({ user }) => followedStudents(db, user.id, new Date()),
        { rate: { max: 120, minutes: 5 } },
      ),
    ],
    sweep: (now) => dropExpiredCodes(db, now),
  };
}
