import { execFile, execFileSync } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import { freePort } from "@/server/free-port";
import { SetupError } from "@/server/setup-error";

export interface PostgresCluster {
  url: string;
  start(): Promise<unknown>;
  /** Ends it as a crash would: no checkpoint, and recovery at the next start. */
  crash(): Promise<unknown>;
  remove(): Promise<void>;
}

const debianRoot = "/usr/lib/postgresql";

/** Debian keeps the server's programs off the PATH. */
function findPrograms(): string {
  const debian = existsSync(debianRoot)
    ? readdirSync(debianRoot).map((version) => join(debianRoot, version, "bin"))
    : [];
  const folder = [...(process.env.PATH ?? "").split(delimiter), ...debian].find(
    (path) => existsSync(join(path, "initdb")),
  );
  if (!folder)
    throw new SetupError(
      "This needs PostgreSQL's server programs, for example: apt-get install postgresql",
    );
  return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: id("-u"), gid: id("-g") };
}

/** A throwaway PostgreSQL with its default settings, on a free loopback port. */
export async function startPostgres(): Promise<PostgresCluster> {
  const programs = findPrograms();
  const user = unprivilegedUser();
  const folder = await mkdtemp(join(tmpdir(), "sorudas-postgres-"));
  if (user) await chown(folder, user.uid, user.gid);
  const port = await freePort();
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ["-D", "data", ...args], {
      ...user,
      cwd: folder,
    });
  const start = () =>
    run("pg_ctl", "start", "-l", "log", "-o", `-h 127.0.0.1 -p ${port} -k ''`);
  const crash = () => run("pg_ctl", "stop", "-m", "immediate");

  await run(
    "initdb",
    "-U",
    "postgres",
    "-A",
    "trust",
    "-E",
    "UTF8",
    "--no-locale",
    "--no-sync",
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      await crash();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
