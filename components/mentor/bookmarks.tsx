import type { ReactElement } from "react";
import { QuietButton } from "@/components/mentor/quiet-button";
import { IconButton } from "@/components/ui/icon-button";
import type { Act } from "@/hooks/mentor/use-turn-actions";
import { useRecord, useRecords } from "@/hooks/sync/use-records";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Asked } from "@/lib/mentor/turns";
import { idInMessage } from "@/lib/mistakes/add-from-chat";

const ADDED = { icon: "bookmark-added", color: "success" } as const;
const NOT_ADDED = { icon: "bookmark-border", color: "muted" } as const;

/** Adds what a message asks. Once some questions of its file are in, it offers the others. */
export function MessageBookmark({
  id,
  attachment,
  act,
}: Asked & { act: Act }): ReactElement {
  const { t } = useTranslation("mentor");
  const hasSome = !!useRecords("mistakeItem", id)?.length;
  const isAdded = !!useRecord("mistakeItem", id) || hasSome;
  const Control = attachment ? QuietButton : IconButton;
  return (
    <Control
      {...(isAdded ? ADDED : NOT_ADDED)}
      label={t(isAdded ? "actions.inMistakes" : "actions.addMistake")}
      onPress={() => act(hasSome ? "pickMistake" : "addMistake", id)}
    />
  );
}

interface QuestionBookmarkProps {
  turnId: string;
  number: number;
  act: Act;
}

/** Adds one of the questions that an answer goes through. */
export function QuestionBookmark({
  turnId,
  number,
  act,
}: QuestionBookmarkProps): ReactElement {
  const { t } = useTranslation("mentor");
  const isAdded = !!useRecord("mistakeItem", idInMessage(turnId, number));
  return (
    <IconButton
      {...(isAdded ? ADDED : NOT_ADDED)}
      className="-mr-1.5"
      label={t(isAdded ? "actions.questionInMistakes" : "actions.addQuestion", {
        number,
      })}
      onPress={() => act("addMistake", turnId, number)}
    />
  );
}
