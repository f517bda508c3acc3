import { memo, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { QuietButton } from "@/components/mentor/quiet-button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { usePreloadDrawings } from "@/hooks/formulas/use-drawings";
import type { Chat } from "@/hooks/mentor/use-chat";
import type { Act } from "@/hooks/mentor/use-turn-actions";
import { useColors } from "@/hooks/ui/use-colors";
import { useTranslation } from "@/hooks/ui/use-translation";
import { errorText } from "@/lib/i18n/error-text";
import type { Answer } from "@/lib/mentor/turns";

const FOLLOW_UPS = [
  { intent: "hint", icon: "lightbulb-outline" },
  { intent: "full_solution", icon: "format-list-numbered" },
  { intent: "another_way", icon: "alt-route" },
  { intent: "similar", icon: "quiz" },
] as const;

interface EndingProps extends Pick<Answer, "status" | "failure"> {
  id: string;
  /** The answer before this one, which scrolling up reaches next. */
  earlierText: string;
  hasText: boolean;
  isLast: boolean;
  act: Act;
  ask: Chat["ask"];
}

function Progress({ status, hasText }: EndingProps): ReactElement {
  const { t } = useTranslation("mentor");
  const colors = useColors();
  const stage = hasText ? "writing" : "thinking";
  return (
    <View role="status" className="min-h-11 flex-row items-center gap-2">
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="caption">
        {t(`progress.${status === "sending" ? status : stage}`)}
      </Text>
    </View>
  );
}

function More({ id, act }: EndingProps): ReactElement {
  const { t } = useTranslation("mentor");
  return (
    <IconButton
      icon="more-horiz"
      color="muted"
      label={t("actions.more")}
      onPress={() => act("more", id)}
    />
  );
}

function Failure(props: EndingProps): ReactElement {
  const { t } = useTranslation();
  const { id, failure, hasText, act } = props;
  const isExpected = failure === "stopped" || failure === "mentor_loading";
  return (
    <View className="flex-row items-start py-1.5">
      <View className="flex-1">
        <Notice
          tone={isExpected ? "primary" : "error"}
          message={errorText(failure)}
          action={{
            icon: "refresh",
            label: t("actions.retry"),
            onPress: () => act("retry", id),
          }}
        />
      </View>
      {hasText && <More {...props} />}
    </View>
  );
}

function Done(props: EndingProps): ReactElement {
  const { t } = useTranslation("mentor");
  const { id, isLast, act, ask } = props;
  return (
    <>
      <View className="-mx-1.5 flex-row items-start">
        <View className="flex-1 flex-row flex-wrap">
          <QuietButton
            icon="post-add"
            label={t("actions.addNote")}
            onPress={() => act("addNote", id)}
          />
          <QuietButton
            icon="call-split"
            label={t("actions.split")}
            onPress={() => act("split", id)}
          />
        </View>
        <More {...props} />
      </View>
      {isLast && (
        <ChipRow>
          {FOLLOW_UPS.map(({ intent, icon }) => {
            const label = t(`followUps.${intent}`);
            return (
              <Chip
                key={intent}
                icon={icon}
                label={label}
                onPress={() => ask(label, intent)}
              />
            );
          })}
          <QuietButton
            icon="refresh"
            label={t("actions.regenerate")}
            onPress={() => act("regenerate", id)}
          />
        </ChipRow>
      )}
    </>
  );
}

const views = {
  sending: Progress,
  streaming: Progress,
  failed: Failure,
  done: Done,
};

/** What stands under an answer: its progress, its failure, or what to do with it next. */
export const AnswerEnding = memo(function AnswerEnding(
  props: EndingProps,
): ReactElement {
  usePreloadDrawings(props.earlierText);
  const Content = views[props.status];
  return (
    <View className="px-4 pb-1">
      <Content {...props} />
    </View>
  );
});
