import type {PropsWithChildren} from 'react';

interface SystemSheetProps extends PropsWithChildren {
  title: string;
  /** Shown instead of `title`. */
  heading?: string;
  onClose: () => void;
}

/** The frame of everything that the operating system would draw over the app. */
export function SystemSheet({
  title,
  heading = title,
  onClose,
  children,
}: SystemSheetProps) {
  return (
    <div className="system-overlay">
      <div className="system-sheet" role="dialog" aria-label={title}>
        <div className="row">
          <h2>{heading}</h2>
          <button type="button" aria-label="Close" onClick={onClose}>
            ✕
          </button>
        </div>
        {children}
      </div>
    </div>
  );
}
