import { randomUUID } from "node:crypto";
import pg from "pg";

/** Set to run the API tests on PostgreSQL. Each test server gets a database of its own there. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function run(clusterUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createScratchDatabase(clusterUrl: string) {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await run(clusterUrl, `create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => run(clusterUrl, `drop database ${name} with (force)`),
  };
}
