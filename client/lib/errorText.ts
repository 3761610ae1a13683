import { errorCodeOf, type AppErrorCode } from "./apiError";
import { i18n } from "./i18n";

/** A newer server may send a code that this version has no words for. */
export const errorCodeText = (code: AppErrorCode): string => i18n.t([`errors.${code}`, "errors.unknown"]);

export const errorText = (error: unknown) => errorCodeText(errorCodeOf(error));
