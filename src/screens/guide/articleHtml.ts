// Converts an article's HTML to blocks of styled text. The server has already reduced it to a few
// closed elements and decoded its named character references, so a full HTML parser is not needed.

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

interface OpenElement {
  name: string;
  href?: string;
  childCount: number;
}

const TOKEN = /<(\/?)([a-z][a-z0-9]*)([^<>]*)>|([^<]+)/gi;
const SAFE_HREF = /\bhref="((?:https:\/\/|mailto:|tel:)[^"]+)"/i;
const BLOCK_ELEMENT = /^(p|div|h[1-6]|ul|ol|li|blockquote|table|tr)$/;
const ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&#34;': '"',
  '&#39;': "'",
  '&#13;': ' ',
};
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

const decodeEntities = (text: string) =>
  text.replace(/&#?\w+;/g, entity => ENTITIES[entity] ?? entity);

/** Plain digits would turn 10³ into 103. */
const convertToSuperscript = (text: string) =>
  text
    .replace(/\d/g, digit => SUPERSCRIPT_DIGITS[Number(digit)])
    .replace(/[-−]/g, '⁻');

class ArticleBuilder {
  readonly blocks: TextBlock[] = [];
  private readonly openElements: OpenElement[] = [];
  private block?: TextBlock;
  private pendingMarker?: string;

  openElement(name: string, attributes: string) {
    if (name === 'br') {
      this.appendSpan('\n');
      return;
    }
    const parent = this.openElements[this.openElements.length - 1];
    const ordinal = parent ? ++parent.childCount : 1;
    if (BLOCK_ELEMENT.test(name)) {
      this.block = undefined;
    }
    if (name === 'li') {
      this.pendingMarker = parent?.name === 'ol' ? `${ordinal}.` : '•';
    } else if ((name === 'td' || name === 'th') && ordinal > 1) {
      this.appendSpan(' · ');
    }
    const href = name === 'a' ? SAFE_HREF.exec(attributes)?.[1] : undefined;
    this.openElements.push({
      name,
      href: href && decodeEntities(href),
      childCount: 0,
    });
  }

  closeElement(name: string) {
    const index = this.openElements
      .map(element => element.name)
      .lastIndexOf(name);
    if (index >= 0) {
      this.openElements.length = index;
    }
    if (BLOCK_ELEMENT.test(name)) {
      this.block = undefined;
    }
  }

  appendText(html: string) {
    if (!this.isInside(/^(script|style)$/)) {
      const text = decodeEntities(html).replace(/[ \t\r\n]+/g, ' ');
      this.appendSpan(
        this.isInside(/^sup$/) ? convertToSuperscript(text) : text,
      );
    }
  }

  private appendSpan(spanText: string) {
    const previousText = this.block?.spans[this.block.spans.length - 1].text;
    const text =
      previousText === undefined
        ? spanText.trimStart()
        : /\s$/.test(previousText)
        ? spanText.replace(/^ /, '')
        : spanText;
    if (text === '') {
      return;
    }
    this.block ??= this.startBlock();
    this.block.spans.push({
      text,
      isBold: this.isInside(/^(strong|b|th)$/),
      isItalic: this.isInside(/^(em|i)$/),
      href: this.openElements.find(element => element.href)?.href,
    });
  }

  private startBlock(): TextBlock {
    const bodyKind = this.isInside(/^blockquote$/) ? 'quote' : 'paragraph';
    const block: TextBlock = {
      kind: this.isInside(/^h[1-6]$/) ? 'heading' : bodyKind,
      spans: [],
      depth: this.openElements.filter(({name}) => name === 'li').length,
      marker: this.pendingMarker,
    };
    this.pendingMarker = undefined;
    this.blocks.push(block);
    return block;
  }

  private isInside(namePattern: RegExp): boolean {
    return this.openElements.some(({name}) => namePattern.test(name));
  }
}

/** Only `https`, `mailto` and `tel` links keep their `href`. */
export function parseArticle(html: string): TextBlock[] {
  const builder = new ArticleBuilder();
  for (const [, slash, name, attributes, text] of html.matchAll(TOKEN)) {
    if (text !== undefined) {
      builder.appendText(text);
    } else if (slash) {
      builder.closeElement(name.toLowerCase());
    } else {
      builder.openElement(name.toLowerCase(), attributes);
    }
  }
  return builder.blocks;
}

export function getPlainText(blocks: TextBlock[]): string {
  return blocks
    .map(block => block.spans.map(span => span.text).join(''))
    .join('\n');
}
