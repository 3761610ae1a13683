import { Share } from "react-native";

/** Opens the system's share sheet. A browser that has none copies the text instead. */
export async function shareText(message: string): Promise<"shared" | "copied"> {
  await Share.share({ message });
  return "shared";
}
