import type { videoRoutes } from "@shared/api/videos";
import { getVideo, listVideos, reviewVideo } from "../services/videos";
import type { Handlers } from "./handler";

export const videoHandlers: Handlers<typeof videoRoutes> = {
  "GET /videos": (context, { query }) => listVideos(context, query),
  "GET /videos/:id": (context, { params }) => getVideo(context, params.id),
  "POST /videos/:id/review": (context, { params, body }) => reviewVideo(context, params.id, body),
};
