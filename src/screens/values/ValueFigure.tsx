import type {ResultValue} from '../../api/types.generated';
import {Text} from '../../components';

interface ValueFigureProps {
  value: ResultValue;
  variant: 'display' | 'figure' | 'bodyStrong';
}

const MAX_FIGURE_LENGTH = 14;

/** The lab's text with its unit. A description is too long for a large `variant`. */
export function ValueFigure({
  value: {valueText, unit},
  variant,
}: ValueFigureProps) {
  return (
    <Text
      variant={valueText.length > MAX_FIGURE_LENGTH ? 'bodyStrong' : variant}>
      {valueText}
      {unit ? (
        <Text
          variant={
            variant === 'bodyStrong' ? 'caption' : 'secondary'
          }>{` ${unit}`}</Text>
      ) : null}
    </Text>
  );
}
