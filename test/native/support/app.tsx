import { afterEach, beforeAll, beforeEach, expect, jest } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { App } from "@/app/app";
// Transforming every screen takes long with a cold cache, and imports have no time limit.
import "@/app/navigation/later";
import { dropResetLink } from "@/lib/session/reset-link";
import { beginSession, endSession, updateAccount } from "@/lib/session/session";
import { openAccount } from "@/lib/sync/open-account";
import { entitlement, scriptedServer } from "@/test/native/support/server";
import { loadStyles } from "@/test/native/support/styles";
import {
  sampleCrop,
  sampleInk,
  sampleMistake,
  sampleMock,
  samplePage,
  sampleProfile,
} from "@/test/support/sample-records";

const PHONE = { x: 0, y: 0, width: 360, height: 640 };

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measure = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: measure(640),
    measureFirstChildLayout: measure(640),
    measureItemLayout: measure(60),
  };
});

const roles = {
  newcomer: null,
  beginner: "student",
  student: "student",
  parent: "parent",
};

async function fillNotebooks(): Promise<void> {
  const { store, files } = openAccount("student");
  for (const id of ["photo", "crop"])
    await files.save(id, { bytes: new Uint8Array(1), type: "image/jpeg" });
  const questions = [1, 2].map((number) => {
    const box = { x: 0.1, y: 0.3 * number, w: 0.8, h: 0.25 };
    return { box, straightBox: box, number, passage: null };
  });
  await store.put("profile", "profile", sampleProfile);
  await store.put("mockExam", "mock", sampleMock());
  await store.put("mockExam", "earlier", {
    ...sampleMock(),
    date: "2027-01-02",
  });
  await store.put("notebookPage", "page", samplePage);
  await store.put("inkBatch", "page~ink", sampleInk());
  await store.put("mistakeItem", "page~7", sampleMistake());
  await store.put("mistakeCrop", "page~7", sampleCrop("crop"));
  await store.put("notebookPage", "photo", {
    ...samplePage,
    imageFileId: "photo",
  });
  await store.put("pageReading", "photo~reading", {
    questions,
    passages: [],
    pageNumber: 42,
    heading: null,
    topicId: null,
    subjectId: null,
    straightened: null,
  });
  await store.put("mentorNote", "photo~note", {
    pageId: "photo",
    questionRegion: null,
    text: "Önce paydaları eşitle.",
    x: 100,
    y: 100,
    collapsed: false,
  });
}

beforeAll(async () => {
  // Waits count fake time, so a busy machine makes them no shorter.
  jest.useFakeTimers({ now: new Date("2027-01-07T09:00:00Z") });
  globalThis.fetch = scriptedServer;
  await fillNotebooks();
});

// Missing keys and NativeWind's remounts are reported only to the console.
const complaint = jest.fn();
beforeEach(() => {
  loadStyles();
  complaint.mockClear();
  for (const level of ["error", "warn", "log"])
    jest.spyOn(console, level).mockImplementation(complaint);
});
afterEach(() => {
  expect(
    complaint.mock.calls.filter(([text]) => !String(text).includes("act(")),
  ).toEqual([]);
});

/** A browser draws such text, and a phone refuses it. */
function textOutsideText(): unknown[] {
  return screen.root
    .findAll(({ type }) => typeof type === "string" && type !== "Text")
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === "string");
}

async function settle(): Promise<void> {
  for (let round = 0; round < 6; round++)
    await act(() => jest.advanceTimersByTimeAsync(200));
  expect(textOutsideText()).toEqual([]);
}

/** Launches the app by a link, as a visitor or as one of `roles`. */
export async function openLink(who: string, path: string): Promise<void> {
  await endSession();
  if (who in roles)
    await beginSession({
      token: who,
      user: { id: who, email: `${who}@example.com`, role: roles[who] },
    });
  await updateAccount({ entitlement });
  dropResetLink();
  jest
    .spyOn(Linking, "getInitialURL")
    .mockResolvedValue(`sorudas://app/${path}`);
  render(<App />);
  await settle();
  for (const view of screen.root.findAll(
    ({ type, props }) => type === "View" && props.onLayout,
  ))
    await act(async () =>
      view.props.onLayout({ persist() {}, nativeEvent: { layout: PHONE } }),
    );
  await settle();
}

export async function press(
  name: string | RegExp,
  role = "button",
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}
