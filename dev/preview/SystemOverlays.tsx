import {useEffect} from 'react';

import type {FakeServices} from '../fakes';
import type {FakeFile} from '../fakes/files';
import {NotificationBanner} from './NotificationBanner';
import {SystemSheet} from './SystemSheet';
import {useObservable} from './useObservable';

export interface PreviewProps {
  services: FakeServices;
}

export function SystemOverlays({services}: PreviewProps) {
  return (
    <>
      <StatusBar services={services} />
      <NotificationBanner services={services} />
      <InAppBrowser services={services} />
      <ShareSheet services={services} />
      <BiometricPrompt services={services} />
    </>
  );
}

function StatusBar({services}: PreviewProps) {
  const isConnected = useObservable(services.network.isConnected);
  return (
    <div className="status-bar" aria-hidden>
      9:41
      <svg width="66" height="13" viewBox="0 0 66 13">
        <g opacity={isConnected ? 1 : 0.35}>
          <path d="M0 8h3v4H0zM4.5 6h3v6h-3zM9 3.5h3V12H9zM13.5 1h3v11h-3z" />
          <path d="M29.5 12.5 22 4a11 11 0 0 1 15 0z" />
        </g>
        <rect x="43" y="1" width="20" height="11" rx="3" />
        <rect x="64" y="4.5" width="1.5" height="4" rx="0.75" />
      </svg>
    </div>
  );
}

function InAppBrowser({services}: PreviewProps) {
  const page = useObservable(services.browser.page);

  // A framed page cannot follow the app's URL scheme, so it posts the redirect.
  useEffect(() => {
    function handleMessage({data}: MessageEvent) {
      if (data?.type === 'aclara:redirect') {
        page?.close('returned');
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [page]);

  return (
    page && (
      <SystemSheet
        title="Browser"
        heading={new URL(page.url).hostname}
        onClose={() => page.close('dismissed')}>
        {page.kind === 'payment' ? (
          <iframe title="Page" data-testid="in-app-browser" src={page.url} />
        ) : (
          // Other sites refuse to be framed.
          <p>
            <a href={page.url} target="_blank" rel="noreferrer">
              {page.url}
            </a>
          </p>
        )}
      </SystemSheet>
    )
  );
}

export function downloadToComputer({bytes, contentType, name}: FakeFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], {type: contentType}));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function ShareSheet({services}: PreviewProps) {
  const {shareOffer} = services.files;
  const offer = useObservable(shareOffer);
  return (
    offer && (
      <SystemSheet
        title="Share sheet"
        onClose={() => shareOffer.setValue(null)}>
        {'file' in offer ? (
          <>
            <p>
              <strong>{offer.file.name}</strong>
              <br />
              {offer.file.contentType} ·{' '}
              {Math.ceil(offer.file.bytes.length / 1000)} kB
            </p>
            <button onClick={() => downloadToComputer(offer.file)}>
              Save to this computer
            </button>
          </>
        ) : (
          <p>{offer.text}</p>
        )}
      </SystemSheet>
    )
  );
}

function BiometricPrompt({services}: PreviewProps) {
  const prompt = useObservable(services.biometrics.prompt);
  return (
    prompt && (
      <SystemSheet title="Biometric check" onClose={() => prompt.answer(false)}>
        <p>{prompt.title}</p>
        <button onClick={() => prompt.answer(true)}>Authenticate</button>
      </SystemSheet>
    )
  );
}
