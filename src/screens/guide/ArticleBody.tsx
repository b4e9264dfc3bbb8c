import {Text as NativeText, View} from 'react-native';

import {Column, Text} from '../../components';
import {createStyles, fonts, radii, spacing} from '../../theme';
import {useExternalLink} from '../branches/useExternalLink';
import type {TextBlock, TextSpan} from './articleHtml';

export function ArticleBody({blocks}: {blocks: TextBlock[]}) {
  return (
    <Column gap="sm">
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </Column>
  );
}

function Block({block: {kind, spans, depth, marker}}: {block: TextBlock}) {
  const styles = useStyles();
  const content = spans.map((span, index) => <Span key={index} span={span} />);
  if (kind === 'heading') {
    return (
      <Text role="heading" variant="heading" style={styles.heading}>
        {content}
      </Text>
    );
  }
  const indent = Math.max(0, depth - 1) * spacing.lg;
  return (
    <View
      style={[
        styles.block,
        kind === 'quote' && styles.quote,
        {marginLeft: indent},
      ]}>
      {depth > 0 && (
        <Text weight="bold" color="primaryText" style={styles.marker}>
          {marker}
        </Text>
      )}
      <Text style={styles.text}>{content}</Text>
    </View>
  );
}

/** A native `Text` inherits its block's font, which the themed one would reset. */
function Span({span: {text, isBold, isItalic, href}}: {span: TextSpan}) {
  const styles = useStyles();
  const openLink = useExternalLink();
  const style = [isItalic && styles.emphasis, isBold && styles.bold];
  if (!href) {
    return <NativeText style={style}>{text}</NativeText>;
  }
  return (
    <NativeText
      role="link"
      style={[style, styles.link]}
      onPress={() =>
        openLink(browser =>
          /^https:/i.test(href)
            ? browser.openWebPage(href)
            : browser.openUrl(href),
        )
      }>
      {text}
    </NativeText>
  );
}

const useStyles = createStyles(({colors}) => ({
  heading: {marginTop: spacing.md},
  block: {flexDirection: 'row', gap: spacing.xs},
  quote: {
    marginVertical: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  marker: {minWidth: spacing.lg, lineHeight: 24},
  text: {flex: 1, lineHeight: 24},
  bold: {fontFamily: fonts.bold},
  // The bundled font has no italic face.
  emphasis: {fontFamily: fonts.semibold},
  link: {color: colors.primaryText, textDecorationLine: 'underline'},
}));
