import type { ReactElement } from "react";
import { Row, RowGroup } from "@/components/ui/row";
import { useTranslation } from "@/hooks/ui/use-translation";

const benefits = [
  { name: "mentor", icon: "chat-bubble", tone: "primary" },
  { name: "plan", icon: "event-note", tone: "success" },
  { name: "analysis", icon: "insights", tone: "warning" },
] as const;

export function Benefits(): ReactElement {
  const { t } = useTranslation("billing");
  return (
    <RowGroup>
      {benefits.map(({ name, icon, tone }) => (
        <Row
          key={name}
          icon={icon}
          tone={tone}
          title={t(`benefits.${name}`)}
          caption={t(`benefits.${name}Caption`)}
        />
      ))}
    </RowGroup>
  );
}
