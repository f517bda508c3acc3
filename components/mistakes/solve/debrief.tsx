import type { ReactElement } from "react";
import { View } from "react-native";
import { CauseChips } from "@/components/mistakes/cause-chips";
import { MentorNote } from "@/components/mistakes/mentor-note";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Mistake } from "@/shared/mistakes/mistake";

interface DebriefProps {
  mistake: Mistake;
  wasMissed: boolean;
  /** Says where it begins, since a long question would hide it. */
  onPlaced: (y: number) => void;
}

export function Debrief({
  mistake,
  wasMissed,
  onPlaced,
}: DebriefProps): ReactElement | null {
  const { t } = useTranslation("mistakes");
  const note = mistake.note.trim();
  if (!wasMissed && !note && !mistake.mentorNote) return null;
  return (
    <View
      className="gap-4 pt-4"
      onLayout={({ nativeEvent }) => onPlaced(nativeEvent.layout.y)}
    >
      {note !== "" && (
        <Section title={t("note")}>
          <Card tint="amber" className="p-3">
            <Text>{note}</Text>
          </Card>
        </Section>
      )}
      {wasMissed && <CauseChips mistake={mistake} />}
      <MentorNote text={mistake.mentorNote} />
    </View>
  );
}
