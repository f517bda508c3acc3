import { memo, type ReactElement } from "react";
import { RichText } from "@/components/formulas/rich-text";
import { QuestionBookmark } from "@/components/mentor/bookmarks";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import type { Act } from "@/hooks/mentor/use-turn-actions";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Section } from "@/lib/mentor/answer-sections";

interface SectionProps extends Section {
  id: string;
  isStreaming: boolean;
  isFolded: boolean;
  onFold: (id: string) => void;
  pagesTurnId: string | null;
  act: Act;
}

function Title({ title, body, isStreaming }: SectionProps): ReactElement {
  return <RichText text={`# ${title}`} isStreaming={isStreaming && !body} />;
}

function Body({ body, isStreaming }: SectionProps): ReactElement | null {
  return body ? <RichText text={body} isStreaming={isStreaming} /> : null;
}

function Step(section: SectionProps): ReactElement {
  const { t } = useTranslation("mentor");
  const { id, number, title, isFolded, onFold } = section;
  return (
    <Card className="gap-0 px-3.5 py-0">
      <Touchable
        aria-expanded={!isFolded}
        className="min-h-12 flex-row items-center gap-2.5 py-2"
        onPress={() => onFold(id)}
      >
        <View className="min-h-7 min-w-7 items-center justify-center rounded-lg bg-primary/15 px-1">
          <Text variant="label" color="primary" className="font-extrabold">
            {number}
          </Text>
        </View>
        <View className="flex-1">
          <Title {...section} title={title || t("step", { number })} />
        </View>
        <Icon name={isFolded ? "expand-more" : "expand-less"} color="muted" />
      </Touchable>
      {!isFolded && !!section.body && (
        <View className="pb-3.5">
          <Body {...section} />
        </View>
      )}
    </Card>
  );
}

function Result(section: SectionProps): ReactElement {
  const { t } = useTranslation("mentor");
  const format = useFormat();
  return (
    <Card tint="green" className="gap-1.5 p-3.5">
      <View className="flex-row items-center gap-1.5">
        <Icon name="check-circle" size={16} color="success" />
        <Text
          variant="tiny"
          color="success"
          className="font-bold tracking-[1px]"
        >
          {format.upper(t("result"))}
        </Text>
      </View>
      <Body {...section} />
    </Card>
  );
}

function QuestionStart(section: SectionProps): ReactElement {
  const { t } = useTranslation("mentor");
  const { number, pagesTurnId, act } = section;
  return (
    <View className="gap-1">
      <View className="min-h-11 flex-row items-center gap-2">
        <View role="heading" aria-level={2}>
          <Badge label={t("question", { number })} />
        </View>
        <View className="h-px flex-1 bg-border" />
        {!!pagesTurnId && !!number && (
          <QuestionBookmark turnId={pagesTurnId} number={number} act={act} />
        )}
      </View>
      {!!section.title && <Title {...section} />}
      <Body {...section} />
    </View>
  );
}

const views = {
  step: Step,
  result: Result,
  question: QuestionStart,
  other: Body,
};

export const SectionCard = memo(function SectionCard(
  section: SectionProps,
): ReactElement {
  const Content = views[section.type];
  return (
    <View className="px-4 py-[5px]">
      <Content {...section} />
    </View>
  );
});
