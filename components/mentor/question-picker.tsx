import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Picture, placedAt } from "@/components/mentor/picture";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Touchable } from "@/components/ui/touchable";
import type { Attachment } from "@/lib/mentor/turns";
import { intersectionOverUnion } from "@/shared/geometry/box";
import type { PickedQuestion } from "@/shared/mentor/messages";

interface QuestionPickerProps {
  attachment: Attachment;
  choices: PickedQuestion[];
  onPick: (pick: PickedQuestion | null) => void;
  onClose: () => void;
}

export function QuestionPicker({
  attachment,
  choices,
  onPick,
  onClose,
}: QuestionPickerProps): ReactElement {
  const { t } = useTranslation("mentor");
  const picked = attachment.pick?.box;
  return (
    <Sheet
      visible
      title={t("pick.title")}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t("pick.all")}
          onPress={() => onPick(null)}
        />
      }
    >
      <Picture attachment={{ ...attachment, pick: null }}>
        {choices.map((pick, at) => {
          const isPicked =
            !!picked && intersectionOverUnion(picked, pick.box) > 0.95;
          return (
            <Touchable
              key={at}
              role="radio"
              aria-checked={isPicked}
              aria-label={
                pick.number
                  ? t("question", { number: pick.number })
                  : t("pick.box", { number: at + 1 })
              }
              className="items-end rounded-md border-[1.5px] border-brand bg-brand/5 p-1"
              style={placedAt(pick.box)}
              onPress={() => onPick(pick)}
            >
              <View
                className={`h-5 w-5 items-center justify-center rounded-full border-2 border-brand ${isPicked ? "bg-brand" : "bg-paper"}`}
              >
                {isPicked && <Icon name="check" size={14} color="white" />}
              </View>
            </Touchable>
          );
        })}
      </Picture>
    </Sheet>
  );
}
