import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { FontChoices } from "@/components/notebook/font-picker";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { View } from "@/components/ui/view";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Typist } from "@/lib/notebook/typist";
import { MAX_TEXT_LENGTH } from "@/shared/notebook/records";
import type { SavedTextBox } from "@/shared/notebook/text-layout";

export function TextSheet({ typist }: { typist: Typist }): ReactElement | null {
  const textBox = useStore(typist.editing);
  return (
    textBox && (
      <TextForm textBox={textBox} onDone={(edited) => typist.save(edited)} />
    )
  );
}

/** Closing it keeps what was typed, too: Undo is the way back. */
function TextForm({
  textBox,
  onDone,
}: {
  textBox: SavedTextBox;
  onDone: (edited: SavedTextBox) => void;
}): ReactElement {
  const { t } = useTranslation(["notebook", "common"]);
  const [edited, setEdited] = useState(textBox);
  const isNew = textBox.text === "";

  const footer = (
    <View className="flex-row gap-2">
      {!isNew && (
        <Button
          variant="secondary"
          label={t("common:actions.delete")}
          onPress={() => onDone({ ...textBox, text: "" })}
        />
      )}
      <Button
        label={t("common:actions.done")}
        className="flex-1"
        onPress={() => onDone(edited)}
      />
    </View>
  );
  return (
    <Sheet
      visible
      title={t(isNew ? "text.add" : "text.edit")}
      footer={footer}
      onClose={() => onDone(edited)}
    >
      <TextField
        autoFocus
        multiline
        label={t("text.field")}
        value={edited.text}
        maxLength={MAX_TEXT_LENGTH}
        onChangeText={(text) => setEdited({ ...edited, text })}
      />
      <FontChoices
        value={edited.font}
        onChange={(font) => setEdited({ ...edited, font })}
      />
    </Sheet>
  );
}
