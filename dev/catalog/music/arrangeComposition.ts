import { CHORDS, type Chord } from './chords';
import type { Composition } from './composition';
import type { InstrumentName } from './instruments';
import { scheduleMelody, schedulePattern, type PatternEvent, type TimeRange } from './timeline';

export interface Note extends TimeRange {
  instrumentName: InstrumentName;
  /** MIDI note number. */
  pitch: number;
  /** From -1 (left) to 1 (right). */
  pan: number;
}

type Voice = Pick<Note, 'pitch' | 'pan'>;
type VoicesBySymbol = Record<string, Voice[]>;
type Accompaniment = [instrumentName: InstrumentName, barPattern: string][];

/** The symbols of these patterns are the keys that `getChordVoices` returns. */
const ACCOMPANIMENTS: Record<Composition['style'], Accompaniment> = {
  ballad: [
    ['pad', 'x-------'],
    ['keys', '12342343'],
    ['bass', 'r--rf---'],
    ['kick', 'k...k...'],
    ['shaker', '..s...s.'],
  ],
  pop: [
    ['pad', 'x-------'],
    ['keys', 'x-3x-24-'],
    ['bass', 'r-.rr-f-'],
    ['kick', 'k.k.k.k.'],
    ['shaker', '.s.s.s.s'],
  ],
  swing: [
    ['keys', 'x-.x--..'],
    ['bass', 'r-f-o-f-'],
    ['shaker', 's.sss.ss'],
  ],
};

const FINAL_BAR: Accompaniment = [
  ['pad', 'x-------'],
  ['keys', 'x-------'],
  ['bass', 'r-------'],
];

const MELODY_PITCHES = { G: 67, A: 69, B: 71, c: 72, d: 74, e: 76, f: 77, g: 79, a: 81 };
const MELODY_VOICES: VoicesBySymbol = Object.fromEntries(
  Object.entries(MELODY_PITCHES).map(([symbol, pitch]) => [symbol, [{ pitch, pan: 0 }]]),
);

const FIFTH_SEMITONES = 7;
const OCTAVE_SEMITONES = 12;
const KICK_PITCH = 33;
const SHAKER_PITCH = 24;

function getChordVoices({ rootPitch, voicePitches }: Chord): VoicesBySymbol {
  const voices = voicePitches.map((pitch, index) => ({ pitch, pan: index % 2 ? 0.4 : -0.4 }));
  return {
    ...Object.fromEntries(voices.map((voice, index) => [index + 1, [voice]])),
    x: voices,
    r: [{ pitch: rootPitch, pan: 0 }],
    f: [{ pitch: rootPitch + FIFTH_SEMITONES, pan: 0 }],
    o: [{ pitch: rootPitch + OCTAVE_SEMITONES, pan: 0 }],
    k: [{ pitch: KICK_PITCH, pan: 0 }],
    s: [{ pitch: SHAKER_PITCH, pan: 0.25 }],
  };
}

function buildNotes(
  instrumentName: InstrumentName,
  events: PatternEvent[],
  voices: VoicesBySymbol,
): Note[] {
  return events.flatMap(({ symbol, ...timeRange }) => {
    if (!voices[symbol]) throw new Error(`pattern symbol "${symbol}" has no pitch`);
    return voices[symbol].map((voice) => ({ instrumentName, ...timeRange, ...voice }));
  });
}

export function arrangeComposition(composition: Composition): Note[] {
  const chordNames = composition.phrases.flatMap((phrase) => phrase.chords);
  const accompanimentNotes = chordNames.flatMap((chordName, barIndex) => {
    const isFinalBar = barIndex === chordNames.length - 1;
    const accompaniment = isFinalBar ? FINAL_BAR : ACCOMPANIMENTS[composition.style];
    const voices = getChordVoices(CHORDS[chordName]);
    return accompaniment.flatMap(([instrumentName, barPattern]) =>
      buildNotes(instrumentName, schedulePattern(composition, barPattern, barIndex), voices),
    );
  });
  const melodyEvents = scheduleMelody(composition).flatMap(({ events }) => events);

  return [...accompanimentNotes, ...buildNotes('lead', melodyEvents, MELODY_VOICES)].map(
    (note) => ({
      ...note,
      pitch: note.pitch + composition.transposeSemitones,
    }),
  );
}
