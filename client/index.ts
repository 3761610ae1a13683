import { registerRootComponent } from "expo";

import { App } from "./App";
import { loadSharedChunkOnDemand } from "./lib/sharedChunk";
import { startDataLayer } from "./lib/start";

loadSharedChunkOnDemand();
void startDataLayer();
registerRootComponent(App);
