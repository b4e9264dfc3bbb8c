import {buildStudy, createStudies} from '../../../dev/api/catalogData';
import {searchItems} from '../../utils/search';
import {createStudyIndex, localizeStudy, sortStudies} from './studyCatalog';

function searchIds(query: string, language = 'es') {
  const studies = createStudies().map(study => localizeStudy(study, language));
  return searchItems(createStudyIndex(studies), query).map(study => study.id);
}

it.each([
  ['BIOMETRIA hematica', 'biometria-hematica'],
  ['azucar', 'glucosa'],
  ['mamografia', 'mastografia-bilateral'],
])('finds "%s"', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

it('lists a package after the study that it contains', () => {
  expect(searchIds('glucosa')).toEqual(['glucosa', 'chequeo-basico']);
});

it('finds the Spanish name while the app is in English', () => {
  expect(searchIds('perfil lipidos', 'en')).toEqual(['perfil-lipidos']);
});

it('keeps the Spanish text of a field with no translation', () => {
  const study = buildStudy({
    id: 'glucosa',
    name: 'Glucosa',
    english: {name: 'Glucose', sampleType: ''},
  });
  expect(localizeStudy(study, 'en')).toMatchObject({
    name: 'Glucose',
    sampleType: 'Sangre',
  });
});

it('sorts featured studies by rank, before the rest by name', () => {
  const studies = [
    buildStudy({id: 'fourth', name: 'Biopsia'}),
    buildStudy({id: 'second', name: 'Cortisol', featuredRank: 2}),
    buildStudy({id: 'third', name: 'Ácido úrico'}),
    buildStudy({id: 'first', name: 'Zinc', featuredRank: 1}),
  ];
  expect(sortStudies(studies).map(study => study.id)).toEqual([
    'first',
    'second',
    'third',
    'fourth',
  ]);
});
