import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { CameraView, useCameraPermissions } from "expo-camera";
import { File, Paths } from "expo-file-system";
import { StyleSheet } from "react-native";

const listeners = new Set();
let player = null;
let playingName = null;
let lastRequestId = 0;

function setPlayingName(name) {
  if (name === playingName) return;
  playingName = name;
  listeners.forEach((listener) => listener(name));
}

function replacePlayer(nextPlayer, name) {
  player?.release();
  player = nextPlayer;
  setPlayingName(name);
}

// expo-audio pauses for a call and when headphones are disconnected, and may resume after a call.
function trackPauses(trackedPlayer, name) {
  let hasStarted = false;
  trackedPlayer.addListener("playbackStatusUpdate", ({ timeControlStatus }) => {
    const isPaused = timeControlStatus === "paused";
    hasStarted ||= !isPaused;
    if (hasStarted && trackedPlayer === player)
      setPlayingName(isPaused ? null : name);
  });
}

async function play(name) {
  const requestId = ++lastRequestId;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
  });
  // A stop or another sound was requested meanwhile.
  if (requestId !== lastRequestId) return;

  // The expo-notifications config plugin copies the sounds to the main bundle.
  const nextPlayer = createAudioPlayer(
    new File(Paths.bundle, `${name}.wav`).uri,
  );
  nextPlayer.loop = true;
  trackPauses(nextPlayer, name);
  nextPlayer.play();
  replacePlayer(nextPlayer, name);
}

// expo-camera switches the torch only through a running camera session.
function TorchView({ isOn }) {
  const [permission] = useCameraPermissions();
  if (!permission?.granted) return null;
  return (
    <CameraView
      testID="torch-camera"
      facing="back"
      enableTorch={isOn}
      style={styles.hidden}
    />
  );
}

export const soundIos = {
  controlsVolume: false,
  play,

  async stop() {
    lastRequestId += 1;
    // Unlike release, pause also deactivates the audio session, so other apps' audio resumes.
    player?.pause();
    replacePlayer(null, null);
  },

  getPlayingName: async () => playingName,

  onChange(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  },

  TorchView,
};

const styles = StyleSheet.create({
  hidden: { position: "absolute", width: 1, height: 1, opacity: 0 },
});
