import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { LoggedEntries } from "@/components/study/logged-entries";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Segmented } from "@/components/ui/segmented";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useToday } from "@/hooks/study/use-today";
import { useStore } from "@/hooks/sync/use-store";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showToast } from "@/lib/feedback/toast";
import { newId } from "@/lib/ids";
import { logStudy } from "@/lib/study/log";
import { studyLogFormSchema } from "@/shared/study/forms";
import { addDays } from "@/shared/time/day";

const DAYS = ["today", "yesterday"] as const;

export function LogStudySheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["study", "common"]);
  const format = useFormat();
  const store = useStore();
  const today = useToday();
  const [day, setDay] = useState<(typeof DAYS)[number]>("today");
  const date = day === "today" ? today : addDays(today, -1);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(studyLogFormSchema),
    defaultValues: { minutes: "", questionsSolved: "" },
  });
  // One key for each entry, so that a double tap saves it once.
  const [key, setKey] = useState(newId);

  const save = handleSubmit((totals) => {
    void logStudy(store, { key, date, ...totals }, new Date());
    showToast({
      text: t("log.saved", { duration: format.duration(totals.minutes) }),
    });
    reset();
    setDay("today");
    setKey(newId());
    onClose();
  });

  const field = {
    control,
    inputMode: "numeric",
    maxLength: 6,
    className: "flex-1",
    onSubmitEditing: () => void save(),
  } as const;
  return (
    <Sheet
      visible={visible}
      title={t("log.title")}
      onClose={onClose}
      footer={<Button label={t("common:actions.save")} onPress={save} />}
    >
      <Text color="muted">{t("log.intro")}</Text>
      <Segmented
        label={t("log.day")}
        options={DAYS.map((value) => ({ value, label: t(`log.${value}`) }))}
        value={day}
        onChange={setDay}
      />
      <View className="flex-row gap-3">
        <FormField {...field} name="minutes" label={t("log.minutes")} />
        <FormField
          {...field}
          name="questionsSolved"
          label={t("log.questions")}
          hint={t("log.optional")}
        />
      </View>
      <LoggedEntries date={date} />
    </Sheet>
  );
}
