import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useStudentExit } from "@/hooks/account/use-student-exit";
import { useBackButton } from "@/hooks/ui/use-back-button";
import { useTranslation } from "@/hooks/ui/use-translation";

interface OnboardingBarProps {
  /** From 1. */
  step: number;
  total: number;
  onBack: () => void;
}

export function OnboardingBar({
  step,
  total,
  onBack,
}: OnboardingBarProps): ReactElement {
  const { t } = useTranslation(["study", "common"]);
  const { signOut } = useStudentExit();
  useBackButton(step > 1 ? onBack : undefined);

  return (
    <View className="min-h-14 w-full max-w-content flex-row items-center gap-3 self-center pl-1.5 pr-4">
      {step > 1 ? (
        <IconButton
          icon="arrow-back"
          label={t("common:actions.back")}
          onPress={onBack}
        />
      ) : (
        <IconButton
          icon="logout"
          color="muted"
          label={t("onboarding.signOut")}
          onPress={() => void signOut()}
        />
      )}
      <View className="flex-1">
        <ProgressBar
          value={step / total}
          label={t("onboarding.step", { step, total })}
        />
      </View>
      <Text aria-hidden variant="label" color="muted">
        {step}/{total}
      </Text>
    </View>
  );
}
