import { splitByMatches } from './searchHighlight';

describe('splitByMatches', () => {
  it.each([
    ['Zoë Müller', 'mul', 'Zoë [Mül]ler'],
    ['Ana de la Cruz', 'cruz ana', '[Ana] de la [Cruz]'],
    ['Hans Strauß Jr', 'strauss', 'Hans [Strauß] Jr'],
    ['Jose\u0301 Sol', 'jose', '[Jose\u0301] Sol'],
    ['🎸 Łukasz', 'luk', '🎸 [Łuk]asz'],
    ['Anna Berg', 'ann nna', '[Anna] Berg'],
    ['Anna Berg', '.*', 'Anna Berg'],
  ])('splits %s by "%s" into %s', (text, query, expectedMarkup) => {
    const markup = splitByMatches(text, query)
      .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
      .join('');

    expect(markup).toBe(expectedMarkup);
  });
});
