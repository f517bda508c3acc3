import { expect, jest, test } from "@jest/globals";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { openLink, press } from "@/test/native/support/app";
import { THREAD_ID } from "@/test/native/support/server";

test.each([
  ["visitor", "sign-in", "Forgot password?"],
  ["visitor", "forgot-password", "Send link"],
  ["visitor", "privacy", "WHO SEES IT"],
  ["visitor", "terms", "YOUR CONTENT"],
  ["visitor", "new-password?token=abc", "Save password"],
  ["newcomer", "role", "I'm a student"],
  ["beginner", "onboarding", "KPSS"],
  ["student", "home", /days left/],
  ["student", "topics", "Fen Bilimleri"],
  ["student", "plan", "Rebuild now"],
  ["student", "exam", "Exam date"],
  ["student", "mentor", "New chat"],
  ["student", "chat", "What should I study today?"],
  ["student", "notebook", "Solve again"],
  ["student", "mistakes", "1 question"],
  ["student", "notebook?show=pages", "Blank page"],
  ["student", "pages/page", "Mark wrong"],
  ["student", "mistakes/page~7", "Careless"],
  ["student", "mistakes/page~7/picture", "Zoom"],
  ["student", "solve", "Skip"],
  ["student", "mocks", "28.00 net"],
  ["student", "mocks/new", "New Mock Exam"],
  ["student", "mocks/mock/edit", "Edit Mock Exam"],
  ["student", "mocks/mock", "STRONG SECTIONS"],
  ["student", "profile", "Daily reminder"],
  ["student", "premium", "You have Premium"],
  ["student", "parent-access", "Generate invite code"],
  ["parent", "parent", "No student linked"],
  ["parent", "profile", "Parent account"],
])("a %s's link to %s shows %s", async (who, path, text) => {
  await openLink(who, path);
  await screen.findAllByText(text);
  expect(screen.queryByText("This didn't load")).toBeNull();
});

test("class names become the theme's colours and fonts", async () => {
  await openLink("visitor", "forgot-password");
  expect(screen.getByRole("button", { name: "Send link" })).toHaveStyle({
    backgroundColor: "rgba(79, 70, 229, 1)",
    minHeight: 52,
  });
  expect(screen.getByText("Send link")).toHaveStyle({
    color: "#FFFFFF",
    fontFamily: "Inter-Bold",
    lineHeight: 22,
  });
});

test("an answer shows its formulas as pictures, and can be reported", async () => {
  await openLink("student", `chat/${THREAD_ID}`);
  expect(screen.getByRole("img", { name: "x = 6/2" })).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "x = 3" })).toBeOnTheScreen();
  await press("Copy or report");
  await press(/Report/);
  expect(screen.getAllByRole("radio")).toHaveLength(4);
});

test("a sheet gives way to a confirmation, and iOS presents no modal for either", async () => {
  await openLink("student", `chat/${THREAD_ID}`);
  await press("Chat options");
  await press("Delete chat");
  expect(screen.getByText("Delete this chat?")).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(
    Platform.OS === "ios" ? 0 : 1,
  );
  await press("Cancel");
  expect(screen.queryByText("Delete this chat?")).toBeNull();
});

test("a photo shows its boxes and its note, and a marked question is confirmed and offered topics", async () => {
  await openLink("student", "pages/photo");
  expect(screen.getByLabelText("Picture of the page")).toBeOnTheScreen();
  expect(screen.getByText("Önce paydaları eşitle.")).toBeOnTheScreen();
  await act(async () =>
    screen.getByRole("checkbox", { name: "Question 2" }).props.onClick({}),
  );
  await press("Add wrong to mistake notebook");
  expect(screen.getByText("1 question added")).toBeOnTheScreen();
  await press("Choose a topic");
  expect(screen.getByText("SUBJECTS")).toBeOnTheScreen();
});

test.each([
  ["home", "Log study", /For work outside the plan/],
  ["home", "Add the topic you're on in class", "SUBJECTS"],
  [`chat/${THREAD_ID}`, "Add to notebook", "The page you sent"],
  ["notebook", "Where you slip", "BY CAUSE"],
  ["notebook", "State", "All"],
  ["pages/page", "Page options", "Page name"],
  ["pages/page", /^Font/, /turns into this font/],
])("on %s, %s opens its sheet", async (path, button, text) => {
  await openLink("student", path);
  await press(button);
  expect(screen.getByText(text)).toBeOnTheScreen();
  await press("Close");
  expect(screen.queryByText(text)).toBeNull();
});

test("a date field takes its day from the platform's picker", async () => {
  const dialog = jest.spyOn(DateTimePickerAndroid, "open").mockReturnValue();
  await openLink("student", "mocks/new");
  await press("Date: 7 January 2027");
  const picker =
    Platform.OS === "ios"
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : dialog.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, new Date(2027, 0, 2)));
  expect(screen.getByText("2 January 2027")).toBeOnTheScreen();
});
