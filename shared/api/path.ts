import type { Route } from "@/shared/api/route";

/** Any route's input, unchecked. */
export interface RawInput {
  params?: object;
  query?: object;
  body?: unknown;
}

export function pathOf(
  route: Route,
  { params = {}, query = {} }: RawInput = {},
): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(Reflect.get(params, name)),
  );
  const search = new URLSearchParams(
    Object.entries(query)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, String(value)]),
  ).toString();
  return search ? `${path}?${search}` : path;
}
