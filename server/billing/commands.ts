import { Command, InvalidArgumentError } from "commander";
import { emailSchema } from "@/shared/auth/credentials";

const maxDays = 3660;

function parseEmail(typed: string): string {
  const email = emailSchema.safeParse(typed).data;
  if (!email) throw new InvalidArgumentError("Expected an e-mail address.");
  return email;
}

function parseDays(typed: string): number {
  if (!/^\d+$/.test(typed.trim()) || Number(typed) > maxDays) {
    throw new InvalidArgumentError(
      `Expected a whole number from 0 to ${maxDays}.`,
    );
  }
  return Number(typed);
}

export const grantCommand = new Command("grant")
  .description("give an account a web membership")
  .argument("<email>", "the account's address", parseEmail)
  .requiredOption(
    "--days <n>",
    "its length from now; replaces an earlier grant, and 0 ends it",
    parseDays,
  )
  .action(async (email: string, { days }: { days: number }) => {
    const { grant } = await import("@/server/billing/grant");
    const { premium, expiresAt } = await grant(process.env, email, days);
    console.log(
      premium
        ? `${email} has Premium until ${expiresAt}.`
        : `${email} has no Premium.`,
    );
  });
