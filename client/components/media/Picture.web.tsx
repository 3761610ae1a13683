import { View } from "react-native";

import type { PictureProps } from "./pictureProps";

const fill = { position: "absolute", width: "100%", height: "100%", borderRadius: "inherit" } as const;
const fits = { contain: { ...fill, objectFit: "contain" }, cover: { ...fill, objectFit: "cover" } } as const;

/** A plain `img`: in a browser, expo-image forces a layout on every render and renders again after loading. */
export function Picture({ uri, contentFit, accessibilityLabel, style, onLoad, onError }: PictureProps) {
  return (
    <View style={style}>
      {uri ? (
        <img
          // Or a recycled row would show its last picture until the new one has loaded.
          key={uri}
          loading="lazy"
          decoding="async"
          src={uri}
          alt={accessibilityLabel}
          style={fits[contentFit]}
          onLoad={onLoad}
          onError={onError}
        />
      ) : null}
    </View>
  );
}
