import {createStyles, radii, spacing} from '../theme';
import {Button, type ButtonProps} from './Button';

/** A tab's main action. The list below it needs `hasFloatingButton`. */
export function FloatingButton(props: Omit<ButtonProps, 'style'>) {
  const styles = useStyles();
  return <Button {...props} style={styles.button} />;
}

const useStyles = createStyles(({shadows}) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    maxWidth: '90%',
    paddingHorizontal: 20,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
}));
