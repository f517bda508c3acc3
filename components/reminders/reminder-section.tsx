import { openSettings } from "expo-linking";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { DateField } from "@/components/ui/date-field";
import { Notice } from "@/components/ui/notice";
import { RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showError } from "@/lib/feedback/toast";
import {
  preferencesStore,
  setPreferences,
} from "@/lib/preferences/preferences";
import { notificationService } from "@/lib/reminders/notification-service";

const inBrowser = Platform.OS === "web";

export function ReminderSection(): ReactElement {
  const { t } = useTranslation("account", { keyPrefix: "reminder" });
  const { reminderOn, reminderTime } = useStore(preferencesStore);
  const [refused, setRefused] = useState(false);

  async function toggle(wanted: boolean): Promise<void> {
    const allowed = wanted && (await notificationService.permission());
    setRefused(wanted && !allowed);
    await setPreferences({ reminderOn: allowed });
  }

  return (
    <Section title={t("section")}>
      <RowGroup>
        <SwitchRow
          icon="notifications-none"
          title={t("title")}
          caption={t(inBrowser ? "browserCaption" : "caption")}
          value={reminderOn}
          onChange={(wanted) => toggle(wanted).catch(showError)}
        />
      </RowGroup>
      {refused && (
        <Notice
          tone="warning"
          message={t("refused")}
          action={
            inBrowser
              ? undefined
              : { label: t("openSettings"), onPress: openSettings }
          }
        />
      )}
      {reminderOn && (
        <DateField
          mode="time"
          label={t("time")}
          value={reminderTime}
          onChange={(time) => time && setPreferences({ reminderTime: time })}
        />
      )}
    </Section>
  );
}
