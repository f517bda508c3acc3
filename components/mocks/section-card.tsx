import { memo, type ReactElement } from "react";
import { CountRow } from "@/components/mocks/count-row";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { FieldChain } from "@/hooks/mocks/use-field-chain";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import {
  rowsOf,
  type MockDraft,
  type SectionReading,
  type TypedCounts,
} from "@/shared/mocks/draft";
import { totalNet } from "@/shared/mocks/net";
import type { ExamType } from "@/shared/syllabus/exam-type";
import type { Section } from "@/shared/syllabus/types";

interface SectionCardProps extends SectionReading {
  examType: ExamType;
  section: Section;
  draft: MockDraft;
  chain: FieldChain;
  onType: (id: string, counts: TypedCounts) => void;
  onChange: (change: Partial<MockDraft>) => void;
}

/** All that a card shows comes from its own rows, so typing in one leaves the others alone. */
function hasSameRows(
  before: SectionCardProps,
  { section, draft }: SectionCardProps,
): boolean {
  return (
    section === before.section &&
    draft.split === before.draft.split &&
    rowsOf(section, draft).every(
      ({ id }) => draft.typed[id] === before.draft.typed[id],
    )
  );
}

export const SectionCard = memo(function SectionCard({
  examType,
  section,
  entries,
  problem,
  draft,
  chain,
  onChange,
  onType,
}: SectionCardProps): ReactElement {
  const { t } = useTranslation("mocks");
  const format = useFormat();
  const isSplit = draft.split.includes(section.id);
  return (
    <Card
      role="group"
      aria-label={section.name}
      className={problem && "border-error"}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading">{section.name}</Text>
          <Text variant="caption">
            {t("questions", { count: section.questions })}
          </Text>
        </View>
        {entries.length > 0 && (
          <Text variant="bar" color="primary">
            {t("net", {
              net: format.number(totalNet({ examType, sections: entries }), 2),
            })}
          </Text>
        )}
      </View>
      {rowsOf(section, draft).map((row) => (
        <View key={row.id} className="gap-1">
          {isSplit && (
            <Text variant="strong" color="primary">
              {row.name}{" "}
              <Text variant="caption">
                {t("questions", { count: row.questions })}
              </Text>
            </Text>
          )}
          <CountRow
            id={row.id}
            name={row.name}
            limit={
              "approximate" in row && row.approximate
                ? section.questions
                : row.questions
            }
            typed={draft.typed[row.id]}
            filledBlank={
              entries.find((entry) => entry.section === row.id)?.blank
            }
            chain={chain}
            onChange={onType}
          />
        </View>
      ))}
      {problem && (
        <Text role="alert" variant="label" color="error">
          {problem.kind === "tooMany"
            ? t("problems.tooMany", problem)
            : t("problems.notCount")}
        </Text>
      )}
      {section.parts.length > 1 && (
        <Button
          compact
          variant="plain"
          className="-mb-2 -ml-3.5 -mt-1 self-start"
          icon={isSplit ? "unfold-less" : "unfold-more"}
          label={t(isSplit ? "enterWhole" : "enterParts")}
          onPress={() =>
            onChange({
              split: isSplit
                ? draft.split.filter((id) => id !== section.id)
                : [...draft.split, section.id],
            })
          }
        />
      )}
    </Card>
  );
}, hasSameRows);
