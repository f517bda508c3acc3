import { StackActions, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { useToday } from "@/hooks/study/use-today";
import { useAccount } from "@/hooks/sync/use-account";
import { useLeaveGuard } from "@/hooks/ui/use-leave-guard";
import { useTranslation } from "@/hooks/ui/use-translation";
import { haptic } from "@/lib/feedback/haptics";
import { newId } from "@/lib/ids";
import { keepDraft } from "@/lib/mocks/kept-draft";
import {
  problemOf,
  readSection,
  type DraftProblem,
  type MockDraft,
  type SectionReading,
  type TypedCounts,
} from "@/shared/mocks/draft";
import type { MockSection } from "@/shared/mocks/records";
import type { ExamType } from "@/shared/syllabus/exam-type";
import type { Paper, Section } from "@/shared/syllabus/types";
import type { Stored } from "@/shared/sync/kinds";

export interface MockFormStart {
  examType: ExamType;
  papers: Paper[];
  initial: MockDraft;
  /** The mock that is being edited. */
  saved?: Stored<"mockExam">;
}

interface MockForm {
  draft: MockDraft;
  change(change: Partial<MockDraft>): void;
  type(id: string, counts: TypedCounts): void;
  readings: (SectionReading & { section: Section })[];
  entries: MockSection[];
  /** Why saving was refused. */
  problem?: DraftProblem;
  save(): void;
}

export function useMockForm({
  examType,
  papers,
  initial,
  saved,
}: MockFormStart): MockForm {
  const { t } = useTranslation("mocks", { keyPrefix: "discard" });
  const navigation = useNavigation();
  const { store, cache } = useAccount();
  const today = useToday();
  const [draft, setDraft] = useState(initial);
  const [opened] = useState(initial);
  const edited = draft !== opened;
  const [tried, setTried] = useState(false);
  const finished = useRef(false);

  const sections = papers.find(({ id }) => id === draft.paper)?.sections ?? [];
  const readings = sections.map((section) => ({
    section,
    ...readSection(section, draft),
  }));
  const entries = readings.flatMap((reading) => reading.entries);

  const change = useCallback(
    (changed: Partial<MockDraft>) =>
      setDraft((last) => ({ ...last, ...changed })),
    [],
  );
  const type = useCallback(
    (id: string, counts: TypedCounts) =>
      setDraft((last) => ({ ...last, typed: { ...last.typed, [id]: counts } })),
    [],
  );
  useEffect(() => {
    if (edited && !saved) keepDraft(cache, draft);
  }, [cache, draft, edited, saved]);

  // A new mock's draft is kept for next time; only changes to a saved one could be lost.
  const allowLeaving = useLeaveGuard(!!saved && edited, {
    title: t("title"),
    message: t("message"),
    confirmLabel: t("confirm"),
  });

  return {
    draft,
    readings,
    entries,
    problem: tried ? problemOf(draft, readings, today) : undefined,
    type,
    change,
    save() {
      setTried(true);
      if (problemOf(draft, readings, today)) return haptic("error");
      if (finished.current) return;
      finished.current = true;
      allowLeaving();
      const { id: mockId = newId(), createdAt = new Date().toISOString() } =
        saved ?? {};
      void store.put("mockExam", mockId, {
        examType,
        paper: draft.paper,
        date: draft.date,
        sections: entries,
        createdAt,
      });
      haptic("success");
      if (saved) return navigation.goBack();
      const otherPapers = Object.entries(draft.typed).filter(
        ([id]) => !id.startsWith(`${draft.paper}.`),
      );
      keepDraft(cache, { ...draft, typed: Object.fromEntries(otherPapers) });
      navigation.dispatch(StackActions.replace("Analysis", { mockId }));
    },
  };
}
