import type {PropsWithChildren} from 'react';

interface SystemSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** The frame of everything that the operating system would draw over the app. */
export function SystemSheet({title, onClose, children}: SystemSheetProps) {
  return (
    <div className="system-overlay">
      <div className="system-sheet" role="dialog" aria-label={title}>
        <div className="row">
          <h2>{title}</h2>
          <button type="button" onClick={onClose}>
            Close
          </button>
        </div>
        {children}
      </div>
    </div>
  );
}
