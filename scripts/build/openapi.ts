import { z } from "zod";
import manifest from "@/package.json" with { type: "json" };
import type { Access, Route } from "@/shared/api/route";
import { authRoutes } from "@/shared/auth/routes";
import { billingRoutes } from "@/shared/billing/routes";
import { fileRoutes } from "@/shared/files/routes";
import { formulaRoutes } from "@/shared/formulas/routes";
import { healthRoutes } from "@/shared/health/routes";
import { inkRoutes } from "@/shared/ink/routes";
import { mentorRoutes } from "@/shared/mentor/routes";
import { mockRoutes } from "@/shared/mocks/routes";
import { pageRoutes } from "@/shared/pages/routes";
import { parentRoutes } from "@/shared/parents/routes";
import { recordRoutes } from "@/shared/sync/record-routes";
import { syncRoutes } from "@/shared/sync/routes";

const routesByTag: Record<string, Record<string, Route>> = {
  health: healthRoutes,
  auth: authRoutes,
  billing: billingRoutes,
  sync: syncRoutes,
  ...Object.fromEntries(
    Object.entries(recordRoutes).map(([kind, routes]) => [kind, { ...routes }]),
  ),
  files: fileRoutes,
  pages: pageRoutes,
  mentor: mentorRoutes,
  ink: inkRoutes,
  formulas: formulaRoutes,
  mocks: mockRoutes,
  parents: parentRoutes,
};

const audiences: Record<Access, string> = {
  anyone: "Needs no session.",
  user: "For any signed-in account.",
  student: "For students.",
  parent: "For parents.",
  premium: "For students with Premium.",
};

const errorSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

function jsonSchema(
  schema: z.ZodType,
  io: "input" | "output",
): z.core.JSONSchema.BaseSchema {
  return {
    ...z.toJSONSchema(schema, { io, unrepresentable: "any" }),
    $schema: undefined,
  };
}

function content(
  io: "input" | "output",
  schema?: z.ZodType,
  type = schema && "application/json",
): object | undefined {
  return type
    ? { [type]: { schema: schema && jsonSchema(schema, io) } }
    : undefined;
}

function parameters(
  place: "path" | "query",
  fields: z.ZodObject = z.object(),
): object[] {
  const { properties = {}, required = [] } = jsonSchema(fields, "input");
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function operation(tag: string, name: string, route: Route): object {
  const request = content("input", route.body, route.consumes);
  const reply = content("output", route.reply, route.produces);
  return {
    operationId: `${tag}.${name}`,
    tags: [tag],
    summary: route.summary,
    description: audiences[route.access],
    security: route.access === "anyone" ? [] : [{ session: [] }],
    parameters: [
      ...parameters("path", route.params),
      ...parameters("query", route.query),
    ],
    requestBody: request && { required: true, content: request },
    responses: {
      [reply ? 200 : 204]: { description: "Done", content: reply },
      default: { $ref: "#/components/responses/Refusal" },
    },
  };
}

export function openApiDocument(): {
  paths: Record<string, Record<string, object>>;
  [section: string]: unknown;
} {
  const paths: Record<string, Record<string, object>> = {};
  for (const [tag, routes] of Object.entries(routesByTag)) {
    for (const [name, route] of Object.entries(routes)) {
      const path = route.path.replace(/:(\w+)/g, "{$1}");
      paths[path] = {
        ...paths[path],
        [route.method.toLowerCase()]: operation(tag, name, route),
      };
    }
  }
  return {
    openapi: "3.1.0",
    info: {
      title: "Sorudaş",
      version: manifest.version,
      description: "Generated from the routes' schemas by `npm run docs:api`.",
    },
    servers: [{ url: "/" }],
    paths,
    components: {
      securitySchemes: { session: { type: "http", scheme: "bearer" } },
      responses: {
        Refusal: {
          description: "A failure, with a stable code",
          content: content("output", errorSchema),
        },
      },
    },
  };
}
