import type { Environment } from "@/server/settings";
import { SetupError } from "@/server/setup-error";

const reason =
  "Here Premium is free and anyone can read the mail. For real users, run `sorudas serve`: see docs/operating.md.";

export function refuseProduction({ NODE_ENV }: Environment): void {
  if (NODE_ENV === "production")
    throw new SetupError(`Refusing NODE_ENV=production. ${reason}`);
}

export function refuseOtherHosts({ HOST }: Environment): void {
  if (HOST && !["127.0.0.1", "localhost", "::1"].includes(HOST)) {
    throw new SetupError(
      `Refusing HOST=${HOST}, which is not loopback. ${reason}`,
    );
  }
}
