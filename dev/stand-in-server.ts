import { sandboxStoreFeature } from "@/dev/store/handlers";
import {
  startServer,
  type RunningServer,
  type ServerOptions,
} from "@/server/server";

/** The real backend with a sandbox store. */
export async function startWithStandIns(
  options: ServerOptions,
): Promise<RunningServer> {
  return startServer({
    ...options,
    extraFeatures: [sandboxStoreFeature, ...(options.extraFeatures ?? [])],
  });
}
