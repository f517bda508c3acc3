import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CauseChips } from "@/components/mistakes/cause-chips";
import { MentorNote } from "@/components/mistakes/mentor-note";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Mistake } from "@/shared/mistakes/mistake";

export function Debrief({
  mistake,
  wasMissed,
}: {
  mistake: Mistake;
  wasMissed: boolean;
}): ReactElement {
  const { t } = useTranslation("mistakes");
  return (
    <>
      {wasMissed && <CauseChips mistake={mistake} />}
      {mistake.note.trim() !== "" && (
        <Section title={t("note")}>
          <Card tint="amber" className="p-3">
            <Text>{mistake.note}</Text>
          </Card>
        </Section>
      )}
      <MentorNote text={mistake.mentorNote} />
    </>
  );
}
