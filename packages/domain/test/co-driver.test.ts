import { expect, test } from 'vitest';
import { coDriverTerms } from '../src/proposing/de/co-driver';

test.each([
  [['Auflage 21'], true, false],
  [['Es gelten die Auflagen Nr. 21 und 36.'], true, true],
  [['Ein Beifahrer sagt die Auflagen an.'], true, false],
  [['RGST Nr. 21', 'Der Einsatz eines digitalen\nBeifahrers ist zulässig.'], true, true],
  [['Auflage 21', 'Ein elektronischer Beifahrer ist unzulässig.'], true, false],
  [['Auflage 21', 'Auflage 36: Brücke im Alleingang befahren.'], true, false],
  [['Bauwerk Nr. 21 mittig befahren.', 'Spiegel auf der Beifahrerseite einklappen.'], false, false],
])('%j', (texts, isRequired, allowsDigital) => {
  expect(coDriverTerms(texts.map((text) => ({ text })))).toEqual({ isRequired, allowsDigital });
});
