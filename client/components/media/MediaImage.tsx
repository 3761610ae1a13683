import { Image, type ImageProps } from "expo-image";
import { useState } from "react";

import { useIsOnline } from "@/lib/connectivity";
import { renewSignature, useMediaUri } from "@/lib/media";
import { unsignedPath } from "@/lib/mediaPaths";

interface MediaImageProps extends Omit<ImageProps, "source"> {
  path: string | null | undefined;
}

/** Shows a `mediaPath`, also one whose upload is still waiting. Without a label it counts as decoration. */
export function MediaImage({ path, accessibilityLabel = "", onError, ...rest }: MediaImageProps) {
  const uri = useMediaUri(path);
  const online = useIsOnline();
  const [failedUri, setFailedUri] = useState<string | null>();
  const cacheKey = path ? unsignedPath(path) : undefined;
  return (
    <Image
      // A picture that did not load is tried again when the connection changes.
      key={uri && uri === failedUri ? String(online) : "true"}
      source={uri ? { uri, cacheKey } : null}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      accessibilityLabel={accessibilityLabel}
      onError={(event) => {
        setFailedUri(uri);
        renewSignature(path);
        onError?.(event);
      }}
      {...rest}
    />
  );
}
