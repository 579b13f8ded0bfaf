import { Asset } from "expo-asset";

import siren from "~/assets/sounds/siren.wav";
import whistle from "~/assets/sounds/whistle.wav";

const SOUND_ASSETS = { siren, whistle };

/** Makes the simulated phone's sounds audible. */
export function playSounds(phone) {
  const audio = Object.assign(new Audio(), { loop: true, volume: 0.3 });
  phone.store.subscribe(({ playingSound }, previousState) => {
    if (playingSound === previousState.playingSound) return;
    audio.pause();
    if (!playingSound) return;
    audio.src = Asset.fromModule(SOUND_ASSETS[playingSound]).uri;
    // A browser refuses to play before the first click on the page.
    audio.play().catch((error) => console.info(error.message));
  });
}
