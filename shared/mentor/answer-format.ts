import type { Language } from "@/shared/text/language";

interface AnswerFormat {
  question: string;
  step: string;
  result: string;
}

/** The lines that the prompt asks for, and that the app turns into cards and notes. */
export const answerFormat: Record<Language, AnswerFormat> = {
  tr: {
    question: "## Soru 7",
    step: "### 1. adım: kısa başlık",
    result: "**Cevap:**",
  },
  en: {
    question: "## Question 7",
    step: "### Step 1: short title",
    result: "**Answer:**",
  },
};
