import type { Command } from "commander";

export const mentorCommands: Command[] = [];
