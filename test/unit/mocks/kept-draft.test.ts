import { expect, test, vi } from "vitest";
import { keepDraft, resumeDraft } from "@/lib/mocks/kept-draft";
import { examOf } from "@/shared/syllabus/syllabus";
import { memoryAccount } from "@/test/support/device";

vi.mock("@/lib/feedback/toast", () => ({ showError: vi.fn() }));

test("a half-typed mock keeps its date, and lends it to no other paper", async () => {
  const { cache } = memoryAccount();
  const typed = { "yks.tyt.turkce": { correct: "30" } };
  keepDraft(cache, { paper: "yks.tyt", date: "2027-01-02", typed, split: [] });
  const resume = (paper?: string) =>
    resumeDraft(cache, examOf("YKS").papers, "2027-01-09", paper);
  await expect.poll(() => resume()).toMatchObject({ date: "2027-01-02" });
  expect(await resume("yks.ayt")).toMatchObject({
    paper: "yks.ayt",
    date: "2027-01-09",
  });
});
