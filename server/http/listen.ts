import { once } from "node:events";
import type { Server } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";
import { SetupError } from "@/server/setup-error";

const drainMs = 5_000;

/** Gives the address at which this machine reaches the server. */
export async function listen(
  http: Server,
  host: string,
  port: number,
): Promise<string> {
  await once(http.listen({ host, port, backlog: 4096 }), "listening").catch(
    (error: Error) => {
      throw new SetupError(
        `Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`,
      );
    },
  );
  const bound = http.address() as AddressInfo;
  const address = ["0.0.0.0", "::"].includes(bound.address)
    ? "127.0.0.1"
    : bound.address;
  return `http://${isIPv6(address) ? `[${address}]` : address}:${bound.port}`;
}

/** Takes no new connections, and gives running requests a moment to finish. */
export async function drain(http: Server): Promise<void> {
  const closeIdle = setInterval(() => http.closeIdleConnections(), 20);
  const deadline = setTimeout(() => http.closeAllConnections(), drainMs);
  await new Promise((resolve) => http.close(resolve));
  clearInterval(closeIdle);
  clearTimeout(deadline);
}
