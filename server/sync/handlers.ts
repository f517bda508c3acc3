import type { Context, Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import { mockExamHandlers } from "@/server/sync/documents/mock-exam";
import {
  mistakeItemHandlers,
  notebookPageHandlers,
} from "@/server/sync/documents/notebooks";
import { studyHandlers } from "@/server/sync/documents/study";
import { pullRecords } from "@/server/sync/pull";
import { pushRecords } from "@/server/sync/push";
import { syncRate } from "@/server/sync/rate";
import { syncLimits } from "@/shared/sync/envelope";
import { syncRoutes } from "@/shared/sync/routes";

export function syncFeature({ db }: Context): Feature {
  return {
    handlers: [
      implement(
        syncRoutes.push,
        ({ user, body }) =>
          pushRecords(db, user.id, Date.now(), () => body.records),
        { bodyBytes: syncLimits.pushBytes, localRate: syncRate },
      ),
      implement(
        syncRoutes.pull,
        ({ user, query }) => pullRecords(db, user.id, query, Date.now()),
        { localRate: syncRate },
      ),
      ...studyHandlers(db),
      ...mockExamHandlers(db),
      ...notebookPageHandlers(db),
      ...mistakeItemHandlers(db),
    ],
  };
}
