/** Differences this small are the network's delay, not a wrong clock. */
const NOISE_MS = 2000;

/** The server's time as this device best knows it, so that a wrong clock wins no conflicts. */
export class Clock {
  offset = 0;

  constructor(readonly deviceTime: () => number) {}

  now(): number {
    return this.deviceTime() + this.offset;
  }

  /** Makes the request, and sets the clock by its reply. */
  async learnFrom<Reply extends { serverTime: number }>(
    request: () => Promise<Reply>,
  ): Promise<Reply> {
    const sentAt = this.now();
    const reply = await request();
    const isPlausible =
      reply.serverTime >= sentAt - NOISE_MS &&
      reply.serverTime <= this.now() + NOISE_MS;
    if (!isPlausible) this.offset = reply.serverTime - this.deviceTime();
    return reply;
  }
}
