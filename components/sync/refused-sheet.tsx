import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Row, RowGroup } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/sync/use-account";
import { useRecord } from "@/hooks/sync/use-records";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { confirm } from "@/lib/feedback/confirm";
import { showError } from "@/lib/feedback/toast";
import { errorText } from "@/lib/i18n/error-text";
import type { Refusal } from "@/lib/sync/status";
import type { Kind } from "@/shared/sync/kinds";
import { localDay } from "@/shared/time/day";

/** A full account has everything refused for the one reason, which a longer list would only repeat. */
const LISTED = 20;

interface RefusedSheetProps {
  visible: boolean;
  refused: Refusal[];
  onRetry: () => void;
  onClose: () => void;
}

export function RefusedSheet({
  visible,
  refused,
  onRetry,
  onClose,
}: RefusedSheetProps): ReactElement {
  const { t } = useTranslation("sync");
  const account = useAccount();

  async function giveUp(refusal: Refusal): Promise<void> {
    onClose();
    const isSure = await confirm({
      title: t("giveUp.title"),
      message: t(refusal.kind === "file" ? "giveUp.file" : "giveUp.record"),
      confirmLabel: t("giveUp.action"),
      destructive: true,
    });
    if (isSure) await account.giveUp(refusal).catch(showError);
  }

  return (
    <Sheet
      visible={visible}
      title={t("refusedList.title")}
      onClose={onClose}
      footer={<Button label={t("refusedList.retry")} onPress={onRetry} />}
    >
      <Text color="muted">{t("refusedList.message")}</Text>
      <RowGroup>
        {refused.slice(0, LISTED).map(({ kind, id, code }) => {
          const row = { id, code, onGiveUp: () => giveUp({ kind, id, code }) };
          return kind === "file" ? (
            <RefusedRow key={id} title={t("kinds.file")} {...row} />
          ) : (
            <RefusedRecord key={`${kind}/${id}`} kind={kind} {...row} />
          );
        })}
      </RowGroup>
      {refused.length > LISTED && (
        <Text variant="caption">
          {t("refusedList.more", { count: refused.length - LISTED })}
        </Text>
      )}
    </Sheet>
  );
}

interface RefusedProps {
  id: string;
  code: string;
  onGiveUp: () => void;
}

function RefusedRecord({
  kind,
  ...row
}: RefusedProps & { kind: Kind }): ReactElement {
  const { t } = useTranslation("sync");
  const format = useFormat();
  const record = useRecord(kind, row.id);
  const name = t(`kinds.${kind}`);
  const title = record
    ? `${name} · ${format.date(localDay(record.updatedAt), "short")}`
    : name;
  return <RefusedRow title={title} {...row} />;
}

function RefusedRow({
  title,
  code,
  onGiveUp,
}: RefusedProps & { title: string }): ReactElement {
  const { t } = useTranslation("sync");
  return (
    <Row
      title={title}
      caption={errorText(code)}
      trailing={
        <Button
          compact
          variant="plain"
          label={t("giveUp.action")}
          onPress={onGiveUp}
        />
      }
    />
  );
}
