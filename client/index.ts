import { registerRootComponent } from "expo";

import { App } from "./App";
import { startDataLayer } from "./lib/start";

void startDataLayer();
registerRootComponent(App);
