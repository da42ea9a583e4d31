// Each font is imported by subpath, because a package's index bundles every weight.
import { Fraunces_400Regular } from "@expo-google-fonts/fraunces/400Regular";
import { Fraunces_400Regular_Italic } from "@expo-google-fonts/fraunces/400Regular_Italic";
import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { SourceSerif4_400Regular } from "@expo-google-fonts/source-serif-4/400Regular";
import { SourceSerif4_400Regular_Italic } from "@expo-google-fonts/source-serif-4/400Regular_Italic";
import Ionicons from "@expo/vector-icons/Ionicons";

export const FONT_ASSETS = {
  Fraunces_400Regular,
  Fraunces_400Regular_Italic,
  IBMPlexMono_500Medium,
  Inter_400Regular,
  Inter_600SemiBold,
  SourceSerif4_400Regular,
  SourceSerif4_400Regular_Italic,
  ...Ionicons.font,
};
