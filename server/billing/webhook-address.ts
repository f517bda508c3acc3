import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

/** How `sorudas grant` reaches the server that holds the embedded database. */
export interface WebhookAddress {
  url: string;
  secret: string;
}

const fileName = "webhook.json";

export async function saveWebhookAddress(
  dataDir: string,
  address: WebhookAddress,
): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeFile(join(dataDir, fileName), JSON.stringify(address), {
    mode: 0o600,
  });
}

export async function readWebhookAddress(
  dataDir: string,
): Promise<WebhookAddress> {
  return JSON.parse(await readFile(join(dataDir, fileName), "utf8"));
}
