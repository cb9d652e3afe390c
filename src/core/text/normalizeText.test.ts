import { normalizeText } from './normalizeText';

test.each([
  ['case', 'Harbour LIGHTS', 'harbour lights'],
  ['accents', 'Beyoncé Mötley', 'beyonce motley'],
  ['decomposed accents', 'Cafe\u0301', 'Café'],
  ['letters without a decomposition', 'Røyksopp Straße', 'royksopp strasse'],
  ['the Turkish dotted capital', 'İstanbul', 'istanbul'],
  ['apostrophes', 'Don’t', 'dont'],
  ['straight apostrophes', "Don't", 'dont'],
  ['full-width Latin', 'ＲＯＯＭ　５０４', 'room 504'],
  ['half-width katakana', 'ｶﾞﾗｽ', 'ガラス'],
  ['katakana against hiragana', 'ヴァイオリン', 'ゔぁいおりん'],
])('ignores %s', (_difference, text, equivalentText) => {
  expect(normalizeText(text)).toBe(normalizeText(equivalentText));
});

test('keeps voiced and unvoiced kana apart', () => {
  expect(normalizeText('ガラス')).not.toBe(normalizeText('カラス'));
});
