import type { ReactElement } from "react";
import type { MistakeParams } from "@/app/mistakes/screens";
import type { ScreenProps } from "@/app/navigation/screen-table";
import { MissingMistake } from "@/components/mistakes/missing-mistake";
import { SolveRound } from "@/components/mistakes/solve/solve-round";
import { useMistakes } from "@/hooks/mistakes/use-mistakes";

export function SolveScreen({
  route: { params: scope = {} },
}: ScreenProps<MistakeParams, "SolveAgain">): ReactElement {
  const mistakes = useMistakes();
  return mistakes ? (
    <SolveRound mistakes={mistakes} scope={scope} />
  ) : (
    <MissingMistake isLoading />
  );
}
