import { useState } from "react";

import { useIsOnline } from "@/lib/connectivity";
import { renewSignature, useMediaUri } from "@/lib/media";
import { unsignedPath } from "@/lib/mediaPaths";

import { Picture } from "./Picture";
import type { PictureProps } from "./pictureProps";

interface MediaImageProps extends Omit<PictureProps, "uri" | "cacheKey"> {
  path: string | null | undefined;
}

/** Shows a `mediaPath`, also one whose upload is still waiting. Without a label it counts as decoration. */
export function MediaImage({ path, accessibilityLabel = "", onError, ...rest }: MediaImageProps) {
  const uri = useMediaUri(path);
  const online = useIsOnline();
  const [failedUri, setFailedUri] = useState<string | null>();
  return (
    <Picture
      // A picture that did not load is tried again when the connection changes.
      key={uri && uri === failedUri ? String(online) : "true"}
      uri={uri}
      cacheKey={path ? unsignedPath(path) : undefined}
      accessibilityLabel={accessibilityLabel}
      onError={() => {
        setFailedUri(uri);
        renewSignature(path);
        onError?.();
      }}
      {...rest}
    />
  );
}
