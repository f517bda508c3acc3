import { beforeEach, expect, jest, test } from "@jest/globals";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";
import { useMediaPicker } from "@/hooks/media/use-media-picker";
import { confirmStore } from "@/lib/feedback/confirm";
import { i18n } from "@/lib/i18n/i18n";
import { cutImage } from "@/lib/media/cut-image";
import type { Size } from "@/lib/media/media";
import { pickMedia } from "@/lib/media/pick";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");
jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const JPEG = "\xff\xd8\xff";
const pick = (source: "camera" | "gallery" | "pdf") =>
  pickMedia(source, () => undefined);

/** What a picker answers, for a file that begins with these bytes. */
function picked(name: string, head: string) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.from(head, (sign) => sign.charCodeAt(0)));
  return { canceled: false, assets: [{ uri: file.uri, name }] } as never;
}

/** The native image libraries, holding a bitmap of this size. */
function decodesTo(decoded: Size) {
  let size = decoded;
  const held = new Set<object>();
  function hold<Native extends object>(native: Native) {
    held.add(native);
    return Object.assign(native, { release: () => held.delete(native) });
  }
  const crop = jest.fn((_rectangle: object): object => context);
  const context: object = hold({
    crop,
    resize(to: Size) {
      size = to;
      return context;
    },
    renderAsync: async () =>
      hold({
        ...size,
        saveAsync: async ({ format }: { format: string }) => ({
          ...size,
          uri: `saved.${format}`,
        }),
      }),
  });
  jest.mocked(Image.loadAsync).mockResolvedValue(hold({}) as never);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { crop, held };
}

beforeEach(async () => {
  jest.clearAllMocks();
  await i18n.changeLanguage("en");
});

test("a HEIC photo is decoded small, saved as a JPEG, and its bitmaps are released", async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue(picked("soru.HEIC", "\0\0\0\x18ftypheic"));
  const { held } = decodesTo({ width: 1800, height: 2400 });
  expect(await pick("gallery")).toEqual({
    kind: "image",
    type: "image/jpeg",
    uri: "saved.jpeg",
    width: 1650,
    height: 2200,
  });
  expect(Image.loadAsync).toHaveBeenCalledWith(
    expect.stringContaining("soru.HEIC"),
    { maxWidth: 2400, maxHeight: 2400 },
  );
  expect(held.size).toBe(0);
});

test("a crop of a PNG stays a PNG, so transparency cannot turn black, and stays inside the image", async () => {
  picked("page.png", "\x89PNG");
  const { crop } = decodesTo({ width: 1000, height: 2000 });
  const cut = await cutImage(new File(Paths.cache, "page.png"), {
    x: 0.5,
    y: 0.9,
    w: 0.6,
    h: 0.2,
  });
  expect(crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 1800,
    width: 500,
    height: 200,
  });
  expect(cut).toMatchObject({ type: "image/png", uri: "saved.png" });
});

test.each([
  [JPEG, "image_broken"],
  ["a shopping list", "file_unsupported"],
])(
  "a photo that begins %j and will not open fails as %s",
  async (head, code) => {
    jest
      .mocked(ImagePicker.launchImageLibraryAsync)
      .mockResolvedValue(picked("photo.jpg", head));
    jest
      .mocked(Image.loadAsync)
      .mockRejectedValue(new Error("Failed to load an image"));
    await expect(pick("gallery")).rejects.toMatchObject({ code });
  },
);

test("backing out of the camera picks nothing", async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: true } as never);
  jest
    .mocked(ImagePicker.launchCameraAsync)
    .mockResolvedValue({ canceled: true, assets: null });
  expect(await pick("camera")).toBeNull();
});

test("a refused camera leads to a settings prompt, and PDF stays available", async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as never);
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const { result } = renderHook(useMediaPicker);

  const photo = result.current.pick("camera");
  await waitFor(() =>
    expect(confirmStore.getState().open?.confirmLabel).toBe("Open Settings"),
  );
  await act(async () => confirmStore.getState().open?.answer(true));
  expect(await photo).toBeNull();
  expect(openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue(picked("test.pdf", "%PDF-1.7"));
  expect(await result.current.pick("pdf")).toMatchObject({
    kind: "pdf",
    name: "test.pdf",
    size: 8,
  });
});
