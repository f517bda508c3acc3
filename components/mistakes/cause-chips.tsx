import type { ReactElement } from "react";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { useMistakeEdits } from "@/hooks/mistakes/use-mistake-edits";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Mistake } from "@/shared/mistakes/mistake";
import { causeSchema } from "@/shared/mistakes/records";

export function CauseChips({ mistake }: { mistake: Mistake }): ReactElement {
  const { t } = useTranslation("mistakes");
  const { edit } = useMistakeEdits();
  return (
    <Section title={t("item.cause")}>
      <ChipRow>
        {causeSchema.options.map((cause) => (
          <Chip
            key={cause}
            className="grow basis-2/5"
            label={t(`causes.${cause}`)}
            selected={cause === mistake.cause}
            onPress={() =>
              edit([mistake.id], {
                cause: cause === mistake.cause ? null : cause,
              })
            }
          />
        ))}
      </ChipRow>
    </Section>
  );
}
