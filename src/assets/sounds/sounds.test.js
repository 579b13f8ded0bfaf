import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const SOUND_DIRECTORY = "src/assets/sounds";
const SAMPLE_RATE_HZ = 22050;
const WINDOW_LENGTH = 441;

function readWav(name, directory = SOUND_DIRECTORY) {
  return readFileSync(join(directory, `${name}.wav`));
}

function readSamples(name) {
  const pcm = readWav(name).subarray(44);
  return Array.from(
    { length: pcm.length / 2 },
    (_, index) => pcm.readInt16LE(index * 2) / 32768,
  );
}

function getPeak(samples) {
  return samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
}

/** Returns the DFT bins, 50 Hz apart and strongest first, of the 20 ms that start at `startSec`. */
function getSpectrum(samples, startSec) {
  const startIndex = Math.round(startSec * SAMPLE_RATE_HZ);
  const frame = samples.slice(startIndex, startIndex + WINDOW_LENGTH);
  const bins = Array.from({ length: 220 }, (_, binIndex) => {
    const step = (2 * Math.PI * binIndex) / WINDOW_LENGTH;
    const correlateWith = (basis) =>
      frame.reduce(
        (total, sample, index) => total + sample * basis(step * index),
        0,
      );
    return {
      frequencyHz: binIndex * 50,
      magnitude: Math.hypot(correlateWith(Math.cos), correlateWith(Math.sin)),
    };
  });
  return bins.sort((first, second) => second.magnitude - first.magnitude);
}

function getStrongestFrequencies(name, startSec, count) {
  const bins = getSpectrum(readSamples(name), startSec);
  return bins.slice(0, count).map((bin) => bin.frequencyHz);
}

describe.each(["siren", "whistle"])("%s.wav", (name) => {
  it("is 16-bit mono PCM", () => {
    const wav = readWav(name);

    expect({
      container: wav.toString("ascii", 8, 12),
      format: wav.readUInt16LE(20),
      channelCount: wav.readUInt16LE(22),
      sampleRateHz: wav.readUInt32LE(24),
      bitDepth: wav.readUInt16LE(34),
      dataLength: wav.readUInt32LE(40),
    }).toEqual({
      container: "WAVE",
      format: 1,
      channelCount: 1,
      sampleRateHz: 22050,
      bitDepth: 16,
      dataLength: wav.length - 44,
    });
  });

  it("peaks at -1 dBFS", () => {
    expect(20 * Math.log10(getPeak(readSamples(name)))).toBeCloseTo(-1, 2);
  });

  it("equals the output of the generator", () => {
    const outputDirectory = mkdtempSync(join(tmpdir(), "sounds-"));
    execFileSync(process.execPath, [
      "scripts/generateSounds.mjs",
      outputDirectory,
    ]);
    const generatedWav = readWav(name, outputDirectory);
    rmSync(outputDirectory, { recursive: true });

    expect(generatedWav.equals(readWav(name))).toBe(true);
  });
});

describe("siren", () => {
  it.each([
    ["wail", 0, 800],
    ["wail", 0.99, 1250],
    ["wail", 1.99, 1700],
    ["yelp", 4.14, 1700],
    ["yelp", 4.29, 800],
  ])("has its %s at %d s on %d Hz", (_, startSec, expectedHz) => {
    expect(getStrongestFrequencies("siren", startSec, 1)).toEqual([expectedHz]);
  });

  it("has harmonics in the most audible band", () => {
    expect(getStrongestFrequencies("siren", 0, 3)).toEqual([800, 2400, 4000]);
  });

  it("continues its waveform across the loop point", () => {
    const samples = readSamples("siren");

    // At a rising zero crossing, a continuous waveform has odd symmetry.
    const residuals = [1, 2, 3, 4, 5].map(
      (offset) => samples[offset] + samples.at(-offset),
    );

    expect(getPeak([samples[0], ...residuals])).toBeLessThan(0.005);
  });
});

describe("whistle", () => {
  it("has two tones near 3 kHz", () => {
    expect(getStrongestFrequencies("whistle", 0.5, 2).sort()).toEqual([
      2900, 3150,
    ]);
  });

  it("has three 1 s blasts and a pause", () => {
    const samples = readSamples("whistle");
    const blockLength = SAMPLE_RATE_HZ / 10;

    const envelope = Array.from(
      { length: samples.length / blockLength },
      (_, index) =>
        getPeak(samples.slice(index * blockLength, (index + 1) * blockLength)) >
        0.5
          ? "1"
          : "0",
    ).join("");

    expect(envelope).toBe("111111111100011111111110001111111111000000000000");
  });

  it("is silent on both sides of the loop point", () => {
    const samples = readSamples("whistle");

    expect([samples.at(-1), samples[0]]).toEqual([0, 0]);
  });
});
