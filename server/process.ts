import { SetupError } from "@/server/setup-error";
import { AppError } from "@/shared/api/error";

/** Stops cleanly on Ctrl-C or a service manager's signal, however many of them arrive. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0), exitWithError);
    });
  }
}

export function exitWithError(error: unknown): never {
  console.error(
    error instanceof SetupError || error instanceof AppError
      ? error.message
      : error,
  );
  process.exit(1);
}
