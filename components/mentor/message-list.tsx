import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { useStore } from "zustand";
import { AboutCard } from "@/components/mentor/about-card";
import { AnswerEnding } from "@/components/mentor/answer-ending";
import { QuestionBubble } from "@/components/mentor/question-bubble";
import { SectionCard } from "@/components/mentor/section-card";
import { TurnSheet } from "@/components/mentor/turn-sheet";
import { useFollowEnd } from "@/components/mentor/use-follow-end";
import { IconButton } from "@/components/ui/icon-button";
import { List } from "@/components/ui/list";
import type { ListHandle } from "@/components/ui/list-props";
import { View } from "@/components/ui/view";
import { shadows } from "@/constants/theme";
import type { Chat } from "@/hooks/mentor/use-chat";
import { type Act, useTurnActions } from "@/hooks/mentor/use-turn-actions";
import { useTranslation } from "@/hooks/ui/use-translation";
import { type Row, rowsOf } from "@/lib/mentor/rows";
import { answerBefore } from "@/lib/mentor/turns";

const keyOf = (row: Row): string => row.key;
const typeOf = (row: Row): string =>
  row.type === "section" ? row.section.type : row.type;

/** Only `Rows` follows the stream, so `act` keeps its identity and finished rows are not drawn again. */
export function MessageList({ chat }: { chat: Chat }): ReactElement {
  const { act, sheet, closeSheet } = useTurnActions(chat.conversation);
  return (
    <>
      <Rows {...chat} act={act} />
      {sheet && (
        <TurnSheet
          conversation={chat.conversation}
          sheet={sheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function Rows({ conversation, ask, act }: Chat & { act: Act }): ReactElement {
  const { t } = useTranslation("mentor");
  const { turns, about } = useStore(conversation.state);
  const rows = useMemo(() => rowsOf(turns), [turns]);

  const list = useRef<ListHandle>(null);

  const { isAtEnd, goToEnd, listProps } = useFollowEnd(list);
  const lastId = turns.at(-1)?.id;
  useEffect(goToEnd, [goToEnd, lastId]);

  const [folded, setFolded] = useState<Record<string, boolean>>({});
  const fold = useCallback(
    (key: string) => setFolded((all) => ({ ...all, [key]: !all[key] })),
    [],
  );

  const renderRow = useCallback(
    (row: Row) => {
      if (row.type === "section") {
        return (
          <SectionCard
            {...row.section}
            id={row.key}
            isStreaming={row.isStreaming}
            isFolded={!!folded[row.key]}
            onFold={fold}
            pagesTurnId={row.pagesTurnId}
            act={act}
          />
        );
      }
      const { answer, ...asked } = row.turn;
      if (row.type === "asked") return <QuestionBubble {...asked} act={act} />;
      return (
        <AnswerEnding
          earlierText={answerBefore(conversation.turns, asked.id)}
          id={asked.id}
          status={answer.status}
          failure={answer.failure}
          hasText={answer.text !== ""}
          isLast={asked.id === lastId}
          act={act}
          ask={ask}
        />
      );
    },
    [act, ask, conversation, fold, folded, lastId],
  );
  const header = useMemo(
    () => (
      <View className="px-4 pb-1 pt-2">
        {about && <AboutCard about={about} />}
      </View>
    ),
    [about],
  );

  return (
    <View className="flex-1">
      <List
        ref={list}
        items={rows}
        renderItem={renderRow}
        keyOf={keyOf}
        typeOf={typeOf}
        rowHeight={100}
        header={header}
        endMargin={0}
        startsAtEnd
        scrollsItself={isAtEnd}
        {...listProps}
      />
      {!isAtEnd && (
        <IconButton
          icon="arrow-downward"
          label={t("actions.toLatest")}
          className="absolute bottom-2 right-4 border border-border bg-background"
          style={{ boxShadow: shadows.floating }}
          onPress={goToEnd}
        />
      )}
    </View>
  );
}
