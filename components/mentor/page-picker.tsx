import type { ReactElement } from "react";
import { attachmentName } from "@/components/mentor/attachment-name";
import { List } from "@/components/ui/list";
import { Row, RowGroup, type RowProps } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import type { NotePlace } from "@/hooks/mentor/use-save-notes";
import { usePages } from "@/hooks/notebook/use-pages";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Attachment } from "@/lib/mentor/turns";

/** More rows than this get a tall sheet with a list of its own. */
const FEW = 8;

interface PagePickerProps {
  attachment: Attachment | null;
  onPick: (place: NotePlace) => void;
  onClose: () => void;
}

export function PagePicker({
  attachment,
  onPick,
  onClose,
}: PagePickerProps): ReactElement {
  const { t } = useTranslation("mentor");
  const format = useFormat();
  const rows = (usePages() ?? []).map((page): RowProps => ({
    icon: page.imageFileId ? "image" : "description",
    tone: "muted",
    title: page.title,
    caption: format.date(page.createdAt, "withTime"),
    onPress: () => onPick({ pageId: page.id }),
  }));
  rows.unshift({
    icon: "add",
    title: t("notes.newPage"),
    onPress: () => onPick({}),
  });
  if (attachment) {
    rows.unshift({
      icon: "push-pin",
      title: t("notes.attachedPage"),
      caption: attachmentName(t, attachment),
      onPress: () => onPick({ attachment }),
    });
  }

  const areFew = rows.length <= FEW;
  return (
    <Sheet visible title={t("notes.where")} scroll={areFew} onClose={onClose}>
      {areFew ? (
        <RowGroup>
          {rows.map((row, at) => (
            <Row key={at} {...row} />
          ))}
        </RowGroup>
      ) : (
        <List
          items={rows}
          keyOf={(_, at) => String(at)}
          rowHeight={58}
          renderItem={(row) => <Row {...row} />}
        />
      )}
    </Sheet>
  );
}
