import { Command, InvalidArgumentError } from "commander";
import { readReports } from "@/server/mentor/operator";
import { readSettings, settingsSchema } from "@/server/settings";
import { type FiledReport, mentorRoutes } from "@/shared/mentor/routes";

/** Indented, and without the control characters that could drive a terminal. */
function field(name: string, text: string): string {
  const plain = text.replace(/[^\P{Cc}\n]/gu, " ").replace(/^/gm, "    ");
  return text ? `  ${name}:\n${plain}\n` : "";
}

function formatReports(reports: FiledReport[]): string {
  const entries = reports.map(
    ({ createdAt, reason, comment, question, answer }) =>
      `${createdAt}  ${reason}\n` +
      field("Comment", comment) +
      field("Question", question) +
      field("Answer", answer),
  );
  return entries.join("\n") || "No answer has been reported.";
}

function parseLimit(limit: string): number {
  const { data } = mentorRoutes.reports.query.safeParse({ limit });
  if (!data)
    throw new InvalidArgumentError("Expected a number from 1 to 10000.");
  return data.limit;
}

export const mentorCommands = [
  new Command("reports")
    .description(
      "list the mentor's answers that students reported, newest first",
    )
    .option("--limit <count>", "how many to list", parseLimit, 50)
    .option("--json", "print JSON")
    .action(async ({ limit, json }: { limit: number; json?: boolean }) => {
      const reports = await readReports(
        readSettings(settingsSchema, process.env),
        limit,
      );
      console.log(
        json ? JSON.stringify(reports, null, 2) : formatReports(reports),
      );
    }),
];
