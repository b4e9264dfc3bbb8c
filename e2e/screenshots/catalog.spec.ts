import {captureScreen, expect, test, type PreviewApp} from '../support';

const LISTS = [
  {
    name: 'studies',
    path: '/studies',
    emptyBody: [],
    open: (app: PreviewApp) => app.openTab('Studies'),
  },
  {
    name: 'branches',
    path: '/branches',
    emptyBody: [],
    open: (app: PreviewApp) => app.openTab('Branches'),
  },
  {
    name: 'guide',
    path: '/guide',
    emptyBody: {articles: []},
    open: (app: PreviewApp) => app.openScreen('Guide'),
  },
];

test('studies', async ({app, page}) => {
  await app.launchAsVisitor();
  await expect(app.getByText('Glucosa en sangre')).toBeVisible();
  await captureScreen(page, 'studies-list');
  await page.getByRole('searchbox').fill('electrocardiograma');
  await captureScreen(page, 'studies-long-word');

  await page.getByRole('searchbox').fill('zzz');
  await expect(app.getByText('No encontramos ese estudio')).toBeVisible();
  await captureScreen(page, 'studies-no-matches');

  await page.getByRole('searchbox').fill('tiroides');
  await app.setOffline(true);
  await captureScreen(page, 'studies-offline');
});

test('study detail', async ({app, page}) => {
  await app.launchAsVisitor();
  await expect(app.getByText('Glucosa en sangre')).toBeVisible();
  for (const studyId of [
    'perfil-lipidos',
    'ultrasonido-abdominal',
    'unknown',
    'chequeo-general',
  ]) {
    await app.openScreen('StudyDetail', {studyId});
    await captureScreen(page, `study-${studyId}`);
  }

  await app.openScreen('StudyDetail', {studyId: 'electrocardiograma'});
  await app.setOffline(true);
  await captureScreen(page, 'study-offline');
});

test('branches', async ({app, page}) => {
  await app.launchAsVisitor();
  await app.openTab('Branches');
  await expect(app.getByText('Cancún Centro')).toBeVisible();
  await captureScreen(page, 'branches-by-name');

  await app.getButton('Usar mi ubicación').click();
  await app.getButton('Marcador de Del Valle').waitFor();
  await captureScreen(page, 'branches-nearest');

  await app.getButton('Ver Del Valle en el mapa').click();
  await app.setOffline(true);
  await captureScreen(page, 'branches-selected-offline');
});

test('branch detail', async ({app, page}) => {
  await app.launchAsVisitor();
  for (const branchId of ['tijuana', 'del-valle']) {
    await app.openScreen('BranchDetail', {branchId});
    await expect(app.getButton('Ruta con Waze')).toBeVisible();
    await captureScreen(page, `branch-${branchId}`);
  }
  await app.getByText('Paquetes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'branch-hours');
});

test('branches with the location blocked', async ({app, page}) => {
  await app.launchAsVisitor();
  await page.evaluate(() =>
    window.aclara.services.location.promptResult.setValue('blocked'),
  );
  await app.openTab('Branches');
  await app.getButton('Usar mi ubicación').click();
  await expect(app.getButton('Abrir ajustes')).toBeVisible();
  await captureScreen(page, 'branches-location-blocked');
});

test('guide', async ({app, page}) => {
  await app.launchAsVisitor();
  await app.openScreen('Guide');
  await expect(app.getByText('Cómo hacer bien el ayuno')).toBeVisible();
  await captureScreen(page, 'guide-list');

  await app.openScreen('Article', {articleId: 'ayuno'});
  await captureScreen(page, 'guide-article');
  await app.getButton('Perfil de lípidos').scrollIntoViewIfNeeded();
  await captureScreen(page, 'guide-article-source');

  await app.openScreen('Certifications');
  await captureScreen(page, 'guide-certifications');
});

test('details while loading', async ({app, page}) => {
  for (const {path} of LISTS) {
    await app.holdRequests(path);
  }
  await app.launchAsVisitor();
  await app.openScreen('StudyDetail', {studyId: 'glucosa'});
  await captureScreen(page, 'study-loading');
  await app.openScreen('BranchDetail', {branchId: 'tijuana'});
  await captureScreen(page, 'branch-loading');
  await app.openScreen('Article', {articleId: 'ayuno'});
  await captureScreen(page, 'guide-article-loading');
  await app.openScreen('Certifications');
  await captureScreen(page, 'guide-certifications-loading');

  await app.setOffline(true);
  await app.openTab('Studies');
  await captureScreen(page, 'studies-offline-uncached');
});

test('certifications when empty', async ({app, page}) => {
  await page.route('**/server/guide', route =>
    route.fulfill({json: {articles: []}}),
  );
  await app.launchAsVisitor();
  await app.openScreen('Certifications');
  await expect(app.getByText('Aún no hay información')).toBeVisible();
  await captureScreen(page, 'guide-certifications-empty');
});

for (const {name, path, emptyBody, open} of LISTS) {
  test(`${name} while loading`, async ({app, page}) => {
    await app.holdRequests(path);
    await app.launchAsVisitor();
    await open(app);
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name} after an error`, async ({app, page}) => {
    await app.failRequests(path);
    await app.launchAsVisitor();
    await open(app);
    await expect(app.getByText('No pudimos cargar esto')).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });

  test(`${name} when empty`, async ({app, page}) => {
    await page.route(`**/server${path}`, route =>
      route.fulfill({json: emptyBody}),
    );
    await app.launchAsVisitor();
    await open(app);
    await expect(app.getByText(/^Aún no hay/)).toBeVisible();
    await captureScreen(page, `${name}-empty`);
  });
}
