import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { useTranslation } from "@/hooks/ui/use-translation";

function LegalScreen({ name }: { name: "privacy" | "terms" }): ReactElement {
  const { t } = useTranslation("account");
  return (
    <Screen header={<TopBar title={t(`${name}.title`)} />}>
      {t(`${name}.parts`, { returnObjects: true }).map(({ title, text }) => (
        <Section key={title} title={title}>
          <Text variant="answer" selectable>
            {text}
          </Text>
        </Section>
      ))}
    </Screen>
  );
}

export function PrivacyScreen(): ReactElement {
  return <LegalScreen name="privacy" />;
}

export function TermsScreen(): ReactElement {
  return <LegalScreen name="terms" />;
}
