import {Text, type TextProps} from '../../components';
import {typography} from '../../theme';

const LONG_WORD = /\S{16}/;
/** The size at which "Electrocardiograma" fits a card at 320 points. */
const LONG_WORD_MAX_FONT_SIZE = 27;

interface StudyNameProps extends Pick<TextProps, 'role'> {
  name: string;
  variant: 'heading' | 'bodyStrong';
}

/** A name with a long word scales less, so that the word does not break. */
export function StudyName({name, ...props}: StudyNameProps) {
  const scaleLimit = LONG_WORD.test(name) && {
    maxFontSizeMultiplier:
      LONG_WORD_MAX_FONT_SIZE / typography[props.variant].fontSize,
  };
  return (
    <Text {...props} {...scaleLimit}>
      {name}
    </Text>
  );
}
