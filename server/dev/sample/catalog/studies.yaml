# Sample studies in the format of PUT /lab/studies/{studyId}. Packages follow the studies they include.

# Preparation steps that the studies below share through YAML aliases.
restrictions:
  - &alcohol
    kind: alcohol
    title: Sin alcohol el día anterior
    detail: Puede alterar tu resultado.
  - &alcoholEnglish
    kind: alcohol
    title: No alcohol the day before
    detail: It can affect your result.
  - &medication
    kind: medication
    title: Tus medicamentos
    detail: Pregunta a tu médico qué hacer ese día.
  - &medicationEnglish
    kind: medication
    title: Your medication
    detail: Ask your doctor what to do that day.
  - &exercise
    kind: exercise
    title: Sin ejercicio intenso
    detail: Evítalo las 24 horas anteriores.
  - &exerciseEnglish
    kind: exercise
    title: No intense exercise
    detail: Avoid it for 24 hours beforehand.
  - &lightDinner
    kind: food
    title: Cena ligero
    detail: Evita alimentos muy grasosos la noche anterior.
  - &lightDinnerEnglish
    kind: food
    title: Have a light dinner
    detail: Avoid very fatty food the night before.
  - &morning
    kind: timing
    title: Ven por la mañana
    detail: La muestra se toma entre las 7:00 y las 9:00.
  - &morningEnglish
    kind: timing
    title: Come in the morning
    detail: The sample is taken between 7:00 and 9:00.
  - &supplements
    kind: medication
    title: Avísanos si tomas suplementos
    detail: Algunos, como la biotina, pueden influir en el resultado.
  - &supplementsEnglish
    kind: medication
    title: Tell us about any supplements
    detail: Some, such as biotin, can affect the result.
  - &firstUrine
    kind: timing
    title: Primera orina de la mañana
    detail: Entrégala en menos de 2 horas.
  - &firstUrineEnglish
    kind: timing
    title: First urine of the morning
    detail: Hand it in within 2 hours.
  - &cleanCatch
    kind: hygiene
    title: Usa un frasco estéril
    detail: Aséate, desecha el primer chorro y recolecta el resto.
  - &cleanCatchEnglish
    kind: hygiene
    title: Use a sterile container
    detail: Wash, discard the first stream and collect the rest.
  - &dayUrine
    kind: timing
    title: Recolecta tu orina de 24 horas
    detail: Desecha la primera del día y guarda las demás en refrigeración, hasta la primera del día siguiente.
  - &dayUrineEnglish
    kind: timing
    title: Collect your urine for 24 hours
    detail: Discard the first of the day and refrigerate the rest, up to the first of the next day.
  - &antibiotics
    kind: medication
    title: Avísanos si tomas antibióticos
    detail: Pueden influir en el cultivo.
  - &antibioticsEnglish
    kind: medication
    title: Tell us if you take antibiotics
    detail: They can affect the culture.
  - &noMetal
    kind: clothing
    title: Ropa sin metal
    detail: Evita broches, cierres y joyería.
  - &noMetalEnglish
    kind: clothing
    title: Clothes without metal
    detail: Avoid clasps, zippers and jewelry.
  - &pregnancy
    kind: other
    title: Avísanos si podrías estar embarazada
    detail: Este estudio usa rayos X.
  - &pregnancyEnglish
    kind: other
    title: Tell us if you could be pregnant
    detail: This study uses X-rays.
  - &noDeodorant
    kind: hygiene
    title: Sin desodorante, talco ni crema
    detail: Pueden aparecer como manchas en la imagen.
  - &noDeodorantEnglish
    kind: hygiene
    title: No deodorant, powder or lotion
    detail: They can show up as spots on the image.
  - &twoPiece
    kind: clothing
    title: Ropa de dos piezas
    detail: Así solo descubres la zona del estudio.
  - &twoPieceEnglish
    kind: clothing
    title: Two-piece clothing
    detail: You only uncover the area being examined.
  - &priorStudies
    kind: documents
    title: Trae tus estudios anteriores
    detail: Sirven para comparar.
  - &priorStudiesEnglish
    kind: documents
    title: Bring your earlier studies
    detail: They help with comparison.
  - &fullBladder
    kind: water
    title: Llega con la vejiga llena
    detail: Toma un litro de agua una hora antes.
  - &fullBladderEnglish
    kind: water
    title: Arrive with a full bladder
    detail: Drink a liter of water one hour before.
  - &noLotion
    kind: hygiene
    title: Sin crema en el pecho
    detail: Ayuda a que los electrodos se adhieran.
  - &noLotionEnglish
    kind: hygiene
    title: No lotion on your chest
    detail: It helps the electrodes stick.
  - &noCaffeine
    kind: food
    title: Sin café ni tabaco 3 horas antes
    detail: Pueden acelerar tu ritmo cardiaco.
  - &noCaffeineEnglish
    kind: food
    title: No coffee or tobacco for 3 hours
    detail: They can raise your heart rate.
  - &sportswear
    kind: clothing
    title: Ropa deportiva y tenis
    detail: Caminarás en una banda.
  - &sportswearEnglish
    kind: clothing
    title: Sportswear and sneakers
    detail: You will walk on a treadmill.
  - &shower
    kind: hygiene
    title: Báñate antes de venir
    detail: El equipo no se puede mojar durante 24 horas.
  - &showerEnglish
    kind: hygiene
    title: Shower before you come
    detail: The device must stay dry for 24 hours.
  - &referral
    kind: documents
    title: Trae tu orden médica
    detail: La necesitamos para hacer este estudio.
  - &referralEnglish
    kind: documents
    title: Bring your doctor’s order
    detail: We need it to perform this study.
  - &photoId
    kind: documents
    title: Trae una identificación oficial
    detail: La pediremos en recepción.
  - &photoIdEnglish
    kind: documents
    title: Bring a photo ID
    detail: We will ask for it at the front desk.
  - &noPeriod
    kind: timing
    title: Ven fuera de tu periodo
    detail: Espera al menos 5 días después de que termine.
  - &noPeriodEnglish
    kind: timing
    title: Come outside your period
    detail: Wait at least 5 days after it ends.
  - &noIntercourse
    kind: hygiene
    title: Sin relaciones sexuales ni duchas vaginales
    detail: Evítalas las 48 horas anteriores.
  - &noIntercourseEnglish
    kind: hygiene
    title: No intercourse or douching
    detail: Avoid both for 48 hours beforehand.
  - &prostate
    kind: exercise
    title: Sin bicicleta ni eyaculación
    detail: Evítalas las 48 horas anteriores.
  - &prostateEnglish
    kind: exercise
    title: No cycling or ejaculation
    detail: Avoid both for 48 hours beforehand.
  - &stay
    kind: timing
    title: Reserva dos horas y media
    detail: Permanecerás en la sucursal entre una toma y otra.
  - &stayEnglish
    kind: timing
    title: Set aside two and a half hours
    detail: You will stay at the branch between samples.

