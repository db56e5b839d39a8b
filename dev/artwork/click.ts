import {writeProjectFile} from './files';

const SAMPLE_RATE = 44_100;
const BYTES_PER_SAMPLE = 2;
const PEAK = 0.85 * 0x7fff;
const ATTACK_S = 0.0005;

/** Mostly silence, so that a player which drops its last buffer loses nothing. */
const LENGTH_S = 0.1;

/** A wood block, pitched where small speakers are loud and splashing is not. */
const PARTIALS = [
  {hz: 1250, level: 0.45, decayS: 0.009},
  {hz: 2300, level: 1, decayS: 0.006},
  {hz: 3900, level: 0.4, decayS: 0.003},
];

const levelAt = (timeS: number) =>
  Math.min(1, timeS / ATTACK_S) *
  PARTIALS.reduce(
    (sum, {hz, level, decayS}) =>
      sum +
      level * Math.exp(-timeS / decayS) * Math.sin(2 * Math.PI * hz * timeS),
    0,
  );

function synthesise() {
  const levels = Array.from({length: LENGTH_S * SAMPLE_RATE}, (_, index) =>
    levelAt(index / SAMPLE_RATE),
  );
  const gain = PEAK / Math.max(...levels.map(Math.abs));
  const pcm = Buffer.alloc(levels.length * BYTES_PER_SAMPLE);
  levels.forEach((level, index) =>
    pcm.writeInt16LE(Math.round(level * gain), index * BYTES_PER_SAMPLE),
  );
  return pcm;
}

function riffChunk(id: string, ...parts: Buffer[]) {
  const body = Buffer.concat(parts);
  const header = Buffer.alloc(8);
  header.write(id);
  header.writeUInt32LE(body.length, 4);
  return Buffer.concat([header, body]);
}

function monoWav(pcm: Buffer) {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0); // uncompressed
  format.writeUInt16LE(1, 2); // channels
  format.writeUInt32LE(SAMPLE_RATE, 4);
  format.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 8);
  format.writeUInt16LE(BYTES_PER_SAMPLE, 12);
  format.writeUInt16LE(BYTES_PER_SAMPLE * 8, 14);
  return riffChunk(
    'RIFF',
    Buffer.from('WAVE'),
    riffChunk('fmt ', format),
    riffChunk('data', pcm),
  );
}

export function writeClick() {
  // Android packages this folder as resources, which is why it is named `raw`.
  writeProjectFile('src/assets/sounds/raw/click.wav', monoWav(synthesise()));
}
