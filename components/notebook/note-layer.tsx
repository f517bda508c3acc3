import { type ComponentProps, memo, type ReactElement } from "react";
import { NoteCard } from "@/components/notebook/note-card";
import { useQuestionName } from "@/hooks/notebook/use-question-name";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { PageContent } from "@/lib/notebook/page-content";
import { isNoteAbout } from "@/shared/notebook/notes";
import type { PageQuestion } from "@/shared/notebook/questions";

type NoteLayerProps = Omit<
  ComponentProps<typeof NoteCard>,
  "note" | "title"
> & {
  notes: PageContent["notes"];
  questions: readonly PageQuestion[];
};

export const NoteLayer = memo(function NoteLayer({
  notes,
  questions,
  ...shared
}: NoteLayerProps): ReactElement[] {
  const { t } = useTranslation("notebook");
  const nameOf = useQuestionName(questions);
  return notes.map((note) => {
    const question = questions.find(({ region }) => isNoteAbout(note, region));
    const title = question
      ? t("note.about", { name: nameOf(question) })
      : t("note.title");
    return <NoteCard key={note.id} note={note} title={title} {...shared} />;
  });
});
