import type { ReactElement } from "react";
import { RichText } from "@/components/formulas/rich-text";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { useTranslation } from "@/hooks/ui/use-translation";

export function MentorNote({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation("mistakes");
  if (text === "") return null;
  return (
    <Section title={t("mentorNote")}>
      <Card>
        <RichText text={text} size="body" />
      </Card>
    </Section>
  );
}
