import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "@/app/app";
import "./global.css";

const start = (): void => registerRootComponent(App);

// React Native for Web catches an error as it loads. If the bundle's top level is on the stack
// then, Chromium parses the whole bundle again for the error's line number.
if (process.env.EXPO_OS === "web") queueMicrotask(start);
else start();
