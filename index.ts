import "@expo/metro-runtime";
import "@/lib/api/schema-settings";
import { registerRootComponent } from "expo";
import { App } from "@/app/app";
import "./global.css";

registerRootComponent(App);
