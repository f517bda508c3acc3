import { Command } from "commander";

export const copyCommand = new Command("copy-to-postgres")
  .description(
    "copy the embedded database in DATA_DIR to the empty one at DATABASE_URL",
  )
  .action(async () => {
    const { copyToPostgres } = await import("@/server/database/copy");
    console.log(
      `Accounts copied, with all their data: ${await copyToPostgres(process.env)}.`,
    );
  });
