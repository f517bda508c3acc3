import { useEffect, useMemo, useState } from "react";
import { useLogMistakeRound } from "@/hooks/study/use-log-mistake-round";
import { useExam } from "@/hooks/mistakes/use-exam";
import { useToday } from "@/hooks/study/use-today";
import { useAccount } from "@/hooks/sync/use-account";
import { haptic } from "@/lib/feedback/haptics";
import { newId } from "@/lib/ids";
import { EVERYTHING } from "@/lib/mistakes/count";
import { ledgerOf } from "@/lib/mistakes/ledger";
import type { Mistake } from "@/shared/mistakes/mistake";
import type { Option } from "@/shared/mistakes/records";
import {
  questionsOfRound,
  type RoundAnswer,
  roundMinutes,
  type RoundScope,
} from "@/shared/mistakes/round";
import { GROUP_SEPARATOR } from "@/shared/sync/groups";

export interface Round {
  /** Undefined once the round is over. */
  current: Mistake | undefined;
  /** Counted from 0. */
  position: number;
  total: number;
  answers: readonly RoundAnswer[];
  /** Saves the attempt and the study time at once, so leaving midway loses nothing. */
  answer(choice: Option | null, correct: boolean): void;
  next(): void;
  finish(): void;
}

export function useRound(
  mistakes: readonly Mistake[],
  scope: RoundScope,
): Round {
  const account = useAccount();
  const logRound = useLogMistakeRound();
  const today = useToday();
  const { dailyMinutes } = useExam();
  const [{ roundId, ids }] = useState(() => ({
    roundId: newId(),
    ids: questionsOfRound(mistakes, scope, today, dailyMinutes).map(
      ({ id }) => id,
    ),
  }));
  const [passed, setPassed] = useState<readonly string[]>([]);
  const [answers, setAnswers] = useState<readonly RoundAnswer[]>([]);
  const [lastAnswerAt, setLastAnswerAt] = useState(Date.now);

  // The whole notebook is in memory now, so it costs little to check the saved counts against it.
  useEffect(() => ledgerOf(account).toCount.add([EVERYTHING]), [account]);

  // A question deleted meanwhile drops out.
  const questions = useMemo(() => {
    const byId = new Map(mistakes.map((mistake) => [mistake.id, mistake]));
    return ids.flatMap((id) => byId.get(id) ?? []);
  }, [mistakes, ids]);
  const current = questions.find(({ id }) => !passed.includes(id));

  function answer(choice: Option | null, correct: boolean): void {
    if (!current || answers.at(-1)?.mistakeId === current.id) return;
    const now = new Date();
    const attempt = {
      itemId: current.id,
      at: now.toISOString(),
      day: today,
      choice,
      correct,
    };
    void account.store.put(
      "mistakeAttempt",
      current.id + GROUP_SEPARATOR + roundId,
      attempt,
    );

    const all = [
      ...answers,
      {
        mistakeId: current.id,
        choice,
        correct,
        elapsedMs: now.getTime() - lastAnswerAt,
      },
    ];

    void logRound({
      roundId,
      minutes: roundMinutes(all),
      questionsSolved: all.length,
    });
    haptic(correct ? "success" : "tap");
    setAnswers(all);
    setLastAnswerAt(now.getTime());
  }

  return {
    current,
    position: current ? questions.indexOf(current) : questions.length,
    total: questions.length,
    answers,
    answer,
    next: () => setPassed(current ? [...passed, current.id] : passed),
    finish: () => setPassed(ids),
  };
}
