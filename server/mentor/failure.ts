import { AppError } from "@/shared/api/error";
import type { AnswerFailure } from "@/shared/mentor/messages";

export const failureMessages: Record<AnswerFailure, string> = {
  stopped: "The answer was stopped.",
  answer_cut: "The answer was cut off before its end.",
  question_too_long: "The question does not fit the model's context.",
  attachment_missing: "The attached file is no longer there.",
  mentor_no_vision: "This server's model cannot read images.",
  mentor_loading: "The model is still loading.",
  mentor_unavailable: "The model cannot be reached.",
  mentor_busy: "Too many questions are waiting for the model.",
  mentor_failed: "The model could not answer.",
};

export class MentorError extends AppError {
  readonly failure: AnswerFailure;

  constructor(failure: AnswerFailure, options?: ErrorOptions) {
    super(503, failure, failureMessages[failure], options);
    this.failure = failure;
  }
}
