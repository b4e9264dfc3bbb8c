import {Notice, Text, useAnnouncement} from '../../../components';

/** A failure of the main action, shown above it. Its size is capped to leave room for the step. */
export function FooterError({message}: {message: string}) {
  useAnnouncement(message);
  return (
    <Notice tone="error">
      <Text variant="secondary" color="error" maxFontSizeMultiplier={1.3}>
        {message}
      </Text>
    </Notice>
  );
}
