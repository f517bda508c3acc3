import type { ReactElement } from "react";
import type { MistakeParams } from "@/app/mistakes/screens";
import type { ScreenProps } from "@/app/navigation/screen-table";
import { MistakeList } from "@/components/mistakes/mistake-list";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { useTranslation } from "@/hooks/ui/use-translation";

/** The notebook, opened on one topic or subject. */
export function MistakesScreen({
  route: { params },
}: ScreenProps<MistakeParams, "Mistakes">): ReactElement {
  const { t } = useTranslation("mistakes");
  return (
    <Screen scroll={false} header={<TopBar title={t("title")} />}>
      <MistakeList
        key={params?.topicId ?? params?.subjectId}
        opensOn={params}
      />
    </Screen>
  );
}