entries:
  - id: glucosa
    name: Glucosa en sangre
    category: blood
    description: El nivel de azúcar en tu sangre en ayuno. Ayuda a tu médico a detectar y vigilar la diabetes.
    sampleType: Sangre
    priceMXN: '95.00'
    turnaroundDays: 0
    fastingHours: 8
    featuredRank: 1
    requiresAppointment: false
    active: true
    synonyms: [azúcar, glucemia, diabetes, blood sugar]
    restrictions: [*medication]
    english:
      name: Blood glucose
      description: Your fasting blood sugar level. It helps your doctor detect and monitor diabetes.
      sampleType: Blood
      restrictions: [*medicationEnglish]

  - id: perfil-lipidos
    name: Perfil de lípidos
    category: blood
    description: Colesterol total, HDL, LDL y triglicéridos. Ayuda a tu médico a valorar la salud de tu corazón.
    sampleType: Sangre
    priceMXN: '385.00'
    turnaroundDays: 1
    fastingHours: 12
    featuredRank: 6
    requiresAppointment: false
    active: true
    synonyms: [colesterol, triglicéridos, grasas, perfil lipídico, cholesterol]
    restrictions: [*alcohol, *medication]
    english:
      name: Lipid panel
      description: Total cholesterol, HDL, LDL and triglycerides. It helps your doctor assess your heart health.
      sampleType: Blood
      restrictions: [*alcoholEnglish, *medicationEnglish]

  - id: quimica-sanguinea
    name: Química sanguínea
    category: blood
    description: Glucosa, urea, creatinina, ácido úrico, colesterol y triglicéridos. Da un panorama de tu metabolismo y tus riñones.
    sampleType: Sangre
    priceMXN: '340.00'
    turnaroundDays: 0
    fastingHours: 12
    requiresAppointment: false
    active: true
    synonyms: [QS, glucosa, urea, creatinina, metabolic panel]
    restrictions: [*alcohol, *medication]
    english:
      name: Blood chemistry
      description: Glucose, urea, creatinine, uric acid, cholesterol and triglycerides. It gives an overview of your metabolism and kidneys.
      sampleType: Blood
      restrictions: [*alcoholEnglish, *medicationEnglish]

  - id: quimica-sanguinea-27
    name: Química sanguínea de 27 elementos
    category: blood
    description: Metabolismo, riñones, hígado, lípidos y electrolitos en una sola toma.
    sampleType: Sangre
    priceMXN: '790.00'
    turnaroundDays: 1
    fastingHours: 12
    requiresAppointment: false
    active: true
    synonyms: [QS, química completa, metabolic panel]
    restrictions: [*alcohol, *exercise, *medication]
    english:
      name: Blood chemistry, 27 tests
      description: Metabolism, kidneys, liver, lipids and electrolytes from a single draw.
      sampleType: Blood
      restrictions: [*alcoholEnglish, *exerciseEnglish, *medicationEnglish]

  - id: biometria-hematica
    name: Biometría hemática
    category: blood
    description: Glóbulos rojos, glóbulos blancos y plaquetas. Ayuda a tu médico a identificar anemia e infecciones.
    sampleType: Sangre
    priceMXN: '165.00'
    turnaroundDays: 0
    fastingHours: 4
    featuredRank: 7
    requiresAppointment: false
    active: true
    synonyms: [BH, hemograma, citometría, anemia, plaquetas, CBC]
    english:
      name: Complete blood count
      description: Red cells, white cells and platelets. It helps your doctor identify anemia and infections.
      sampleType: Blood

  - id: hemoglobina-glucosilada
    name: Hemoglobina glucosilada
    category: blood
    description: El promedio de tu glucosa en los últimos dos a tres meses.
    sampleType: Sangre
    priceMXN: '295.00'
    turnaroundDays: 1
    requiresAppointment: false
    active: true
    synonyms: [HbA1c, A1c, glucosa promedio, azúcar, diabetes]
    english:
      name: Hemoglobin A1c
      description: Your average glucose over the last two to three months.
      sampleType: Blood

  - id: curva-glucosa
    name: Curva de tolerancia a la glucosa
    category: blood
    description: "Cómo procesa tu cuerpo el azúcar: tomamos muestras antes y después de una bebida dulce."
    sampleType: Sangre
    priceMXN: '420.00'
    turnaroundDays: 1
    fastingHours: 8
    requiresAppointment: true
    active: true
    synonyms: [azúcar, diabetes gestacional, CTOG]
    restrictions: [*stay, *referral, *medication]
    english:
      name: Glucose tolerance test
      description: "How your body handles sugar: we take samples before and after a sweet drink."
      sampleType: Blood
      restrictions: [*stayEnglish, *referralEnglish, *medicationEnglish]

  - id: insulina
    name: Insulina en ayuno
    category: blood
    description: La hormona que regula el azúcar en tu sangre.
    sampleType: Sangre
    priceMXN: '310.00'
    turnaroundDays: 1
    fastingHours: 8
    requiresAppointment: false
    active: true
    synonyms: [resistencia a la insulina, HOMA]
    restrictions: [*supplements, *medication]
    english:
      name: Fasting insulin
      description: The hormone that regulates the sugar in your blood.
      sampleType: Blood
      restrictions: [*supplementsEnglish, *medicationEnglish]

  - id: perfil-tiroideo
    name: Perfil tiroideo
    category: blood
    description: TSH, T3 y T4, las hormonas que muestran cómo trabaja tu tiroides.
    sampleType: Sangre
    priceMXN: '560.00'
    turnaroundDays: 1
    fastingHours: 4
    featuredRank: 8
    requiresAppointment: false
    active: true
    synonyms: [tiroides, TSH, T3, T4]
    restrictions: [*supplements, *medication]
    english:
      name: Thyroid panel
      description: TSH, T3 and T4, the hormones that show how your thyroid is working.
      sampleType: Blood
      restrictions: [*supplementsEnglish, *medicationEnglish]

  - id: tsh
    name: Hormona estimulante de tiroides (TSH)
    category: blood
    description: La hormona que regula la tiroides. Suele ser el primer estudio para revisarla.
    sampleType: Sangre
    priceMXN: '210.00'
    turnaroundDays: 1
    requiresAppointment: false
    active: true
    synonyms: [tirotropina]
    restrictions: [*supplements]
    english:
      name: Thyroid-stimulating hormone (TSH)
      description: The hormone that regulates the thyroid. It is often the first test used to check it.
      sampleType: Blood
      restrictions: [*supplementsEnglish]

  - id: colesterol-total
    name: Colesterol total
    category: blood
    description: La cantidad total de colesterol en tu sangre.
    sampleType: Sangre
    priceMXN: '90.00'
    turnaroundDays: 0
    fastingHours: 12
    requiresAppointment: false
    active: true
    synonyms: [grasas]
    restrictions: [*lightDinner]
    english:
      name: Total cholesterol
      description: The total amount of cholesterol in your blood.
      sampleType: Blood
      restrictions: [*lightDinnerEnglish]

  - id: trigliceridos
    name: Triglicéridos
    category: blood
    description: Un tipo de grasa que tu cuerpo guarda como energía.
    sampleType: Sangre
    priceMXN: '95.00'
    turnaroundDays: 0
    fastingHours: 12
    requiresAppointment: false
    active: true
    synonyms: [grasas]
    restrictions: [*alcohol, *lightDinner]
    english:
      name: Triglycerides
      description: A type of fat that your body stores for energy.
      sampleType: Blood
      restrictions: [*alcoholEnglish, *lightDinnerEnglish]

  - id: acido-urico
    name: Ácido úrico
    category: blood
    description: Una sustancia que eliminan los riñones. Se revisa en casos de gota o cálculos.
    sampleType: Sangre
    priceMXN: '90.00'
    turnaroundDays: 0
    fastingHours: 8
    requiresAppointment: false
    active: true
    synonyms: [gota, gout]
    restrictions: [*alcohol]
    english:
      name: Uric acid
      description: A substance that the kidneys remove. It is checked for gout or kidney stones.
      sampleType: Blood
      restrictions: [*alcoholEnglish]

  - id: creatinina
    name: Creatinina en sangre
    category: blood
    description: Qué tan bien filtran tus riñones.
    sampleType: Sangre
    priceMXN: '90.00'
    turnaroundDays: 0
    fastingHours: 8
    requiresAppointment: false
    active: true
    synonyms: [riñón, función renal, kidney]
    restrictions: [*exercise]
    english:
      name: Blood creatinine
      description: How well your kidneys filter.
      sampleType: Blood
      restrictions: [*exerciseEnglish]

  - id: perfil-hepatico
    name: Pruebas de función hepática
    category: blood
    description: Enzimas, proteínas y bilirrubinas que muestran cómo trabaja tu hígado.
    sampleType: Sangre
    priceMXN: '480.00'
    turnaroundDays: 1
    fastingHours: 8
    requiresAppointment: false
    active: true
    synonyms: [hígado, PFH, transaminasas, bilirrubina]
    restrictions: [*alcohol, *medication]
    english:
      name: Liver function panel
      description: Enzymes, proteins and bilirubin that show how your liver is working.
      sampleType: Blood
      restrictions: [*alcoholEnglish, *medicationEnglish]

  - id: electrolitos
    name: Electrolitos séricos
    category: blood
    description: Sodio, potasio y cloro, los minerales que equilibran los líquidos de tu cuerpo.
    sampleType: Sangre
    priceMXN: '330.00'
    turnaroundDays: 0
    fastingHours: 4
    requiresAppointment: false
    active: true
    synonyms: [sodio, potasio, cloro, sodium, potassium]
    restrictions: [*medication]
    english:
      name: Serum electrolytes
      description: Sodium, potassium and chloride, the minerals that balance your body’s fluids.
      sampleType: Blood
      restrictions: [*medicationEnglish]

  - id: grupo-sanguineo
    name: Grupo sanguíneo y factor Rh
    category: blood
    description: Tu tipo de sangre y si es Rh positivo o negativo.
    sampleType: Sangre
    priceMXN: '120.00'
    turnaroundDays: 0
    requiresAppointment: false
    active: true
    synonyms: [tipo de sangre, ABO]
    english:
      name: Blood type and Rh factor
      description: Your blood type and whether it is Rh positive or negative.
      sampleType: Blood

  - id: tiempos-coagulacion
    name: Tiempos de coagulación
    category: blood
    description: Cuánto tarda tu sangre en coagular. Suele pedirse antes de una cirugía.
    sampleType: Sangre
    priceMXN: '290.00'
    turnaroundDays: 0
    fastingHours: 4
    requiresAppointment: false
    active: true
    synonyms: [TP, TTP, INR, protrombina]
    restrictions: [*medication]
    english:
      name: Clotting times
      description: How long your blood takes to clot. It is often ordered before surgery.
      sampleType: Blood
      restrictions: [*medicationEnglish]

  - id: vitamina-d
    name: Vitamina D
    category: blood
    description: Tu reserva de vitamina D, importante para huesos y músculos.
    sampleType: Sangre
    priceMXN: '720.00'
    turnaroundDays: 2
    fastingHours: 4
    requiresAppointment: false
    active: true
    synonyms: [25 hidroxi, calcidiol]
    restrictions: [*supplements]
    english:
      name: Vitamin D
      description: Your vitamin D reserve, which matters for bones and muscles.
      sampleType: Blood
      restrictions: [*supplementsEnglish]

  - id: vitamina-b12
    name: Vitamina B12
    category: blood
    description: Una vitamina necesaria para los nervios y los glóbulos rojos.
    sampleType: Sangre
    priceMXN: '450.00'
    turnaroundDays: 2
    fastingHours: 8
    requiresAppointment: false
    active: true
    synonyms: [cobalamina]
    restrictions: [*supplements]
    english:
      name: Vitamin B12
      description: A vitamin needed for nerves and red blood cells.
      sampleType: Blood
      restrictions: [*supplementsEnglish]

  - id: ferritina
    name: Ferritina
    category: blood
    description: Las reservas de hierro de tu cuerpo.
    sampleType: Sangre
    priceMXN: '340.00'
    turnaroundDays: 1
    fastingHours: 8
    requiresAppointment: false
    active: true
    synonyms: [hierro, anemia, iron]
    restrictions: [*supplements]
    english:
      name: Ferritin
      description: Your body’s iron stores.
      sampleType: Blood
      restrictions: [*supplementsEnglish]

  - id: proteina-c-reactiva
    name: Proteína C reactiva
    category: blood
    description: Una señal general de inflamación en el cuerpo.
    sampleType: Sangre
    priceMXN: '220.00'
    turnaroundDays: 1
    fastingHours: 4
    requiresAppointment: false
    active: true
    synonyms: [PCR, inflamación, CRP]
    english:
      name: C-reactive protein
      description: A general sign of inflammation in the body.
      sampleType: Blood

  - id: antigeno-prostatico
    name: Antígeno prostático (PSA)
    category: blood
    description: Una proteína que produce la próstata. Tu médico la valora junto con tu edad y tus síntomas.
    sampleType: Sangre
    priceMXN: '330.00'
    turnaroundDays: 1
    fastingHours: 4
    requiresAppointment: false
    active: true
    synonyms: [próstata, APE]
    restrictions: [*prostate]
    english:
      name: Prostate-specific antigen (PSA)
      description: A protein made by the prostate. Your doctor reads it together with your age and symptoms.
      sampleType: Blood
      restrictions: [*prostateEnglish]

  - id: prueba-embarazo
    name: Prueba de embarazo en sangre
    category: blood
    description: La presencia de la hormona del embarazo (hCG).
    sampleType: Sangre
    priceMXN: '190.00'
    turnaroundDays: 0
    requiresAppointment: false
    active: true
    synonyms: [hCG, gonadotropina, beta]
    english:
      name: Blood pregnancy test
      description: Whether the pregnancy hormone (hCG) is present.
      sampleType: Blood

  - id: vih
    name: Anticuerpos contra VIH
    category: blood
    description: Detección de VIH 1 y 2. Un resultado reactivo siempre se confirma con otra prueba.
    sampleType: Sangre
    priceMXN: '320.00'
    turnaroundDays: 1
    requiresAppointment: false
    active: true
    synonyms: [ELISA, ITS, STI]
    restrictions: [*photoId]
    english:
      name: HIV antibodies
      description: Screening for HIV 1 and 2. A reactive result is always confirmed with another test.
      sampleType: Blood
      restrictions: [*photoIdEnglish]

  - id: vdrl
    name: VDRL
    category: blood
    description: Una prueba inicial para detectar sífilis.
    sampleType: Sangre
    priceMXN: '130.00'
    turnaroundDays: 1
    requiresAppointment: false
    active: true
    synonyms: [sífilis, ITS, STI]
    english:
      name: Syphilis screening (VDRL)
      description: An initial test for syphilis.
      sampleType: Blood

  - id: cortisol
    name: Cortisol matutino
    category: blood
    description: Una hormona de las glándulas suprarrenales que cambia a lo largo del día.
    sampleType: Sangre
    priceMXN: '320.00'
    turnaroundDays: 2
    fastingHours: 8
    requiresAppointment: false
    active: true
    synonyms: [suprarrenal, estrés]
    restrictions: [*morning, *exercise, *medication]
    english:
      name: Morning cortisol
      description: An adrenal hormone that changes through the day.
      sampleType: Blood
      restrictions: [*morningEnglish, *exerciseEnglish, *medicationEnglish]

  - id: testosterona
    name: Testosterona total
    category: blood
    description: El nivel total de testosterona en tu sangre.
    sampleType: Sangre
    priceMXN: '340.00'
    turnaroundDays: 2
    fastingHours: 8
    requiresAppointment: false
    active: true
    synonyms: [hormonas, andrógenos]
    restrictions: [*morning, *supplements]
    english:
      name: Total testosterone
      description: The total level of testosterone in your blood.
      sampleType: Blood
      restrictions: [*morningEnglish, *supplementsEnglish]

  - id: examen-general-orina
    name: Examen general de orina
    category: urine
    description: El aspecto, la química y las células de tu orina. Orienta sobre riñones y vías urinarias.
    sampleType: Orina
    priceMXN: '110.00'
    turnaroundDays: 0
    featuredRank: 5
    requiresAppointment: false
    active: true
    synonyms: [EGO, uroanálisis, infección urinaria]
    restrictions: [*firstUrine, *cleanCatch]
    english:
      name: Urinalysis
      description: The appearance, chemistry and cells of your urine. It gives clues about your kidneys and urinary tract.
      sampleType: Urine
      restrictions: [*firstUrineEnglish, *cleanCatchEnglish]

  - id: urocultivo
    name: Urocultivo con antibiograma
    category: urine
    description: Si hay bacterias en tu orina y a qué antibióticos responden.
    sampleType: Orina
    priceMXN: '360.00'
    turnaroundDays: 3
    requiresAppointment: false
    active: true
    synonyms: [cultivo de orina, infección urinaria, UTI]
    restrictions: [*firstUrine, *cleanCatch, *antibiotics]
    english:
      name: Urine culture with sensitivity
      description: Whether there are bacteria in your urine and which antibiotics they respond to.
      sampleType: Urine
      restrictions: [*firstUrineEnglish, *cleanCatchEnglish, *antibioticsEnglish]

  - id: microalbuminuria
    name: Microalbúmina en orina
    category: urine
    description: Cantidades muy pequeñas de proteína, una señal temprana de esfuerzo en los riñones.
    sampleType: Orina
    priceMXN: '240.00'
    turnaroundDays: 1
    requiresAppointment: false
    active: true
    synonyms: [albúmina, riñón, kidney]
    restrictions: [*firstUrine, *exercise]
    english:
      name: Urine microalbumin
      description: Very small amounts of protein, an early sign of kidney strain.
      sampleType: Urine
      restrictions: [*firstUrineEnglish, *exerciseEnglish]

  - id: depuracion-creatinina
    name: Depuración de creatinina
    category: urine
    description: Compara tu sangre y tu orina de un día para estimar cuánto filtran tus riñones.
    sampleType: Sangre y orina
    priceMXN: '280.00'
    turnaroundDays: 1
    fastingHours: 8
    requiresAppointment: false
    active: true
    synonyms: [orina de 24 horas, riñón, kidney]
    restrictions: [*dayUrine, *exercise]
    english:
      name: Creatinine clearance
      description: Compares your blood with a day of urine to estimate how much your kidneys filter.
      sampleType: Blood and urine
      restrictions: [*dayUrineEnglish, *exerciseEnglish]

  - id: proteinas-orina
    name: Proteínas en orina de 24 horas
    category: urine
    description: La proteína que pierdes por la orina durante un día.
    sampleType: Orina
    priceMXN: '210.00'
    turnaroundDays: 1
    requiresAppointment: false
    active: true
    synonyms: [proteinuria, riñón]
    restrictions: [*dayUrine]
    english:
      name: 24-hour urine protein
      description: The protein you lose in urine over one day.
      sampleType: Urine
      restrictions: [*dayUrineEnglish]

  - id: antidoping
    name: Antidoping de 5 elementos
    category: urine
    description: Cinco grupos de sustancias. La muestra se toma en la sucursal.
    sampleType: Orina
    priceMXN: '490.00'
    turnaroundDays: 1
    requiresAppointment: false
    active: true
    synonyms: [drogas, toxicológico]
    restrictions: [*photoId]
    english:
      name: 5-panel drug screen
      description: Five groups of substances. The sample is collected at the branch.
      sampleType: Urine
      restrictions: [*photoIdEnglish]

  - id: mastografia-bilateral
    name: Mastografía bilateral
    category: imaging
    description: Imágenes de ambas mamas con rayos X de dosis baja, interpretadas por un médico radiólogo.
    sampleType: Rayos X
    priceMXN: '690.00'
    turnaroundDays: 2
    featuredRank: 3
    requiresAppointment: true
    active: true
    synonyms: [mamografía, mama, senos, mammography]
    preparation: Si tienes implantes o estás lactando, avísanos al llegar.
    restrictions: [*noDeodorant, *twoPiece, *priorStudies, *pregnancy]
    english:
      name: Bilateral mammogram
      description: Low-dose X-ray images of both breasts, read by a radiologist.
      sampleType: X-ray
      preparation: If you have implants or are breastfeeding, tell us when you arrive.
      restrictions: [*noDeodorantEnglish, *twoPieceEnglish, *priorStudiesEnglish, *pregnancyEnglish]

  - id: radiografia-torax
    name: Radiografía de tórax
    category: imaging
    description: Una imagen de tus pulmones, corazón y costillas.
    sampleType: Rayos X
    priceMXN: '380.00'
    turnaroundDays: 1
    requiresAppointment: false
    active: true
    synonyms: [rayos X, tele de tórax, placa, pulmones, pecho]
    restrictions: [*noMetal, *pregnancy]
    english:
      name: Chest X-ray
      description: An image of your lungs, heart and ribs.
      sampleType: X-ray
      restrictions: [*noMetalEnglish, *pregnancyEnglish]

  - id: radiografia-columna
    name: Radiografía de columna lumbar
    category: imaging
    description: Dos imágenes de las vértebras de la espalda baja.
    sampleType: Rayos X
    priceMXN: '540.00'
    turnaroundDays: 1
    requiresAppointment: false
    active: true
    synonyms: [rayos X, placa, espalda, back]
    restrictions: [*noMetal, *pregnancy]
    english:
      name: Lumbar spine X-ray
      description: Two images of the vertebrae in your lower back.
      sampleType: X-ray
      restrictions: [*noMetalEnglish, *pregnancyEnglish]

  - id: radiografia-rodilla
    name: Radiografía de rodilla
    category: imaging
    description: Los huesos y la articulación de una rodilla, de frente y de lado.
    sampleType: Rayos X
    priceMXN: '430.00'
    turnaroundDays: 1
    requiresAppointment: false
    active: true
    synonyms: [rayos X, placa]
    restrictions: [*noMetal, *pregnancy]
    english:
      name: Knee X-ray
      description: The bones and joint of one knee, from the front and the side.
      sampleType: X-ray
      restrictions: [*noMetalEnglish, *pregnancyEnglish]

  - id: radiografia-senos-paranasales
    name: Radiografía de senos paranasales
    category: imaging
    description: Las cavidades que rodean tu nariz.
    sampleType: Rayos X
    priceMXN: '520.00'
    turnaroundDays: 1
    requiresAppointment: false
    active: true
    synonyms: [rayos X, placa, sinusitis]
    restrictions: [*noMetal, *pregnancy]
    english:
      name: Sinus X-ray
      description: The cavities around your nose.
      sampleType: X-ray
      restrictions: [*noMetalEnglish, *pregnancyEnglish]

  - id: ultrasonido-abdominal
    name: Ultrasonido de abdomen superior
    category: imaging
    description: Hígado, vesícula, páncreas y bazo, sin radiación.
    sampleType: Ultrasonido
    priceMXN: '650.00'
    turnaroundDays: 1
    fastingHours: 8
    requiresAppointment: true
    active: true
    synonyms: [ecografía, eco, hígado, vesícula]
    restrictions: [*lightDinner, *twoPiece]
    english:
      name: Upper abdominal ultrasound
      description: Liver, gallbladder, pancreas and spleen, without radiation.
      sampleType: Ultrasound
      restrictions: [*lightDinnerEnglish, *twoPieceEnglish]

  - id: ultrasonido-renal
    name: Ultrasonido renal
    category: imaging
    description: El tamaño y la forma de tus riñones y tu vejiga.
    sampleType: Ultrasonido
    priceMXN: '520.00'
    turnaroundDays: 1
    requiresAppointment: true
    active: true
    synonyms: [ecografía, eco, riñones, vejiga]
    restrictions: [*fullBladder, *twoPiece]
    english:
      name: Kidney ultrasound
      description: The size and shape of your kidneys and bladder.
      sampleType: Ultrasound
      restrictions: [*fullBladderEnglish, *twoPieceEnglish]

  - id: ultrasonido-tiroides
    name: Ultrasonido de tiroides
    category: imaging
    description: El tamaño de tu tiroides y si tiene nódulos.
    sampleType: Ultrasonido
    priceMXN: '540.00'
    turnaroundDays: 1
    requiresAppointment: true
    active: true
    synonyms: [ecografía, eco, cuello]
    restrictions: [*priorStudies]
    english:
      name: Thyroid ultrasound
      description: The size of your thyroid and whether it has nodules.
      sampleType: Ultrasound
      restrictions: [*priorStudiesEnglish]

  - id: ultrasonido-mamario
    name: Ultrasonido mamario
    category: imaging
    description: El tejido de las mamas, sin radiación. Puede complementar a la mastografía.
    sampleType: Ultrasonido
    priceMXN: '560.00'
    turnaroundDays: 1
    requiresAppointment: true
    active: true
    synonyms: [ecografía, eco, mama, senos]
    restrictions: [*noDeodorant, *twoPiece, *priorStudies]
    english:
      name: Breast ultrasound
      description: Breast tissue, without radiation. It can complement a mammogram.
      sampleType: Ultrasound
      restrictions: [*noDeodorantEnglish, *twoPieceEnglish, *priorStudiesEnglish]

  - id: densitometria
    name: Densitometría ósea
    category: imaging
    description: La densidad de los huesos de tu cadera y tu columna.
    sampleType: Rayos X
    priceMXN: '590.00'
    turnaroundDays: 1
    requiresAppointment: true
    active: true
    synonyms: [osteoporosis, huesos, DEXA]
    restrictions: [*noMetal, *pregnancy]
    english:
      name: Bone density scan
      description: The density of the bones in your hip and spine.
      sampleType: X-ray
      restrictions: [*noMetalEnglish, *pregnancyEnglish]

  - id: tomografia-craneo
    name: Tomografía de cráneo simple
    category: imaging
    description: Imágenes detalladas del cerebro y el cráneo, sin medio de contraste.
    sampleType: Rayos X
    priceMXN: '2350.00'
    turnaroundDays: 2
    requiresAppointment: true
    active: true
    synonyms: [TAC, cabeza, cerebro]
    restrictions: [*referral, *noMetal, *pregnancy]
    english:
      name: Head CT without contrast
      description: Detailed images of the brain and skull, without contrast dye.
      sampleType: X-ray
      restrictions: [*referralEnglish, *noMetalEnglish, *pregnancyEnglish]

  - id: electrocardiograma
    name: Electrocardiograma
    category: cardiology
    description: La actividad eléctrica de tu corazón en reposo. Toma unos diez minutos y no duele.
    sampleType: Trazo
    priceMXN: '320.00'
    turnaroundDays: 1
    featuredRank: 4
    requiresAppointment: true
    active: true
    synonyms: [ECG, EKG, electro, corazón, heart]
    restrictions: [*noLotion, *twoPiece]
    english:
      name: Electrocardiogram
      description: Your heart’s electrical activity at rest. It takes about ten minutes and does not hurt.
      sampleType: Tracing
      restrictions: [*noLotionEnglish, *twoPieceEnglish]

  - id: ecocardiograma
    name: Ecocardiograma
    category: cardiology
    description: Cómo se mueven las paredes y las válvulas de tu corazón.
    sampleType: Ultrasonido
    priceMXN: '2190.00'
    turnaroundDays: 2
    requiresAppointment: true
    active: true
    synonyms: [eco, corazón, heart]
    restrictions: [*twoPiece, *priorStudies]
    english:
      name: Echocardiogram
      description: How the walls and valves of your heart move.
      sampleType: Ultrasound
      restrictions: [*twoPieceEnglish, *priorStudiesEnglish]

  - id: prueba-esfuerzo
    name: Prueba de esfuerzo
    category: cardiology
    description: Cómo responde tu corazón al ejercicio, con un cardiólogo presente.
    sampleType: Trazo
    priceMXN: '1890.00'
    turnaroundDays: 2
    fastingHours: 3
    requiresAppointment: true
    active: true
    synonyms: [ergometría, corazón, heart]
    restrictions: [*referral, *sportswear, *noCaffeine, *medication]
    english:
      name: Exercise stress test
      description: How your heart responds to exercise, with a cardiologist present.
      sampleType: Tracing
      restrictions: [*referralEnglish, *sportswearEnglish, *noCaffeineEnglish, *medicationEnglish]

  - id: holter
    name: Holter de 24 horas
    category: cardiology
    description: Tu ritmo cardiaco durante un día normal, con un equipo que llevas puesto.
    sampleType: Trazo
    priceMXN: '1590.00'
    turnaroundDays: 3
    requiresAppointment: true
    active: true
    synonyms: [arritmia, palpitaciones, corazón, heart]
    restrictions: [*shower, *noLotion, *photoId]
    english:
      name: 24-hour Holter monitor
      description: Your heart rhythm through a normal day, with a device that you wear.
      sampleType: Tracing
      restrictions: [*showerEnglish, *noLotionEnglish, *photoIdEnglish]

  - id: monitoreo-presion
    name: Monitoreo de presión de 24 horas
    category: cardiology
    description: Tu presión arterial de día y de noche, fuera del consultorio.
    sampleType: Presión
    priceMXN: '1350.00'
    turnaroundDays: 3
    requiresAppointment: true
    active: true
    synonyms: [MAPA, hipertensión, corazón]
    restrictions: [*shower, *photoId, *medication]
    english:
      name: 24-hour blood pressure monitoring
      description: Your blood pressure by day and night, away from the clinic.
      sampleType: Pressure
      restrictions: [*showerEnglish, *photoIdEnglish, *medicationEnglish]

  - id: colposcopia
    name: Colposcopía
    category: gynecology
    description: Una revisión del cuello del útero con una lente de aumento. Incluye imágenes e interpretación.
    sampleType: Revisión
    priceMXN: '540.00'
    turnaroundDays: 3
    requiresAppointment: true
    active: true
    synonyms: [cuello uterino, cérvix, VPH]
    restrictions: [*noPeriod, *noIntercourse]
    english:
      name: Colposcopy
      description: An exam of the cervix with a magnifying lens. It includes images and a report.
      sampleType: Exam
      restrictions: [*noPeriodEnglish, *noIntercourseEnglish]

  - id: papanicolaou
    name: Papanicolaou
    category: gynecology
    description: Cambios en las células del cuello del útero.
    sampleType: Células
    priceMXN: '280.00'
    turnaroundDays: 5
    requiresAppointment: true
    active: true
    synonyms: [citología, pap, cérvix]
    restrictions: [*noPeriod, *noIntercourse]
    english:
      name: Pap smear
      description: Changes in the cells of the cervix.
      sampleType: Cells
      restrictions: [*noPeriodEnglish, *noIntercourseEnglish]

  - id: vph
    name: Prueba de VPH por PCR
    category: gynecology
    description: Los tipos de alto riesgo del virus del papiloma humano.
    sampleType: Células
    priceMXN: '1150.00'
    turnaroundDays: 7
    requiresAppointment: true
    active: true
    synonyms: [papiloma, ITS]
    restrictions: [*noPeriod, *noIntercourse]
    english:
      name: HPV test by PCR
      description: High-risk types of the human papillomavirus.
      sampleType: Cells
      restrictions: [*noPeriodEnglish, *noIntercourseEnglish]

  - id: ultrasonido-pelvico
    name: Ultrasonido pélvico
    category: gynecology
    description: El útero y los ovarios, sin radiación.
    sampleType: Ultrasonido
    priceMXN: '480.00'
    turnaroundDays: 1
    requiresAppointment: true
    active: true
    synonyms: [ecografía, eco, útero, matriz, ovarios]
    restrictions: [*fullBladder, *twoPiece]
    english:
      name: Pelvic ultrasound
      description: The uterus and ovaries, without radiation.
      sampleType: Ultrasound
      restrictions: [*fullBladderEnglish, *twoPieceEnglish]

  - id: ultrasonido-obstetrico
    name: Ultrasonido obstétrico
    category: gynecology
    description: El crecimiento y la posición de tu bebé.
    sampleType: Ultrasonido
    priceMXN: '590.00'
    turnaroundDays: 0
    requiresAppointment: true
    active: true
    synonyms: [ecografía, eco, embarazo, bebé]
    restrictions: [*twoPiece, *priorStudies]
    english:
      name: Pregnancy ultrasound
      description: Your baby’s growth and position.
      sampleType: Ultrasound
      restrictions: [*twoPieceEnglish, *priorStudiesEnglish]

  - id: perfil-hormonal
    name: Perfil hormonal femenino
    category: gynecology
    description: FSH, LH, estradiol, progesterona y prolactina.
    sampleType: Sangre
    priceMXN: '980.00'
    turnaroundDays: 2
    fastingHours: 8
    requiresAppointment: false
    active: true
    synonyms: [FSH, LH, estradiol, progesterona, prolactina, menopausia]
    preparation: Pregunta a tu médico en qué día de tu ciclo debes venir.
    restrictions: [*morning, *supplements]
    english:
      name: Female hormone panel
      description: FSH, LH, estradiol, progesterone and prolactin.
      sampleType: Blood
      preparation: Ask your doctor on which day of your cycle you should come.
      restrictions: [*morningEnglish, *supplementsEnglish]

  - id: chequeo-general
    name: Chequeo general
    category: packages
    description: Seis estudios para conocer tu estado general de salud en una sola visita.
    sampleType: Sangre y orina
    priceMXN: '1290.00'
    turnaroundDays: 1
    fastingHours: 12
    featuredRank: 2
    requiresAppointment: false
    active: true
    synonyms: [check up, revisión anual]
    restrictions: [*alcohol, *firstUrine, *cleanCatch, *medication]
    includedStudyIds: [biometria-hematica, quimica-sanguinea, perfil-lipidos, hemoglobina-glucosilada, tsh, examen-general-orina]
    english:
      name: General checkup
      description: Six studies that show your general health in a single visit.
      sampleType: Blood and urine
      restrictions: [*alcoholEnglish, *firstUrineEnglish, *cleanCatchEnglish, *medicationEnglish]

  - id: chequeo-mujer
    name: Chequeo mujer 40+
    category: packages
    description: Los estudios preventivos más solicitados a partir de los 40 años.
    sampleType: Varias
    priceMXN: '1790.00'
    turnaroundDays: 5
    fastingHours: 12
    requiresAppointment: true
    active: true
    synonyms: [check up, revisión anual]
    restrictions: [*noDeodorant, *noPeriod, *noIntercourse, *pregnancy, *medication]
    includedStudyIds: [biometria-hematica, quimica-sanguinea, mastografia-bilateral, papanicolaou, densitometria]
    english:
      name: Women’s checkup 40+
      description: The most requested preventive studies from age 40.
      sampleType: Several
      restrictions: [*noDeodorantEnglish, *noPeriodEnglish, *noIntercourseEnglish, *pregnancyEnglish, *medicationEnglish]

  - id: chequeo-hombre
    name: Chequeo hombre 40+
    category: packages
    description: Metabolismo, próstata y corazón en una sola visita.
    sampleType: Varias
    priceMXN: '1090.00'
    turnaroundDays: 1
    fastingHours: 12
    requiresAppointment: true
    active: true
    synonyms: [check up, revisión anual, próstata]
    restrictions: [*alcohol, *prostate, *firstUrine, *noLotion, *medication]
    includedStudyIds: [biometria-hematica, quimica-sanguinea, antigeno-prostatico, examen-general-orina, electrocardiograma]
    english:
      name: Men’s checkup 40+
      description: Metabolism, prostate and heart in a single visit.
      sampleType: Several
      restrictions: [*alcoholEnglish, *prostateEnglish, *firstUrineEnglish, *noLotionEnglish, *medicationEnglish]

  - id: control-diabetes
    name: Control de diabetes
    category: packages
    description: Los estudios de seguimiento para quien vive con diabetes.
    sampleType: Sangre y orina
    priceMXN: '690.00'
    turnaroundDays: 1
    fastingHours: 8
    requiresAppointment: false
    active: true
    synonyms: [azúcar, glucosa]
    restrictions: [*firstUrine, *cleanCatch, *medication]
    includedStudyIds: [glucosa, hemoglobina-glucosilada, creatinina, microalbuminuria, examen-general-orina]
    english:
      name: Diabetes follow-up
      description: Follow-up studies for people who live with diabetes.
      sampleType: Blood and urine
      restrictions: [*firstUrineEnglish, *cleanCatchEnglish, *medicationEnglish]

  - id: perfil-preoperatorio
    name: Perfil preoperatorio
    category: packages
    description: Los análisis que suelen pedirse antes de una cirugía.
    sampleType: Sangre y orina
    priceMXN: '820.00'
    turnaroundDays: 1
    fastingHours: 12
    requiresAppointment: false
    active: true
    synonyms: [cirugía, operación, prequirúrgico]
    restrictions: [*firstUrine, *medication]
    includedStudyIds: [biometria-hematica, quimica-sanguinea, tiempos-coagulacion, grupo-sanguineo, examen-general-orina]
    english:
      name: Pre-surgery panel
      description: The tests usually ordered before surgery.
      sampleType: Blood and urine
      restrictions: [*firstUrineEnglish, *medicationEnglish]

  - id: perfil-prenatal
    name: Perfil prenatal
    category: packages
    description: Los análisis del inicio del embarazo.
    sampleType: Sangre y orina
    priceMXN: '790.00'
    turnaroundDays: 1
    fastingHours: 8
    requiresAppointment: false
    active: true
    synonyms: [embarazo, pregnancy]
    restrictions: [*firstUrine, *cleanCatch, *photoId]
    includedStudyIds: [biometria-hematica, glucosa, grupo-sanguineo, vdrl, vih, examen-general-orina]
    english:
      name: Prenatal panel
      description: The tests for early pregnancy.
      sampleType: Blood and urine
      restrictions: [*firstUrineEnglish, *cleanCatchEnglish, *photoIdEnglish]
