import { memo, type ReactElement } from "react";
import { attachmentName } from "@/components/mentor/attachment-name";
import { MessageBookmark } from "@/components/mentor/bookmarks";
import { Picture } from "@/components/mentor/picture";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import type { Act } from "@/hooks/mentor/use-turn-actions";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Asked } from "@/lib/mentor/turns";

type BubbleProps = Asked & { act: Act };

export const QuestionBubble = memo(function QuestionBubble(
  props: BubbleProps,
): ReactElement {
  const { t } = useTranslation("mentor");
  const { id, text, attachment, intent, act } = props;
  return (
    <View className="items-end gap-1.5 px-4 py-2">
      {attachment && (
        <Touchable
          className="w-64 items-end gap-1"
          onPress={() => act("view", id)}
        >
          <Picture attachment={attachment} maxHeight={200} />
          <Text variant="caption">{attachmentName(t, attachment)}</Text>
        </Touchable>
      )}
      {!!text && (
        <View className="w-full flex-row items-end justify-end">
          {!attachment && !intent && <MessageBookmark {...props} />}
          <View className="max-w-[80%] rounded-[20px] rounded-br-md bg-brand px-4 py-[11px]">
            <Text
              selectable
              variant="answer"
              color="white"
              className="leading-[22px]"
            >
              {text}
            </Text>
          </View>
        </View>
      )}
      {attachment && <MessageBookmark {...props} />}
    </View>
  );
});
