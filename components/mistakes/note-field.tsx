import { type ReactElement, useState } from "react";
import { TextField } from "@/components/ui/text-field";
import { useMistakeEdits } from "@/hooks/mistakes/use-mistake-edits";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Mistake } from "@/shared/mistakes/mistake";
import { MAX_NOTE_LENGTH } from "@/shared/mistakes/records";

/** Saves as the student types. While it has the focus, it shows what was typed here. */
export function NoteField({ mistake }: { mistake: Mistake }): ReactElement {
  const { t } = useTranslation("mistakes");
  const { edit } = useMistakeEdits();
  const [typed, setTyped] = useState<string>();
  return (
    <TextField
      multiline
      label={t("note")}
      placeholder={t("item.notePlaceholder")}
      maxLength={MAX_NOTE_LENGTH}
      value={typed ?? mistake.note}
      onChangeText={(note) => {
        setTyped(note);
        edit([mistake.id], { note });
      }}
      onBlur={() => setTyped(undefined)}
    />
  );
}
