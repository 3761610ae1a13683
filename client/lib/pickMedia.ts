import * as Picker from "expo-image-picker";
import { Platform } from "react-native";

import { checkLimits, type PickedMedia } from "./pickedMedia";

export type { PickedMedia };
export type MediaKind = "image" | "video" | "any";

const mediaTypesByKind = { image: ["images"], video: ["videos"], any: ["images", "videos"] } as const;

// The picker reports seconds in a browser and milliseconds on a phone.
const unitsPerSecond = Platform.select({ web: 1, default: 1000 });

/** Null when nothing was chosen. Throws if the choice is over the limits. */
export async function pickMedia(kind: MediaKind): Promise<PickedMedia | null> {
  const { assets } = await Picker.launchImageLibraryAsync({
    mediaTypes: [...mediaTypesByKind[kind]],
    quality: 0.85,
    // JPEG and H.264, since browsers show neither HEIC nor HEVC.
    preferredAssetRepresentationMode: Picker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    videoExportPreset: Picker.VideoExportPreset.H264_1280x720,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const isVideo = asset.type === "video";
  const duration = asset.duration ?? NaN;
  const media: PickedMedia = {
    uri: asset.uri,
    mediaType: isVideo ? "video" : "image",
    contentType: asset.mimeType ?? (isVideo ? "video/mp4" : "image/jpeg"),
    size: asset.fileSize,
    durationSec: isVideo && Number.isFinite(duration) ? duration / unitsPerSecond : undefined,
  };
  checkLimits(media);
  return media;
}
