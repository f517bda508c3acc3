import { memo, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { type SharedValue } from "react-native-reanimated";
import { RichText } from "@/components/formulas/rich-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { shadows } from "@/constants/theme";
import { useNoteDrag } from "@/hooks/notebook/use-note-drag";
import { useStore } from "@/hooks/sync/use-store";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { PageEditor } from "@/lib/notebook/page-editor";
import type { Camera, Viewport } from "@/shared/notebook/camera";
import type { MentorNote } from "@/shared/notebook/records";
import type { Stored } from "@/shared/sync/kinds";

const OPEN_WIDTH = 290;

interface NoteCardProps {
  note: Stored<"mentorNote">;
  title: string;
  editor: PageEditor;
  camera: SharedValue<Camera>;
  viewport: Viewport;
}

/** Closed, a round mark; open, a card that is dragged by its heading. */
export const NoteCard = memo(function NoteCard({
  note,
  title,
  editor,
  camera,
  viewport,
}: NoteCardProps): ReactElement {
  const { t } = useTranslation("notebook");
  const store = useStore();
  const isOpen = !note.collapsed;
  const save = (fields: MentorNote | null): void =>
    editor.change({ records: [{ kind: "mentorNote", id: note.id, fields }] });
  const drag = useNoteDrag(note, camera, viewport, (at) =>
    save({ ...note, ...at }),
  );

  function toggle(): void {
    if (!drag.wasDragged.get())
      void store.put("mentorNote", note.id, { ...note, collapsed: isOpen });
    drag.wasDragged.set(false);
  }

  return (
    <Animated.View
      onLayout={drag.onLayout}
      style={[
        { position: "absolute", left: 0, top: 0, zIndex: isOpen ? 2 : 1 },
        drag.style,
      ]}
    >
      <View
        className={
          isOpen
            ? "m-1 overflow-hidden rounded-2xl border border-primary/30 bg-background"
            : ""
        }
        style={
          isOpen && {
            width: Math.min(OPEN_WIDTH, viewport.width - 16),
            boxShadow: shadows.floating,
          }
        }
      >
        <GestureDetector gesture={drag.gesture}>
          <View
            collapsable={false}
            className={isOpen ? "flex-row bg-primary/10" : ""}
          >
            <Touchable
              aria-label={title}
              aria-expanded={isOpen}
              onPress={toggle}
              className={
                isOpen
                  ? "min-h-11 flex-1 flex-row items-center gap-1.5 pl-2"
                  : "h-11 w-11 items-center justify-center"
              }
            >
              {isOpen ? <Heading title={title} /> : <ClosedMark />}
            </Touchable>
            {isOpen && (
              <IconButton
                icon="delete-outline"
                color="muted"
                label={t("note.delete")}
                onPress={() => save(null)}
              />
            )}
          </View>
        </GestureDetector>
        {isOpen && (
          <ScrollView
            tabIndex={0}
            style={{ maxHeight: 0.5 * viewport.height }}
            contentContainerClassName="p-3"
          >
            <RichText text={note.text} size="body" />
          </ScrollView>
        )}
      </View>
    </Animated.View>
  );
});

function Heading({ title }: { title: string }): ReactElement {
  return (
    <>
      <Icon name="drag-indicator" size={20} color="muted" />
      <Text
        variant="label"
        color="primary"
        numberOfLines={1}
        className="shrink"
      >
        {title}
      </Text>
      <Icon name="expand-less" color="primary" />
    </>
  );
}

function ClosedMark(): ReactElement {
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-full border-2 border-white bg-brand"
      style={{ boxShadow: shadows.raised }}
    >
      <Icon name="auto-awesome" size={18} color="white" />
    </View>
  );
}
