import { jest } from "@jest/globals";
import { NativeModules } from "react-native";
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes: Uint8Array) => crypto.getRandomValues(bytes),
}));
jest.mock("expo-notifications/build/warnOfExpoGoPushUsage");
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({}));
jest.mock(
  "expo-notifications/build/NotificationChannelGroupManager",
  () => ({}),
);
jest.mock("expo-network", () => ({
  addNetworkStateListener: () => {},
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

for (const picker of ["Date", "Time", "MaterialDate", "MaterialTime"])
  NativeModules[`RNC${picker}Picker`] = {};
