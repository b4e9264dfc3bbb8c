/// <reference types="vite/types/importMeta.d.ts" />
import type {ComponentType} from 'react';

import type {PreviewProps} from './SystemOverlays';

/** Each file in `sections/` default-exports one `<section>` of the panel. */
const sections = import.meta.glob<ComponentType<PreviewProps>>(
  './sections/*.tsx',
  {eager: true, import: 'default'},
);

/** The controls beside the phone. The style sheet hides them in a narrow window. */
export function Panel({services}: PreviewProps) {
  return (
    <aside className="panel" aria-label="Preview controls">
      {Object.entries(sections).map(([path, Section]) => (
        <Section key={path} services={services} />
      ))}
    </aside>
  );
}
