import { Image } from "expo-image";

import type { PictureProps } from "./pictureProps";

export function Picture({ uri, cacheKey, ...rest }: PictureProps) {
  return (
    <Image
      source={uri ? { uri, cacheKey } : null}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      {...rest}
    />
  );
}
