import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { getServerAddress } from "../serverAddress";

export function watchNetwork(onChange: (connected: boolean) => void) {
  // Left alone, netinfo polls a Google address. Our own requests tell whether the server answers.
  NetInfo.configure({ reachabilityUrl: `${getServerAddress()}/health`, reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

export function onForeground(listener: () => void) {
  AppState.addEventListener("change", (state) => state === "active" && listener());
}
