import { type NavigationProp, useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useMemo } from "react";
import { useStore } from "zustand";
import type { MentorParams } from "@/app/mentor/screens";
import type { ScreenProps } from "@/app/navigation/screen-table";
import { PremiumGate } from "@/components/billing/premium-gate";
import { ChatBar } from "@/components/mentor/chat-bar";
import { Composer } from "@/components/mentor/composer";
import { MessageList } from "@/components/mentor/message-list";
import { Welcome } from "@/components/mentor/welcome";
import { ErrorState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import {
  type ChatParams,
  chatParamsSchema,
  useChat,
} from "@/hooks/mentor/use-chat";
import { useLeaveChat } from "@/hooks/mentor/use-leave-chat";

export function ConversationScreen({
  route,
}: ScreenProps<MentorParams, "Conversation">): ReactElement {
  const params = useMemo(
    () => chatParamsSchema.parse(route.params),
    [route.params],
  );
  return (
    <PremiumGate>
      <OpenChat {...params} />
    </PremiumGate>
  );
}

function OpenChat(params: ChatParams): ReactElement {
  const navigation =
    useNavigation<NavigationProp<MentorParams, "Conversation">>();
  // With the thread in the address, a reload comes back to it.
  const chat = useChat(
    params,
    useCallback(
      (threadId) => navigation.replaceParams({ threadId }),
      [navigation],
    ),
  );
  const { conversation } = chat;
  const leave = useLeaveChat();
  const hasTurns = useStore(
    conversation.state,
    ({ turns }) => turns.length > 0,
  );
  const loadError = useStore(conversation.state, (state) => state.loadError);

  function content(): ReactElement {
    if (hasTurns)
      return <MessageList key={conversation.threadId} chat={chat} />;
    if (!params.threadId) return <Welcome chat={chat} about={params.about} />;
    if (!loadError) return <SkeletonList className="p-4" />;
    return (
      <ErrorState error={loadError} onRetry={() => void conversation.open()} />
    );
  }

  return (
    <Screen
      scroll={false}
      header={<ChatBar conversation={conversation} onLeave={leave} />}
      footer={(hasTurns || !params.threadId) && <Composer chat={chat} />}
    >
      {content()}
    </Screen>
  );
}
