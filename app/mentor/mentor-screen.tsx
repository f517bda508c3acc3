import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { PremiumGate } from "@/components/billing/premium-gate";
import { ModelNotice } from "@/components/mentor/model-notice";
import { ThreadList } from "@/components/mentor/thread-list";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/top-bar";
import { useTranslation } from "@/hooks/ui/use-translation";

export function MentorScreen(): ReactElement {
  const { t } = useTranslation("mentor");
  const navigation = useNavigation();
  const startChat = (): void => navigation.navigate("Conversation");
  const newChat = (
    <Button compact icon="add" label={t("newChat")} onPress={startChat} />
  );
  return (
    <PremiumGate>
      <Screen
        scroll={false}
        header={<TabHeader title={t("title")} action={newChat} />}
      >
        <ModelNotice className="px-4 py-1" />
        <ThreadList
          onStart={startChat}
          onOpen={(threadId) =>
            navigation.navigate("Conversation", { threadId })
          }
        />
      </Screen>
    </PremiumGate>
  );
}
