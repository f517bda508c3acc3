import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { ErrorNotice } from "@/components/ui/notice";
import { Row, RowGroup } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showError, showToast } from "@/lib/feedback/toast";
import { plainLines } from "@/lib/formulas/plain-text";
import type { Answer } from "@/lib/mentor/turns";
import { type Report, reportSchema } from "@/shared/mentor/routes";

const { reason: reasonRule, comment: commentRule } = reportSchema.shape;

interface AnswerSheetProps {
  answer: Answer;
  onReport: (report: Report) => Promise<void>;
  onClose: () => void;
}

function ReportForm({ onReport, onClose }: AnswerSheetProps): ReactElement {
  const { t } = useTranslation("mentor");
  const [reason, setReason] = useState<Report["reason"]>("wrong");
  const [comment, setComment] = useState("");
  const sending = useMutation({
    mutationFn: () => onReport({ reason, comment }),
    onSuccess() {
      onClose();
      showToast({ text: t("report.thanks") });
    },
  });
  return (
    <>
      <Text color="muted">{t("report.explanation")}</Text>
      <ChipRow>
        {reasonRule.unwrap().options.map((each) => (
          <Chip
            key={each}
            label={t(`report.${each}`)}
            selected={each === reason}
            onPress={() => setReason(each)}
          />
        ))}
      </ChipRow>
      <TextField
        multiline
        label={t("report.comment")}
        maxLength={commentRule.unwrap().maxLength ?? undefined}
        value={comment}
        onChangeText={setComment}
      />
      <ErrorNotice error={sending.error} />
      <Button
        label={t("report.send")}
        busy={sending.isPending}
        onPress={sending.mutate}
      />
    </>
  );
}

/** Copies or reports an answer. */
export function AnswerSheet(props: AnswerSheetProps): ReactElement {
  const { t } = useTranslation("mentor");
  const { answer, onClose } = props;
  const [isReporting, setReporting] = useState(false);

  function copy(): void {
    setStringAsync(plainLines(answer.text)).then(
      () => showToast({ text: t("actions.copied") }),
      showError,
    );
    onClose();
  }

  return (
    <Sheet
      visible
      title={t(isReporting ? "report.title" : "actions.title")}
      onClose={onClose}
    >
      {isReporting ? (
        <ReportForm {...props} />
      ) : (
        <RowGroup>
          <Row
            icon="content-copy"
            title={t("actions.copy")}
            trailing={null}
            onPress={copy}
          />
          <Row
            icon="outlined-flag"
            tone="warning"
            title={t(answer.reported ? "report.done" : "report.title")}
            onPress={answer.reported ? undefined : () => setReporting(true)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
