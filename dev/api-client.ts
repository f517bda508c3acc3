import { AppError } from "@/shared/api/error";
import { pathOf, type RawInput } from "@/shared/api/path";
import type { Route, RouteInput, RouteReply } from "@/shared/api/route";
import { authRoutes, type Role, type Session } from "@/shared/auth/routes";

export interface SendOptions {
  form?: FormData;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** The reply, checked against the route's schema. A refusal throws its AppError. */
  call<R extends Route>(
    route: R,
    input?: RouteInput<R>,
    options?: SendOptions,
  ): Promise<RouteReply<R>>;
  /** The raw response, whatever its status. */
  open(
    route: Route,
    input?: RawInput,
    options?: SendOptions,
  ): Promise<Response>;
}

/** Calls a server from Node, as the holder of `token`. */
export function createApiClient(url: string, token?: string): ApiClient {
  const open: ApiClient["open"] = (
    route,
    input = {},
    { form, headers, signal } = {},
  ) =>
    fetch(url + pathOf(route, input), {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!form &&
          input.body !== undefined && { "content-type": "application/json" }),
        ...headers,
      },
      body: form ?? JSON.stringify(input.body),
      signal,
    });

  return {
    open,
    async call<R extends Route>(
      route: R,
      input?: RouteInput<R>,
      options?: SendOptions,
    ) {
      const response = await open(route, input as RawInput, options);
      if (!response.ok) {
        const { error } = await response.json();
        throw new AppError(response.status, error.code, error.message);
      }
      return route.reply?.parse(await response.json()) as RouteReply<R>;
    },
  };
}

export interface Account extends ApiClient, Session {}

export function accountAt(url: string, { token, user }: Session): Account {
  return { ...createApiClient(url, token), token, user };
}

export async function signUp(
  url: string,
  credentials: { email: string; password: string },
  role?: Role,
): Promise<Account> {
  const account = accountAt(
    url,
    await createApiClient(url).call(authRoutes.signUp, { body: credentials }),
  );
  if (role)
    account.user = await account.call(authRoutes.chooseRole, {
      body: { role },
    });
  return account;
}
