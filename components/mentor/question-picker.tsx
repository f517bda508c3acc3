import { type ReactElement, useState } from "react";
import { Picture, withMargin } from "@/components/mentor/picture";
import { Button } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { placeAt } from "@/components/ui/place-at";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useQuestionsOn } from "@/hooks/mentor/use-attachment";
import { useTranslation } from "@/hooks/ui/use-translation";
import { errorText } from "@/lib/i18n/error-text";
import { type Attachment, pagesOf } from "@/lib/mentor/turns";
import { intersectionOverUnion } from "@/shared/geometry/box";
import type { PickedQuestion } from "@/shared/mentor/messages";

interface QuestionBoxProps {
  question: PickedQuestion;
  /** Names a question whose printed number could not be read. */
  ordinal: number;
  picked: PickedQuestion | null;
  onPress: () => void;
}

function QuestionBox({
  question: { page, box, number },
  ordinal,
  picked,
  onPress,
}: QuestionBoxProps): ReactElement {
  const { t } = useTranslation("mentor");
  const isPicked =
    picked?.page === page && intersectionOverUnion(picked.box, box) > 0.5;
  return (
    <View className="justify-center" style={placeAt(withMargin(box))}>
      <Touchable
        role="radio"
        aria-checked={isPicked}
        aria-label={
          number
            ? t("question", { number })
            : t("pick.box", { number: ordinal })
        }
        className="h-full min-h-11 rounded-md border-[1.5px] border-brand bg-brand/5"
        onPress={onPress}
      >
        <View
          className={`absolute -right-2 -top-2 h-5 w-5 items-center justify-center rounded-full border-2 border-brand ${isPicked ? "bg-brand" : "bg-paper"}`}
        >
          {isPicked && <Icon name="check" size={14} color="white" />}
        </View>
      </Touchable>
    </View>
  );
}

interface QuestionPickerProps {
  attachment: Attachment;
  onPick: (question: PickedQuestion) => void;
  /** The way on without picking one. It is told which page is showing. */
  otherwise: { label: string; onPress: (page: number) => void };
  onClose: () => void;
}

export function QuestionPicker({
  attachment,
  onPick,
  otherwise,
  onClose,
}: QuestionPickerProps): ReactElement {
  const { t } = useTranslation("mentor");
  const [page, setPage] = useState(attachment.pick?.page ?? 1);
  const { data: questions, error } = useQuestionsOn(attachment, page);

  function status(): string {
    if (questions) return t("pick.found", { count: questions.length });
    return error ? errorText(error) : t("pick.finding");
  }

  return (
    <Sheet
      visible
      title={t("pick.title")}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={otherwise.label}
          onPress={() => otherwise.onPress(page)}
        />
      }
    >
      <View className="gap-2">
        {attachment.pages > 1 && (
          <ChipRow scroll>
            {pagesOf(attachment).map((number) => (
              <Chip
                key={number}
                label={t("pick.page", { number })}
                selected={number === page}
                onPress={() => setPage(number)}
              />
            ))}
          </ChipRow>
        )}
        <Text role="status" variant="caption">
          {status()}
        </Text>
        <Picture attachment={attachment} page={page}>
          {questions?.map((question, at) => (
            <QuestionBox
              key={at}
              question={question}
              ordinal={at + 1}
              picked={attachment.pick}
              onPress={() => onPick(question)}
            />
          ))}
        </Picture>
      </View>
    </Sheet>
  );
}
