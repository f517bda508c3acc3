import { memo, type ReactElement } from "react";
import { Pressable } from "react-native";
import { useStore } from "zustand";
import { placeOver } from "@/components/notebook/placement";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { onPaper } from "@/constants/notebook";
import { shadows } from "@/constants/theme";
import { useQuestionName } from "@/hooks/notebook/use-question-name";
import { useTranslation } from "@/hooks/ui/use-translation";
import type {
  QuestionMarker,
  ShownQuestion,
} from "@/lib/notebook/question-marker";
import { padBox } from "@/shared/geometry/box";
import { boxAround, cornersOf } from "@/shared/notebook/geometry";
import { questionWithId } from "@/shared/notebook/questions";
import { touchTarget } from "@/shared/notebook/tools/mark";

const BOX_MARGIN = 3;

const looks = {
  plain: { color: onPaper.brand, fill: "0A", border: 1.25, icon: null },
  wrong: { color: onPaper.red, fill: "1F", border: 2, icon: "close" },
  added: { color: onPaper.success, fill: "1A", border: 2, icon: "bookmark" },
} as const;

function lookOf({
  isAdded,
  isWrong,
}: ShownQuestion): (typeof looks)[keyof typeof looks] {
  if (isAdded) return looks.added;
  return isWrong ? looks.wrong : looks.plain;
}

interface QuestionProps {
  question: ShownQuestion;
  scale: number;
}

function QuestionView({
  question,
  scale,
  name,
  onToggle,
}: QuestionProps & { name: string; onToggle: () => void }): ReactElement {
  const { t } = useTranslation("notebook");
  const { color, fill, border, icon } = lookOf(question);
  const { box, pin, region, number, isAdded, isWrong } = question;
  const control = {
    role: "checkbox",
    "aria-checked": isAdded || isWrong,
    "aria-label": isAdded ? t("question.added", { name }) : name,
    onPress: onToggle,
  } as const;

  if (pin && !box) {
    return (
      <Pressable
        {...control}
        className="items-center justify-center"
        style={placeOver(touchTarget(boxAround([pin]), 1 / scale), scale)}
      >
        <View
          className="h-8 w-8 items-center justify-center rounded-full border-2 border-white"
          style={{ backgroundColor: color, boxShadow: shadows.floating }}
        >
          <Icon
            name={isAdded ? "bookmark" : "push-pin"}
            size={16}
            color="white"
          />
        </View>
      </Pressable>
    );
  }
  const frame = {
    width: region.w * scale + 2 * BOX_MARGIN,
    height: region.h * scale + 2 * BOX_MARGIN,
  };
  return (
    <Pressable
      {...control}
      className="items-center justify-center"
      style={placeOver(touchTarget(region, 1 / scale), scale)}
    >
      <View
        className="rounded-lg"
        style={{
          ...frame,
          borderColor: color,
          borderWidth: border,
          backgroundColor: color + fill,
        }}
      >
        {(icon !== null || number !== null) && (
          <View
            className="absolute -top-[15px] left-2 h-[15px] min-w-5 flex-row items-center justify-center gap-0.5 rounded-t-md px-1"
            style={{ backgroundColor: color }}
          >
            {icon && <Icon name={icon} size={12} color="white" />}
            {number !== null && (
              <Text variant="tiny" color="white" allowFontScaling={false}>
                {number}
              </Text>
            )}
          </View>
        )}
      </View>
    </Pressable>
  );
}

function Handles({ question, scale }: QuestionProps): ReactElement {
  const look = {
    borderColor: lookOf(question).color,
    pointerEvents: "none",
  } as const;
  const frame = padBox(question.region, BOX_MARGIN / scale);
  return (
    <>
      {!question.box && (
        <View
          className="rounded-lg border-[1.5px] border-dashed"
          style={{ ...placeOver(frame, scale), ...look }}
        />
      )}
      {cornersOf(frame).map((corner, index) => (
        <View
          key={index}
          className="rounded-full border-2 bg-white"
          style={{ ...placeOver(boxAround([corner]), scale, 6), ...look }}
        />
      ))}
    </>
  );
}

interface QuestionLayerProps {
  marker: QuestionMarker;
  questions: readonly ShownQuestion[];
  scale: number;
  /** Under the other tools, only marked questions show. */
  isMarking: boolean;
  /** While boxes are on their way, a pin needs no frame of its own. */
  awaitsBoxes: boolean;
}

export const QuestionLayer = memo(function QuestionLayer({
  marker,
  questions,
  scale,
  isMarking,
  awaitsBoxes,
}: QuestionLayerProps): ReactElement {
  const nameOf = useQuestionName(questions);
  const active = questionWithId(questions, useStore(marker.activeId));
  return (
    <>
      {questions
        .filter(({ isWrong, isAdded }) => isMarking || isWrong || isAdded)
        .map((question) => (
          <QuestionView
            key={question.id}
            question={question}
            scale={scale}
            name={nameOf(question)}
            onToggle={() => marker.toggle(question.id)}
          />
        ))}
      {isMarking && active && (active.box || !awaitsBoxes) && (
        <Handles question={active} scale={scale} />
      )}
    </>
  );
});
