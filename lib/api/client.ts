import { isOnline } from "@/lib/network/connection";
import { endSession, sessionStore, updateAccount } from "@/lib/session/session";
import { AppError } from "@/shared/api/error";
import { pathOf, type RawInput } from "@/shared/api/path";
import type { Route, RouteInput, RouteReply } from "@/shared/api/route";

/** Empty on the web, where the backend serves the app itself. */
const SERVER_URL = process.env.EXPO_PUBLIC_API_URL ?? "";
const SILENCE_MS = 10_000;
/** A reply that has begun may take this long to arrive over patchy mobile data. */
const BODY_MS = 60_000;

export interface RequestOptions {
  signal?: AbortSignal;
  form?: FormData;
  /** How long to wait for the reply to begin. */
  timeoutMs?: number;
}

export function urlOf(route: Route, input?: RawInput): string {
  return SERVER_URL + pathOf(route, input);
}

function errorIn(body: string): { code?: string; message?: string } {
  try {
    return JSON.parse(body).error ?? {};
  } catch {
    // A proxy in front of the server answers with its own HTML.
    return {};
  }
}

/** Turns a refusal into an error, and lets the app react to a lost session or Premium. */
export function refusal(
  status: number,
  body: string,
  sentToken: string | undefined,
): AppError {
  const {
    code = status === 413 ? "too_large" : "internal",
    message = `HTTP ${status}`,
  } = errorIn(body);
  // A late reply to an earlier session says nothing about this one.
  if (sentToken && sentToken === currentToken()) {
    if (code === "unauthorized") void endSession({ expired: true });
    if (code === "premium_required") void updateAccount({ entitlement: null });
  }
  return new AppError(status, code, message);
}

export function currentToken(): string | undefined {
  return sessionStore.getState().account?.token;
}

async function within<T>(
  ms: number,
  request: AbortController,
  step: () => Promise<T>,
): Promise<T> {
  let timedOut = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<T>((resolve, reject) => {
      timer = setTimeout(() => {
        timedOut = true;
        request.abort();
        // On Android, reading a body that broke off never settles, even when aborted.
        reject();
      }, ms);
      step().then(resolve, reject);
    });
  } catch (cause) {
    if (timedOut)
      throw new AppError(0, "timeout", "The server did not answer in time", {
        cause,
      });
    if (request.signal.aborted)
      throw new AppError(0, "cancelled", "The request was cancelled", {
        cause,
      });
    throw new AppError(0, "offline", "The server could not be reached", {
      cause,
    });
  } finally {
    clearTimeout(timer);
  }
}

async function send(
  route: Route,
  parts: RawInput,
  options: RequestOptions,
  request: AbortController,
): Promise<Response> {
  if (!isOnline()) throw new AppError(0, "offline", "The device is offline");
  if (options.signal?.aborted) request.abort();
  options.signal?.addEventListener("abort", () => request.abort(), {
    once: true,
  });

  const token = currentToken();
  const json =
    parts.body === undefined ? undefined : JSON.stringify(parts.body);
  const response = await within(options.timeoutMs ?? SILENCE_MS, request, () =>
    fetch(urlOf(route, parts), {
      method: route.method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(json && { "Content-Type": "application/json" }),
      },
      body: options.form ?? json,
      signal: request.signal,
    }),
  );
  if (response.ok) return response;
  throw refusal(
    response.status,
    await within(BODY_MS, request, () => response.text()),
    token,
  );
}

export const api = {
  /** Calls a JSON route. Every failure is an `AppError`. */
  async call<R extends Route>(
    route: R,
    input?: RouteInput<R>,
    options: RequestOptions = {},
  ): Promise<RouteReply<R>> {
    const request = new AbortController();
    const response = await send(
      route,
      (input ?? {}) as RawInput,
      options,
      request,
    );
    return route.reply
      ? within(BODY_MS, request, () => response.json())
      : (undefined as RouteReply<R>);
  },

  /** Gives a file's content and media type. */
  async download<R extends Route>(
    route: R,
    input: RouteInput<R>,
  ): Promise<{ bytes: Uint8Array; type: string }> {
    const request = new AbortController();
    const response = await send(route, input as RawInput, {}, request);
    const body = await within(BODY_MS, request, () => response.arrayBuffer());
    return {
      bytes: new Uint8Array(body),
      type: response.headers.get("content-type") ?? "",
    };
  },

  /** Gives the successful response as soon as it begins, for streams. */
  open<R extends Route>(
    route: R,
    input?: RouteInput<R>,
    options: RequestOptions = {},
  ): Promise<Response> {
    return send(
      route,
      (input ?? {}) as RawInput,
      options,
      new AbortController(),
    );
  },
};
