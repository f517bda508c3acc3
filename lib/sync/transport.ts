import type { Envelope } from "@/shared/sync/envelope";
import type { PullQuery, PullReply, PushReply } from "@/shared/sync/routes";

export interface SyncTransport {
  push(records: Envelope[]): Promise<PushReply>;
  pull(query: PullQuery): Promise<PullReply>;
}
