import type { z } from "zod";
import { accountRoutes } from "./accounts";
import { appointmentRoutes } from "./appointments";
import { completionRoutes } from "./completions";
import { exerciseRoutes } from "./exercises";
import { invoiceRoutes } from "./invoices";
import { mediaRoutes } from "./media";
import { messageRoutes } from "./messages";
import { notificationRoutes } from "./notifications";
import { patientImportRoutes } from "./patientImport";
import { patientRoutes } from "./patients";
import { planRoutes } from "./plans";
import { practiceRoutes } from "./practice";
import { privacyRoutes } from "./privacy";
import { progressRoutes } from "./progress";
import type { ParamNames } from "./route";
import { systemRoutes } from "./system";
import { templateRoutes } from "./templates";
import { videoRoutes } from "./videos";

export const contract = {
  ...systemRoutes,
  ...accountRoutes,
  ...practiceRoutes,
  ...patientRoutes,
  ...patientImportRoutes,
  ...exerciseRoutes,
  ...planRoutes,
  ...templateRoutes,
  ...completionRoutes,
  ...progressRoutes,
  ...mediaRoutes,
  ...messageRoutes,
  ...videoRoutes,
  ...appointmentRoutes,
  ...invoiceRoutes,
  ...privacyRoutes,
  ...notificationRoutes,
};

export type Contract = typeof contract;
export type RouteKey = keyof Contract;
export type QueryRouteKey = Extract<RouteKey, `GET ${string}`>;
export type WriteRouteKey = Exclude<RouteKey, QueryRouteKey>;

type ParamsPart<Key extends RouteKey> = [ParamNames<Key>] extends [never]
  ? { params?: undefined }
  : { params: Record<ParamNames<Key>, string> };

type QueryPart<Key extends RouteKey> = Contract[Key] extends { query: infer Schema }
  ? { query?: z.input<Schema> }
  : { query?: undefined };

type BodyPart<Key extends RouteKey> = Contract[Key] extends { body: infer Schema }
  ? { body: z.input<Schema> }
  : Contract[Key] extends { maxBytes: number }
    ? { body: Uint8Array }
    : { body?: undefined };

/** What a caller sends. */
export type RouteInput<Key extends RouteKey> = ParamsPart<Key> & QueryPart<Key> & BodyPart<Key>;

/** What a caller gets. */
export type RouteOutput<Key extends RouteKey> = Contract[Key] extends { response: infer Schema }
  ? z.output<Schema>
  : void;

/** A request's body after parsing, as services take it. */
export type ParsedBody<Key extends RouteKey> = Contract[Key] extends { body: infer Schema }
  ? z.output<Schema>
  : Contract[Key] extends { maxBytes: number }
    ? Uint8Array
    : undefined;

export type ParsedQuery<Key extends RouteKey> = Contract[Key] extends { query: infer Schema }
  ? z.output<Schema>
  : undefined;
