/** Merely opening the address would try to play it in the same browser again. */
export function downloadVideo(url: string) {
  Object.assign(document.createElement("a"), { href: url, download: "video" }).click();
}

/** Chromium plays a codec that it lacks, such as HEVC, with sound, no picture and no error. */
export const showsNoPicture = (frame: HTMLElement | null) => frame?.querySelector("video")?.videoWidth === 0;
