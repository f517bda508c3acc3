import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { useStore } from "zustand";
import { AboutCard } from "@/components/mentor/about-card";
import { Chip } from "@/components/ui/chip";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useAboutMistake } from "@/hooks/mentor/use-about-mistake";
import type { Chat } from "@/hooks/mentor/use-chat";
import { useTranslation } from "@/hooks/ui/use-translation";
import { type Starter, startersFor, uncovered } from "@/lib/mentor/starters";
import { topicNameOf } from "@/shared/mentor/about";
import type { About } from "@/shared/mentor/messages";

export function Welcome({
  chat,
  about,
}: {
  chat: Chat;
  about?: About;
}): ReactElement {
  const { t } = useTranslation("mentor");
  const { draft } = chat;
  const hasAttachment = useStore(
    draft.state,
    (state) => !!(state.attachment ?? state.upload),
  );
  const mistake = useAboutMistake(about);
  const work = mistake && uncovered(mistake);

  function sendWithFile(text: string): void {
    draft.write(`${text} ${draft.state.getState().text.replace(text, "")}`);
    chat.sendDraft();
  }

  function start(starter: Starter): void {
    const send = hasAttachment ? sendWithFile : chat.ask;
    send(t(`starters.${starter}.message`, { topic: topicNameOf(about) }));
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow p-4"
    >
      {about && <AboutCard about={about} />}
      <View className="grow items-center justify-center gap-2 py-4">
        {about?.type !== "mistake" && <Logo size={64} />}
        <Text
          role="heading"
          aria-level={2}
          variant="figure"
          className="mt-3 text-center"
        >
          {t(about || hasAttachment ? "welcome.titleAbout" : "welcome.title")}
        </Text>
        <Text color="muted" className="max-w-80 text-center">
          {t("welcome.message")}
        </Text>
        <View className="mt-3 max-w-md flex-row flex-wrap justify-center gap-x-2">
          {startersFor(about, hasAttachment).map((starter) => (
            <Chip
              key={starter}
              label={t(`starters.${starter}.label`)}
              onPress={() => start(starter)}
            />
          ))}
          {work && !hasAttachment && (
            <Chip
              label={t("welcome.showWork")}
              onPress={() => {
                draft.setAttachment(work);
                sendWithFile(t("starters.slip.message"));
              }}
            />
          )}
        </View>
      </View>
      <Text variant="caption" className="text-center">
        {t("welcome.caution")}
      </Text>
    </ScrollView>
  );
}
