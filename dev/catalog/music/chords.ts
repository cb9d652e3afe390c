/** Pitches are MIDI note numbers. */
export interface Chord {
  rootPitch: number;
  voicePitches: [number, number, number, number];
}

/** The voicings share one register below the melody, so each voice moves by a third at most. */
export const CHORDS = {
  C: { rootPitch: 36, voicePitches: [52, 55, 60, 64] },
  Cmaj7: { rootPitch: 36, voicePitches: [52, 55, 59, 64] },
  Dm7: { rootPitch: 38, voicePitches: [53, 57, 60, 65] },
  Em7: { rootPitch: 40, voicePitches: [52, 55, 59, 62] },
  Fmaj7: { rootPitch: 41, voicePitches: [53, 57, 60, 64] },
  G: { rootPitch: 43, voicePitches: [50, 55, 59, 62] },
  G7: { rootPitch: 43, voicePitches: [53, 55, 59, 62] },
  Am7: { rootPitch: 45, voicePitches: [52, 55, 60, 64] },
  A7: { rootPitch: 45, voicePitches: [52, 55, 61, 64] },
} satisfies Record<string, Chord>;

export type ChordName = keyof typeof CHORDS;
