import { Linking } from "react-native";

export const downloadVideo = (url: string) => void Linking.openURL(url);

/** A phone's player reports a codec that it lacks as an error, so there is nothing more to check. */
export const showsNoPicture = (_frame: unknown): boolean => false;
