import { memo, type ReactElement } from "react";
import { Text } from "react-native";
import { useStore } from "zustand";
import { placeOver } from "@/components/notebook/placement";
import { View } from "@/components/ui/view";
import { onPaper } from "@/constants/notebook";
import { useTextFonts } from "@/hooks/notebook/use-text-fonts";
import type { PageSession } from "@/lib/notebook/page-session";
import {
  LINE_HEIGHT,
  type SavedTextBox,
  textBounds,
  textLines,
} from "@/shared/notebook/text-layout";

interface TextBoxViewProps {
  textBox: SavedTextBox;
  fontFamily: string | undefined;
  scale: number;
  isOutlined: boolean;
}

const TextBoxView = memo(function TextBoxView({
  textBox,
  fontFamily,
  scale,
  isOutlined,
}: TextBoxViewProps): ReactElement {
  const bounds = textBounds(textBox);
  const fontSize = textBox.fontSize * scale;
  return (
    <View style={placeOver(bounds, scale)}>
      {isOutlined && (
        <View className="absolute -inset-1 rounded-md border border-dashed border-brand/70" />
      )}
      <Text
        allowFontScaling={false}
        style={{
          color: onPaper.ink,
          fontFamily,
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT,
          // The lines are already broken; the slack keeps a wide one from breaking again.
          width: 1.2 * bounds.w * scale + fontSize / 2,
        }}
      >
        {textLines(textBox).join("\n")}
      </Text>
    </View>
  );
});

interface TextLayerProps {
  session: PageSession;
  textBoxes: readonly SavedTextBox[];
  scale: number;
}

export const TextLayer = memo(function TextLayer({
  session,
  textBoxes,
  scale,
}: TextLayerProps): ReactElement[] {
  const familyOf = useTextFonts();
  const isOutlined = useStore(session.state, ({ tool }) => tool === "text");
  const moving = useStore(session.draft, (draft) =>
    draft?.type === "moveText" ? draft.textBox : null,
  );

  return textBoxes.map((textBox) => (
    <TextBoxView
      key={textBox.id}
      textBox={moving?.id === textBox.id ? moving : textBox}
      fontFamily={familyOf(textBox.font)}
      scale={scale}
      isOutlined={isOutlined}
    />
  ));
});
