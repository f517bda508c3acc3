import { expect, jest, test } from "@jest/globals";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Path, Rect } from "react-native-svg";
import { captureRef } from "react-native-view-shot";
import { InkStudio } from "@/components/mistakes/ink-studio";
import { cutInk } from "@/lib/mistakes/cut-ink";
import { strokesOf, wordIcin } from "@/test/support/handwriting";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const ink = { strokes: strokesOf(wordIcin({ x: 100, y: 100 })), textBoxes: [] };
const aroundWord = { x: 90, y: 90, w: 120, h: 80 };
const elsewhere = { x: 500, y: 500, w: 120, h: 80 };

test("crops of ink are captured in turn on white paper, and one that fails does not hold up the next", async () => {
  const captured: object[] = [];
  jest.mocked(captureRef).mockImplementation(async () => {
    captured.push({
      paper: screen.UNSAFE_getByType(Rect).props.fill,
      paths: screen.UNSAFE_queryAllByType(Path).length,
    });
    if (captured.length === 1)
      throw new Error("Failed to capture view snapshot");
    return "/tmp/ReactNative/crop.jpg";
  });
  render(<InkStudio />);

  let crops;
  await act(async () => {
    crops = Promise.allSettled([
      cutInk(ink, elsewhere),
      cutInk(ink, aroundWord),
    ]);
  });
  await waitFor(() => expect(captured).toHaveLength(2), { timeout: 30_000 });

  expect(captured).toEqual([
    { paper: "#FFFFFF", paths: 0 },
    { paper: "#FFFFFF", paths: 1 },
  ]);
  expect(await crops).toMatchObject([
    { status: "rejected" },
    { value: { uri: "file:///tmp/ReactNative/crop.jpg", type: "image/jpeg" } },
  ]);
});
