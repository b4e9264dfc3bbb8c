import fc from 'fast-check';

import {getPlainText, parseArticle} from './articleHtml';

const parseText = (html: string) => getPlainText(parseArticle(html));

it('splits headings, paragraphs and quotes into blocks', () => {
  const blocks = parseArticle(
    '<h2>Uno</h2>\n<p>Dos</p>\n<blockquote><p>Tres</p></blockquote>Cuatro',
  );
  expect(blocks.map(block => block.kind)).toEqual([
    'heading',
    'paragraph',
    'quote',
    'paragraph',
  ]);
});

it('numbers an ordered list around a nested one', () => {
  const blocks = parseArticle(
    '<ol>\n<li><p>Uno</p><ul><li>Nota</li></ul></li>\n<li>Dos</li></ol>',
  );
  expect(blocks.map(({marker, depth}) => [marker, depth])).toEqual([
    ['1.', 1],
    ['•', 2],
    ['2.', 1],
  ]);
});

it('combines nested inline styles', () => {
  const [{spans}] = parseArticle(
    '<a href="https://example.com/?a=1&amp;b=2"><b><em>Agua</em></b></a>',
  );
  expect(spans).toEqual([
    {
      text: 'Agua',
      isBold: true,
      isItalic: true,
      href: 'https://example.com/?a=1&b=2',
    },
  ]);
});

it('collapses white space and keeps line breaks', () => {
  expect(parseText('<p>\n Toma <b> agua</b>\n simple<br/> hoy</p>')).toBe(
    'Toma agua simple\nhoy',
  );
});

it('decodes each character reference once', () => {
  expect(parseText('&lt;b&gt; &amp;lt; &#34;5&#39;')).toBe('<b> &lt; "5\'');
});

it('keeps an exponent apart from its base', () => {
  expect(parseText('10<sup>3</sup>/µL')).toBe('10³/µL');
});

it('shows each table row as one line', () => {
  expect(
    parseText(
      '<table><tr><th>A</th><th>B</th></tr><tr><td>1</td><td>2</td></tr></table>',
    ),
  ).toBe('A · B\n1 · 2');
});

it.each(['javascript', 'http', 'intent', 'aclara'])(
  'drops a link with the %s scheme',
  scheme => {
    expect(
      parseArticle(`<a href="${scheme}://example.com">Enlace</a>`)[0].spans[0]
        .href,
    ).toBeUndefined();
  },
);

it("drops a script's content", () => {
  expect(parseText('Agua<script>alert(1)</script>')).toBe('Agua');
});

it('returns no empty block for any sequence of fragments', () => {
  const fragment = fc.constantFrom(
    '<p>',
    '</p>',
    '<li>',
    '</ul>',
    '<td>',
    '<br>',
    '<a href="',
    '>',
    '<',
    '&',
    ' ',
    'a',
  );
  fc.assert(
    fc.property(fc.array(fragment, {size: 'medium'}), fragments =>
      parseArticle(fragments.join('')).every(
        block => getPlainText([block]).trim() !== '',
      ),
    ),
    {seed: 1},
  );
});
