import { z } from "@/shared/zod";

export const daySchema = z.iso.date();
