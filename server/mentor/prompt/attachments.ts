import type { Context } from "@/server/feature";
import type { Page } from "@/server/mentor/prompt/material";
import type { Box } from "@/shared/geometry/box";

export interface PageSource {
  fileId: string;
  page?: number;
  box?: Box;
}

export class Attachments {
  constructor(private readonly context: Context) {}

  async pagesOf(_userId: string, _source: PageSource): Promise<Page[]> {
    return [];
  }
}
