/** Chromium plays a codec that it lacks, such as HEVC, with sound, no picture and no error. */
export const showsNoPicture = (frame: HTMLElement | null) => frame?.querySelector("video")?.videoWidth === 0;
