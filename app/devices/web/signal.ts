import type { Device } from '../../src/device';

const tones = { good: { hertz: 1400, seconds: 0.08 }, bad: { hertz: 220, seconds: 0.35 } };

let audio: AudioContext | undefined;

export const signal: Device['signal'] = (outcome) => {
  audio ??= new AudioContext();
  const tone = new OscillatorNode(audio, { frequency: tones[outcome].hertz });
  tone.connect(new GainNode(audio, { gain: 0.15 })).connect(audio.destination);
  tone.start();
  tone.stop(audio.currentTime + tones[outcome].seconds);
};
