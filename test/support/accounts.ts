import { randomUUID } from "node:crypto";
import { signUp, type Account } from "@/dev/api-client";
import type { Role } from "@/shared/auth/routes";

export const testPassword = "correct horse battery";

export function signUpAt(
  url: string,
  role?: Role,
  email = `${randomUUID()}@example.com`,
): Promise<Account> {
  return signUp(url, { email, password: testPassword }, role);
}
