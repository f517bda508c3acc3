import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, useState } from "react";
import { Icon, type IconName } from "@/components/ui/icon";
import { loadLater } from "@/components/ui/load-later";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import type { Tone } from "@/constants/theme";
import { useTranslation } from "@/hooks/ui/use-translation";

const LogStudySheet = loadLater(
  async () => (await import("./log-study-sheet")).LogStudySheet,
);

export const HomeShortcuts = memo(function HomeShortcuts(): ReactElement {
  const { t } = useTranslation("study");
  const navigation = useNavigation();
  // A closed sheet stays mounted, to keep what was typed in it.
  const [sheet, setSheet] = useState<"unopened" | "open" | "closed">(
    "unopened",
  );
  return (
    <View>
      <View className="flex-row gap-2">
        <Shortcut
          icon="calendar-month"
          tone="primary"
          label={t("home.plan")}
          onPress={() => navigation.navigate("Plan")}
        />
        <Shortcut
          icon="insights"
          tone="secondary"
          label={t("home.mocks")}
          onPress={() => navigation.navigate("MockExams")}
        />
        <Shortcut
          icon="more-time"
          tone="success"
          label={t("log.title")}
          onPress={() => setSheet("open")}
        />
      </View>
      {sheet !== "unopened" && (
        <LogStudySheet
          visible={sheet === "open"}
          onClose={() => setSheet("closed")}
        />
      )}
    </View>
  );
});

interface ShortcutProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, tone, label, onPress }: ShortcutProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center gap-1 rounded-2xl border border-border bg-surface px-1 py-2.5"
    >
      <Icon name={icon} color={tone} />
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
