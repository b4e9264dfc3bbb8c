import {DomUtils, ElementType, parseDocument} from 'htmlparser2';

export interface TextSpan {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  href?: string;
}

export interface TextBlock {
  kind: 'heading' | 'paragraph' | 'quote';
  spans: TextSpan[];
  /** The number of lists around the block. */
  depth: number;
  /** The bullet or number of a list item's first block. */
  marker?: string;
}

type HtmlNode = ReturnType<typeof parseDocument>['children'][number];
type HtmlElement = Extract<HtmlNode, {attribs: unknown}>;

/** What an element passes on to the text inside it. */
type TextStyle = Omit<TextSpan, 'text'> &
  Pick<TextBlock, 'kind' | 'depth'> & {isSuperscript?: boolean};

const SAFE_HREF = /^(https:\/\/|mailto:|tel:)/i;
const BLOCK_ELEMENT = /^(p|div|h[1-6]|ul|ol|li|blockquote|table|tr)$/;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Plain digits would turn 10³ into 103. */
const convertToSuperscript = (text: string) =>
  text
    .replace(/\d/g, digit => SUPERSCRIPT_DIGITS[Number(digit)])
    .replace(/[-−]/g, '⁻');

function inheritStyle(
  {name, attribs}: HtmlElement,
  style: TextStyle,
): TextStyle {
  switch (name) {
    case 'a':
      return SAFE_HREF.test(attribs.href)
        ? {...style, href: attribs.href}
        : style;
    case 'b':
    case 'strong':
    case 'th':
      return {...style, isBold: true};
    case 'em':
    case 'i':
      return {...style, isItalic: true};
    case 'sup':
      return {...style, isSuperscript: true};
    case 'li':
      return {...style, depth: style.depth + 1};
    case 'blockquote':
      return {...style, kind: 'quote'};
    default:
      return /^h[1-6]$/.test(name) ? {...style, kind: 'heading'} : style;
  }
}

/** Converts an article's HTML to blocks of styled text. Only HTTPS, mail and phone links survive. */
export function parseArticle(html: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  let block: TextBlock | undefined;
  let pendingMarker: string | undefined;

  function appendText(rawText: string, style: TextStyle) {
    const {kind, depth, isSuperscript, ...spanStyle} = style;
    const followsSpace = /\s$/.test(
      block?.spans[block.spans.length - 1].text ?? '',
    );
    const text = block
      ? rawText.replace(/^ /, followsSpace ? '' : ' ')
      : rawText.trimStart();
    if (text === '') {
      return;
    }
    if (!block) {
      block = {kind, depth, marker: pendingMarker, spans: []};
      blocks.push(block);
      pendingMarker = undefined;
    }
    block.spans.push({
      ...spanStyle,
      text: isSuperscript ? convertToSuperscript(text) : text,
    });
  }

  function appendElement(
    element: HtmlElement,
    style: TextStyle,
    ordinal: number,
  ) {
    const {name, parent} = element;
    if (name === 'br') {
      appendText('\n', style);
    } else if (name === 'li') {
      const isOrdered =
        parent && DomUtils.isTag(parent) && parent.name === 'ol';
      pendingMarker = isOrdered ? `${ordinal}.` : '•';
    } else if ((name === 'td' || name === 'th') && ordinal > 1) {
      appendText(' · ', style);
    }
    const isBlock = BLOCK_ELEMENT.test(name);
    if (isBlock) {
      block = undefined;
    }
    appendNodes(element.children, inheritStyle(element, style));
    if (isBlock) {
      block = undefined;
    }
  }

  // Scripts, styles and comments have other node types, so they are skipped.
  function appendNodes(nodes: HtmlNode[], style: TextStyle) {
    let elementCount = 0;
    for (const node of nodes) {
      if (node.type === ElementType.Text) {
        appendText(node.data.replace(/[ \t\r\n]+/g, ' '), style);
      } else if (node.type === ElementType.Tag) {
        appendElement(node, style, ++elementCount);
      }
    }
  }

  appendNodes(parseDocument(html).children, {
    kind: 'paragraph',
    depth: 0,
    isBold: false,
    isItalic: false,
  });
  return blocks;
}

export function getPlainText(blocks: TextBlock[]): string {
  return blocks
    .map(block => block.spans.map(span => span.text).join(''))
    .join('\n');
}
