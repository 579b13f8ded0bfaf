// Synthesises the siren and whistle loops as 16-bit mono PCM. WAV is used because the padding of
// compressed formats leaves a gap at the loop point.
// Usage: node scripts/generateSounds.mjs [outputDirectory]
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const SAMPLE_RATE_HZ = 22050;
const PEAK_DBFS = -1;
const TAU = 2 * Math.PI;

// Phone speakers lose output below about 700 Hz, and hearing is most sensitive at 2-4 kHz.
const SIREN_MIN_HZ = 800;
const SIREN_MAX_HZ = 1700;
const WAIL_PERIOD_SEC = 4;
const YELP_PERIOD_SEC = 0.3;
const YELP_COUNT = 10;
// The first terms of a square wave. The 5th harmonic stays below the Nyquist frequency.
const SIREN_HARMONICS = [1, 3, 5];

// Three blasts and a pause are the distress signal.
const WHISTLE_TONES_HZ = [2900, 3150];
const BLAST_COUNT = 3;
const BLAST_SEC = 1;
const BLAST_GAP_SEC = 0.3;
const WHISTLE_PAUSE_SEC = 0.9;
const FADE_SEC = 0.015;

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function sampleSignal(durationSec, getValue) {
  const length = Math.round(durationSec * SAMPLE_RATE_HZ);
  return Array.from({ length }, (_, index) => getValue(index / SAMPLE_RATE_HZ));
}

function createSweepFrequencies(periodSec, sweepCount) {
  return sampleSignal(periodSec * sweepCount, (timeSec) => {
    const ratio = (1 - Math.cos((TAU * timeSec) / periodSec)) / 2;
    return SIREN_MIN_HZ + (SIREN_MAX_HZ - SIREN_MIN_HZ) * ratio;
  });
}

function synthesizeSiren() {
  const frequenciesHz = [
    ...createSweepFrequencies(WAIL_PERIOD_SEC, 1),
    ...createSweepFrequencies(YELP_PERIOD_SEC, YELP_COUNT),
  ];
  // A whole number of cycles keeps the phase continuous at the loop point.
  const cycleCount = sumValues(frequenciesHz) / SAMPLE_RATE_HZ;
  const frequencyScale = Math.round(cycleCount) / cycleCount;
  let phase = 0;
  return frequenciesHz.map((frequencyHz) => {
    const sample = sumValues(
      SIREN_HARMONICS.map((harmonic) => Math.sin(harmonic * phase) / harmonic),
    );
    phase += (TAU * frequencyHz * frequencyScale) / SAMPLE_RATE_HZ;
    return sample;
  });
}

function synthesizeWhistle() {
  const blast = sampleSignal(BLAST_SEC, (timeSec) => {
    const edgeDistanceSec = Math.min(timeSec, BLAST_SEC - timeSec);
    const gain = Math.min(1, edgeDistanceSec / FADE_SEC);
    const tones = WHISTLE_TONES_HZ.map((toneHz) =>
      Math.sin(TAU * toneHz * timeSec),
    );
    return gain * sumValues(tones);
  });
  const gap = sampleSignal(BLAST_GAP_SEC, () => 0);
  const pause = sampleSignal(WHISTLE_PAUSE_SEC, () => 0);
  return [...Array(BLAST_COUNT).fill([blast, gap]), pause].flat(2);
}

function encodePcm(samples) {
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  const gain = (32767 * 10 ** (PEAK_DBFS / 20)) / peak;
  const pcm = Buffer.alloc(samples.length * 2);
  samples.forEach((sample, index) =>
    pcm.writeInt16LE(Math.round(sample * gain), index * 2),
  );
  return pcm;
}

function encodeWav(samples) {
  const pcm = encodePcm(samples);
  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(36 + pcm.length, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write("data", 36);
  header.writeUInt32LE(pcm.length, 40);
  return Buffer.concat([header, pcm]);
}

const outputDirectory =
  process.argv[2] ??
  fileURLToPath(new URL("../src/assets/sounds", import.meta.url));
mkdirSync(outputDirectory, { recursive: true });
writeFileSync(join(outputDirectory, "siren.wav"), encodeWav(synthesizeSiren()));
writeFileSync(
  join(outputDirectory, "whistle.wav"),
  encodeWav(synthesizeWhistle()),
);
