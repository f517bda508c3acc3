import { attachmentPages } from "@/server/files/attachment-pages";
import { renderPdfPage } from "@/server/files/pdf-page";
import { prepareUpload } from "@/server/files/prepare";
import { examinePage } from "@/server/pages/examine";
import { AppError } from "@/shared/api/error";
import type { FileErrorCode } from "@/shared/files/errors";

const jobs = { prepareUpload, renderPdfPage, attachmentPages, examinePage };

export type JobName = keyof typeof jobs;
export type JobInput<Name extends JobName> = Parameters<(typeof jobs)[Name]>[0];
export type JobResult<Name extends JobName> = Awaited<
  ReturnType<(typeof jobs)[Name]>
>;

/** An error loses its code on the way out of a thread, so a refusal travels as a value. */
export type Outcome<Result> = { result: Result } | { refusal: FileErrorCode };

export default async function runJob(job: {
  name: JobName;
  input: never;
}): Promise<Outcome<unknown>> {
  try {
    return { result: await jobs[job.name](job.input) };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { refusal: error.code as FileErrorCode };
  }
}
