import type {Branch, Guide, Study} from '../../src/api/types.generated';

/** Builds an active blood study. Tests override what matters to them. */
export function buildStudy(
  overrides: Partial<Study> & Pick<Study, 'id' | 'name'>,
): Study {
  return {
    category: 'blood',
    description: `Descripción de ${overrides.name}.`,
    sampleType: 'Sangre',
    turnaroundDays: 1,
    priceMXN: '100.00',
    requiresAppointment: false,
    active: true,
    ...overrides,
  };
}

/** Builds a branch in Mexico City that provides everything, every day from 07:00 to 19:00. */
export function buildBranch(
  overrides: Partial<Branch> & Pick<Branch, 'id' | 'name'>,
): Branch {
  const hours = {open: '07:00', close: '19:00'};
  return {
    lat: 19.3838,
    lng: -99.1652,
    address: 'Av. Coyoacán 1025, Col. del Valle',
    city: 'Ciudad de México',
    timeZone: 'America/Mexico_City',
    hours: {
      monday: hours,
      tuesday: hours,
      wednesday: hours,
      thursday: hours,
      friday: hours,
      saturday: hours,
      sunday: hours,
    },
    services: [
      'blood',
      'urine',
      'imaging',
      'cardiology',
      'gynecology',
      'packages',
    ],
    phone: '+525555500101',
    slotCapacity: 2,
    active: true,
    ...overrides,
  };
}

export const createStudies = (): Study[] => [
  buildStudy({
    id: 'glucosa',
    name: 'Glucosa en sangre',
    priceMXN: '95.00',
    fastingHours: 8,
    turnaroundDays: 0,
    synonyms: ['azúcar'],
    english: {name: 'Blood glucose'},
  }),
  buildStudy({
    id: 'perfil-lipidos',
    name: 'Perfil de lípidos',
    priceMXN: '385.00',
    fastingHours: 12,
    restrictions: [{kind: 'alcohol', title: 'Sin alcohol el día anterior'}],
    english: {name: 'Lipid panel'},
  }),
  buildStudy({
    id: 'biometria-hematica',
    name: 'Biometría hemática',
    priceMXN: '165.00',
  }),
  buildStudy({
    id: 'examen-general-orina',
    name: 'Examen general de orina',
    category: 'urine',
    sampleType: 'Orina',
    priceMXN: '110.00',
  }),
  buildStudy({
    id: 'mastografia-bilateral',
    name: 'Mastografía bilateral',
    category: 'imaging',
    sampleType: 'Rayos X',
    priceMXN: '690.00',
    requiresAppointment: true,
    synonyms: ['mamografía'],
  }),
  buildStudy({
    id: 'chequeo-basico',
    name: 'Chequeo básico',
    category: 'packages',
    priceMXN: '400.00',
    fastingHours: 12,
    includedStudyIds: ['glucosa', 'perfil-lipidos'],
  }),
];

export const createBranches = (): Branch[] => [
  buildBranch({id: 'del-valle', name: 'Del Valle'}),
  buildBranch({
    id: 'polanco',
    name: 'Polanco',
    lat: 19.4335,
    lng: -99.1935,
    address: 'Av. Horacio 845',
  }),
  buildBranch({
    id: 'coyoacan',
    name: 'Coyoacán',
    lat: 19.3467,
    lng: -99.1617,
    address: 'Av. Miguel Ángel de Quevedo 720',
  }),
  buildBranch({
    id: 'tijuana',
    name: 'Tijuana Río',
    lat: 32.5211,
    lng: -117.0121,
    address: 'Paseo de los Héroes 10150',
    city: 'Tijuana',
    timeZone: 'America/Tijuana',
    services: ['blood', 'urine'],
  }),
];

export const createGuide = (): Guide => ({
  articles: [
    {
      id: 'ayuno',
      title: 'Cómo hacer bien el ayuno',
      topic: 'Preparación',
      body: '<h2>Durante el ayuno</h2><ul><li>Toma agua simple.</li></ul>',
      source: 'Contenido de muestra',
      updatedAt: '2027-01-04T18:00:00Z',
      relatedStudyIds: ['glucosa'],
      english: {
        title: 'How to fast',
        topic: 'Preparation',
        body: '<p>Drink plain water.</p>',
        source: 'Sample content',
      },
    },
    {
      id: 'colesterol',
      title: 'Qué es el colesterol',
      topic: 'Prevención',
      body: '<p>Protege tus arterias.</p>',
      source: 'Contenido de muestra',
      updatedAt: '2027-01-05T18:00:00Z',
    },
  ],
  labProfile: {
    name: 'Laboratorio Aclara',
    phone: '+525555500100',
    email: 'contacto@example.com',
    certifications: [
      {
        name: 'Acreditación de muestra',
        issuer: 'Organismo de muestra',
        scope: 'national',
        validUntil: '2030-06-30',
      },
    ],
  },
});
