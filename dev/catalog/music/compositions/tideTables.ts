import type { Composition } from '../composition';

export const TIDE_TABLES: Composition = {
  id: 'tide-tables',
  style: 'ballad',
  beatsPerMinute: 106,
  transposeSemitones: 2,
  hiResSampleRateHz: 96_000,
  wordSeparator: '',
  phrases: [
    { chords: ['Fmaj7', 'G'] },
    {
      chords: ['C', 'Am7'],
      melody: 'GAc-ccde|edcAA--.',
      lyric: '朝--の 港---に 風--が 吹-く',
      phoneticText: 'asa no minato ni kaze ga fuku',
      translation: 'Wind blows through the morning harbour',
    },
    {
      chords: ['Fmaj7', 'G'],
      melody: 'Acd-eege|ddBAG--.',
      lyric: '白--い か-も-め-が 輪-を 描--く',
      phoneticText: 'shiroi kamome ga wa o egaku',
      translation: 'White gulls draw circles in the sky',
    },
    {
      chords: ['C', 'Am7'],
      melody: 'GAc-ccde|egage--.',
      lyric: '古--い 時-計--が 時--を 打-つ',
      phoneticText: 'furui tokei ga toki o utsu',
      translation: 'An old clock strikes the hour',
    },
    {
      chords: ['Dm7', 'G'],
      melody: 'dde-ddcA|GABdd--.',
      lyric: '君--の 便--り-を 待-ち-な-が-ら',
      phoneticText: 'kimi no tayori o machinagara',
      translation: 'While I wait for word from you',
    },
    {
      chords: ['Fmaj7', 'G'],
      melody: 'aag-aage|ggedd--.',
      lyric: '満-ち-て 引-い-て-は ま-た 満-ち-る',
      phoneticText: 'michite hiite wa mata michiru',
      translation: 'The tide comes in, goes out, comes in again',
    },
    {
      chords: ['Em7', 'Am7'],
      melody: 'eeg-ggde|eedcc--.',
      lyric: '波--の 向-こ-う-に 陽-が 昇--る',
      phoneticText: 'nami no mukō ni hi ga noboru',
      translation: 'The sun rises beyond the waves',
    },
    {
      chords: ['Fmaj7', 'Em7'],
      melody: 'Acd-eega|ggede--.',
      lyric: '潮--見-表- に-は な-い 明--日',
      phoneticText: 'shiomihyō ni wa nai ashita',
      translation: 'A tomorrow that no tide table shows',
    },
    {
      chords: ['Dm7', 'G', 'C'],
      melody: 'dde-ddcA|G-A-d-d-|c-----..',
      lyric: '君--と ふ-た-り-で 見-に 行-こ-う',
      phoneticText: 'kimi to futari de mi ni yukō',
      translation: 'Let’s go and see it together',
    },
  ],
};
