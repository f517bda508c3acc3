import type { Context, Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import { mentorModel } from "@/server/mentor/model/model";
import { mentorRoutes } from "@/shared/mentor/routes";

export function mentorFeature(context: Context): Feature {
  const model = mentorModel(context);
  return {
    handlers: [implement(mentorRoutes.state, () => model.state())],
    start: () => model.start(),
    stop: () => model.stop(),
    health: () => ({ mentor: model.state() }),
  };
}
