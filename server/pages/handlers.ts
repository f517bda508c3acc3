import type { Context, Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import { pageFromPdf } from "@/server/pages/from-pdf";
import { pageWorkers, readPage } from "@/server/pages/read";
import { pageRoutes } from "@/shared/pages/routes";

/** A month of pages, at 15 a day, within the hour. */
const rate = { max: 600, minutes: 60 };

export function pagesFeature(context: Context): Feature {
  return {
    handlers: [
      implement(
        pageRoutes.fromPdf,
        ({ user, body }) => pageFromPdf(context, user.id, body),
        { rate },
      ),
      implement(
        pageRoutes.read,
        ({ user, body }) => readPage(context, user.id, body),
        { rate },
      ),
    ],
    close: () => pageWorkers(context).stop(),
  };
}
