import { expect, jest, test } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";
import { RichText } from "@/components/formulas/rich-text";
import { AccountContext } from "@/hooks/sync/use-account";
import { memoryAccount } from "@/test/support/device";

jest.mock("expo-network", () => ({
  addNetworkStateListener() {},
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

test("a formula reads as text, then becomes a sized view in a line tall enough for it", async () => {
  const tall = [{ width: 512, ascent: 384, depth: 192, path: "M0 0h9v9z" }];
  jest
    .spyOn(globalThis, "fetch")
    .mockResolvedValue(Response.json({ drawings: [tall, tall] }));
  render(
    <AccountContext value={memoryAccount()}>
      <RichText text={"Kök \\(x=\\dfrac{3}{4}\\)'tür.\n\\[\nx^2+1\n\\]"} />
    </AccountContext>,
  );
  expect(screen.getByText("Kök x=3/4'tür.")).toHaveStyle({ lineHeight: 25 });

  const inline = await screen.findByLabelText("x=3/4", {}, { timeout: 30_000 });
  expect(inline.props.style.width / inline.props.style.height).toBeCloseTo(
    512 / 384,
  );
  expect(screen.getByLabelText("Kök x=3/4'tür.")).toHaveStyle({
    lineHeight: 43,
  });
  expect(screen.getByRole("img", { name: "x²+1" })).toBeOnTheScreen();
});
