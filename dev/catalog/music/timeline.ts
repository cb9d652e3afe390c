import type { Composition, Phrase } from './composition';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface PatternEvent extends TimeRange {
  symbol: string;
}

const STEPS_PER_BAR = 8;
const STEPS_PER_BEAT = 2;
const REVERB_TAIL_MS = 2_500;

function getStepTimeMs({ beatsPerMinute, style }: Composition, stepIndex: number): number {
  const offbeatPosition = style === 'swing' ? 2 / 3 : 1 / 2;
  const beatPosition =
    Math.floor(stepIndex / STEPS_PER_BEAT) + (stepIndex % STEPS_PER_BEAT) * offbeatPosition;
  return Math.round((beatPosition * 60_000) / beatsPerMinute);
}

function countBars(phrases: Phrase[]): number {
  return phrases.flatMap((phrase) => phrase.chords).length;
}

export function getDurationMs(composition: Composition): number {
  const stepCount = countBars(composition.phrases) * STEPS_PER_BAR;
  return getStepTimeMs(composition, stepCount) + REVERB_TAIL_MS;
}

/** Times the symbols of a `pattern` in the notation of `Phrase.melody`, starting at `barIndex`. */
export function schedulePattern(
  composition: Composition,
  pattern: string,
  barIndex: number,
): PatternEvent[] {
  return [...pattern.replaceAll('|', '').matchAll(/\w-*/g)].map((match) => {
    const stepIndex = barIndex * STEPS_PER_BAR + match.index;
    return {
      symbol: match[0].charAt(0),
      startMs: getStepTimeMs(composition, stepIndex),
      endMs: getStepTimeMs(composition, stepIndex + match[0].length),
    };
  });
}

export function scheduleMelody(
  composition: Composition,
): { phrase: Phrase; events: PatternEvent[] }[] {
  return composition.phrases.map((phrase, phraseIndex) => {
    const barIndex = countBars(composition.phrases.slice(0, phraseIndex));
    return { phrase, events: schedulePattern(composition, phrase.melody ?? '', barIndex) };
  });
}
