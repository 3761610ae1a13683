import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import Feather from "@expo/vector-icons/Feather";

export const fontFiles = { ...Feather.font, Montserrat_600SemiBold, Montserrat_700Bold };
