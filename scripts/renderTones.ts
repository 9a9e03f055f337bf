import { writeFileSync } from 'node:fs';
import times from 'lodash/times';
import type { AlertName } from '../src/platform/alertPlayer';

const SAMPLE_RATE_HZ = 22_050;
/** Removes the click at each end of a note. */
const FADE_MS = 6;

/** A frequency of 0 is a rest. */
type Note = [frequencyHz: number, durationMs: number];

const repeatNotes = (count: number, ...notes: Note[]) => times(count, () => notes).flat();

/** A Bluetooth headset drops the start of a sound while it wakes. */
const LEAD_IN: Note = [0, 120];

/** Each has its own rhythm, and lies above the wind and engine noise in a helmet. */
const TONES: Record<AlertName, Note[]> = {
  leanUnderLoad: repeatNotes(8, [2350, 100], [0, 60]),
  coolantHot: repeatNotes(2, [1320, 380], [990, 380]),
  dataLost: repeatNotes(2, [1175, 140], [785, 200], [0, 250]),
  recordingStopped: repeatNotes(1, [1570, 220], [1245, 220], [1045, 220], [785, 750]),
  mark: repeatNotes(1, [1320, 70], [1760, 130]),
};

/** The third harmonic makes a note louder for the same peak. */
function renderNote([frequencyHz, durationMs]: Note): number[] {
  return times((durationMs * SAMPLE_RATE_HZ) / 1000, (index) => {
    const elapsedMs = (1000 * index) / SAMPLE_RATE_HZ;
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    const gain = Math.min(1, elapsedMs / FADE_MS, (durationMs - elapsedMs) / FADE_MS);
    return gain * (Math.sin(phase) + Math.sin(3 * phase) / 3);
  });
}

/** Mono, 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const headerByteCount = 44;
  const file = Buffer.alloc(headerByteCount + 2 * samples.length);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(2 * SAMPLE_RATE_HZ, 28); // Bytes per second
  file.writeUInt16LE(2, 32); // Bytes per sample
  file.writeUInt16LE(16, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * 32_767), headerByteCount + 2 * index),
  );
  return file;
}

for (const [name, notes] of Object.entries(TONES)) {
  writeFileSync(`assets/tones/${name}.wav`, encodeWav([LEAD_IN, ...notes].flatMap(renderNote)));
}
