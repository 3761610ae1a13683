import AsyncStorage from "@react-native-async-storage/async-storage";
import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Area } from "./areas";
import { screens } from "./screens";
import type { ScreenName, StackParams } from "./types";

/** The code of an invite link, kept while its owner signs up or in. */
export const useInvite = create<{ code: string | null }>()(
  persist((): { code: string | null } => ({ code: null }), {
    name: "invite",
    storage: createJSONStorage(() => AsyncStorage),
    // Storage answers late, and must not replace the code of a link that was just opened.
    merge: (stored, current) => (current.code ? current : { ...current, ...(stored as object) }),
  }),
);

/** An address opened while signed out, which is where signing in leads. */
let wantedPath: string | undefined;
let hasBeenSignedIn = false;

const pathsOf = (names: ScreenName[]) => Object.fromEntries(names.map((name) => [name, screens[name].path]));

function configOf({ tabs, more, stack }: Area) {
  return {
    path: "app",
    // Puts the first screen below a linked one, so that there is a way back.
    initialRouteName: tabs.length > 0 ? "Tabs" : stack[0],
    screens: {
      ...(tabs.length > 0 && { Tabs: { screens: pathsOf(tabs) } }),
      ...pathsOf([...more, ...stack]),
    },
  } as NonNullable<LinkingOptions<StackParams>["config"]>;
}

export function linkingFor(area: Area): LinkingOptions<StackParams> {
  return {
    prefixes: ["physiopractice://"],
    config: configOf(area),
    getStateFromPath(path, config) {
      const code = /^\/?app\/join\/([\w-]+)/.exec(path)?.[1];
      if (code) useInvite.setState({ code });
      const state = getStateFromPath(path, config);
      if (!state && area.stack.includes("SignIn") && !hasBeenSignedIn) wantedPath = path;
      return state;
    },
  };
}

export function stateAfterSignIn(area: Area) {
  return wantedPath ? getStateFromPath(wantedPath, configOf(area)) : undefined;
}

/** After this, the address that a sign-out leaves behind is not carried over to the next account. */
export function forgetWantedPath() {
  hasBeenSignedIn = true;
  wantedPath = undefined;
}
