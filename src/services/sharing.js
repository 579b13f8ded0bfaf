import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import { Share } from "react-native";

export const sharing = {
  shareText: (text) => Share.share({ message: text }),
  copyText: (text) => setStringAsync(text),
  openUrl: (url) => openURL(url),
};
