import {fontScale} from '../display';
import {downloadToComputer, type PreviewProps} from '../SystemOverlays';
import {useObservable} from '../useObservable';

const FONT_SCALES = [1, 1.3, 1.6, 2];

export default function Device({services}: PreviewProps) {
  const {appState, browser, files, network} = services;
  const isConnected = useObservable(network.isConnected);
  const visibility = useObservable(appState.visibility);
  const currentFontScale = useObservable(fontScale);
  const savedFile = useObservable(files.savedFiles).at(-1);
  const externalUrl = useObservable(browser.externalUrls).at(-1);

  function reinstallApp() {
    localStorage.clear();
    location.reload();
  }

  return (
    <section>
      <h2>Device</h2>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={!isConnected}
          onChange={({target}) => network.isConnected.setValue(!target.checked)}
        />
      </label>
      <label>
        App in the background
        <input
          type="checkbox"
          checked={visibility === 'background'}
          onChange={({target}) =>
            appState.visibility.setValue(
              target.checked ? 'background' : 'foreground',
            )
          }
        />
      </label>
      <label>
        Font size
        <select
          value={currentFontScale}
          onChange={({target}) => fontScale.setValue(Number(target.value))}>
          {FONT_SCALES.map(scale => (
            <option key={scale} value={scale}>
              {scale * 100}%
            </option>
          ))}
        </select>
      </label>
      {externalUrl && <p>Opened in another app: {externalUrl}</p>}
      {savedFile && (
        <button onClick={() => downloadToComputer(savedFile)}>
          Downloaded: {savedFile.name}
        </button>
      )}
      <button onClick={reinstallApp}>Reinstall the app</button>
    </section>
  );
}
