import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from "react";
import { View, type ViewStyle } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import { PointerSurface } from "@/components/notebook/pointer-surface";
import { onPaper } from "@/constants/notebook";
import { useCamera } from "@/hooks/notebook/use-camera";
import type { PageTool } from "@/lib/notebook/page-view";
import type { Box } from "@/shared/geometry/box";
import {
  type Camera,
  regionToDraw,
  type Viewport,
} from "@/shared/notebook/camera";
import { PAGE_WIDTH } from "@/shared/notebook/records";

const FROM_CORNER: ViewStyle = {
  position: "absolute",
  left: 0,
  top: 0,
  transformOrigin: "left top",
};

interface ZoomablePageProps {
  /** Read once: it must stay the same object. */
  tool: PageTool;
  pageHeight: number;
  fit: "whole" | "width";
  label: string;
  /** While on, one pointer moves the page instead of using the tool. */
  pans?: boolean;
  /** How much of the lower edge something else may cover. */
  coveredHeight?: number;
  /** Turning this on lets a finger use the tool at once, though a stylus was just in use. */
  expectsFinger?: boolean;
  /** What lies on the paper, placed at `page units * scale`. Only `region` needs drawing. */
  children: (scale: number, region: Box) => ReactNode;
  /** What floats above the paper and takes its own touches. */
  overlay?: (camera: SharedValue<Camera>, viewport: Viewport) => ReactNode;
}

function Paper({
  tool,
  viewport,
  fit,
  label,
  pans = false,
  expectsFinger,
  children,
  overlay,
}: ZoomablePageProps & { viewport: Viewport }): ReactElement {
  const { live, resting, tracker } = useCamera(tool, viewport, fit, pans);
  const { scale } = resting;
  useEffect(() => {
    if (expectsFinger) tracker.forgetStylus();
  }, [tracker, expectsFinger]);

  const followsCamera = useAnimatedStyle(() => {
    const camera = live.get();
    return {
      transform: [
        { translateX: camera.x },
        { translateY: camera.y },
        { scale: camera.scale },
      ],
    };
  });
  // The two scales cancel once the camera rests, which keeps ink and text sharp at any zoom.
  const atRestingSize: ViewStyle = {
    width: PAGE_WIDTH * scale,
    height: viewport.pageHeight * scale,
    backgroundColor: onPaper.paper,
    transform: [{ scale: 1 / scale }],
  };

  return (
    <>
      <PointerSurface tracker={tracker} label={label}>
        <Animated.View
          style={[
            FROM_CORNER,
            { width: PAGE_WIDTH, height: viewport.pageHeight },
            followsCamera,
          ]}
        >
          <View testID="paper" style={[FROM_CORNER, atRestingSize]}>
            {children(scale, regionToDraw(resting, viewport))}
          </View>
        </Animated.View>
      </PointerSurface>
      {overlay?.(live, viewport)}
    </>
  );
}

/** A sheet of paper that fills its parent. One pointer uses the tool; two fingers or the wheel move and zoom it. */
export function ZoomablePage(props: ZoomablePageProps): ReactElement {
  const { pageHeight, coveredHeight = 0 } = props;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const viewport = useMemo(
    () => ({ width, height: height - coveredHeight, pageHeight }),
    [width, height, coveredHeight, pageHeight],
  );

  return (
    <View
      className="flex-1 overflow-hidden bg-border"
      // A screen that another one covers measures nothing on the web.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize(layout)
      }
    >
      {width > 0 && <Paper key={width} viewport={viewport} {...props} />}
    </View>
  );
}
