import {createRoot} from 'react-dom/client';

import App from '../App';
import {i18n} from '../src/i18n';
import {createFakeServices} from './fakes';
import {AutomationBridge} from './preview/AutomationBridge';
import {emulatePhoneDisplay} from './preview/display';
import {Panel} from './preview/Panel';
import {PreviewDatePicker} from './preview/PreviewDatePicker';
import {PreviewPdfView} from './preview/PreviewPdfView';
import {SystemOverlays} from './preview/SystemOverlays';

const services = {
  ...createFakeServices({
    apiUrl: `${location.origin}/server`,
    backingStorage: localStorage,
    languageTags: [...navigator.languages],
  }),
  DatePicker: PreviewDatePicker,
  PdfView: PreviewPdfView,
};

emulatePhoneDisplay();
i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

createRoot(document.getElementById('app')!).render(
  <App services={services}>
    <AutomationBridge services={services} />
  </App>,
);

createRoot(document.getElementById('preview')!).render(
  <>
    <SystemOverlays services={services} />
    <Panel services={services} />
  </>,
);
