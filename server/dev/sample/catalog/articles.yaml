# Sample articles in the format of PUT /lab/articles/{articleId}. No clinician has reviewed them.

sources:
  - &source Contenido de muestra de Aclara, sin revisión médica ni aval de terceros.
  - &sourceEnglish Aclara sample content, without medical review or third-party endorsement.

entries:
  - id: ayuno
    relatedStudyIds: [glucosa, perfil-lipidos]
    title: Cómo hacer bien el ayuno
    topic: Preparación
    summary: Qué sí puedes tomar, cuándo empezar y qué hacer si lo rompes.
    source: *source
    body: |
      <p>Lo que comes cambia durante varias horas la glucosa y las grasas de tu sangre. El ayuno permite medirlas siempre en las mismas condiciones.</p>
      <h2>Cuenta hacia atrás</h2>
      <p>Si tu cita es a las 7:30 y tu estudio pide <strong>12 horas</strong>, termina de cenar a las 19:30. Ayunar mucho más tiempo no mejora el resultado.</p>
      <h2>Durante el ayuno</h2>
      <ul>
        <li>Puedes tomar agua simple.</li>
        <li>Evita café, té, jugos, chicles y dulces.</li>
        <li>No fumes ni hagas ejercicio intenso.</li>
      </ul>
      <blockquote>Si tienes diabetes, estás embarazada o el estudio es para un niño, pregunta a tu médico antes de ayunar.</blockquote>
      <h2>Si comiste algo</h2>
      <p>Dínoslo en recepción. Algunos estudios pueden hacerse de todos modos y otros conviene cambiarlos de día.</p>
    english:
      title: How to fast for a test
      topic: Preparation
      summary: What you can drink, when to start and what to do if you break the fast.
      source: *sourceEnglish
      body: |
        <p>Food changes the glucose and fats in your blood for several hours. Fasting lets us measure them under the same conditions every time.</p>
        <h2>Count backwards</h2>
        <p>If your appointment is at 7:30 and your study needs <strong>12 hours</strong>, finish dinner by 19:30. Fasting much longer does not improve the result.</p>
        <h2>While you fast</h2>
        <ul>
          <li>You can drink plain water.</li>
          <li>Avoid coffee, tea, juice, gum and candy.</li>
          <li>Do not smoke or exercise hard.</li>
        </ul>
        <blockquote>If you have diabetes, are pregnant or the study is for a child, ask your doctor before fasting.</blockquote>
        <h2>If you ate something</h2>
        <p>Tell the front desk. Some studies can still go ahead, and others are better moved to another day.</p>

  - id: muestra-de-orina
    relatedStudyIds: [examen-general-orina, urocultivo]
    title: Tu muestra de orina, paso a paso
    topic: Preparación
    summary: Una buena recolección evita repetir el estudio.
    source: *source
    body: |
      <p>La primera orina de la mañana es la más concentrada. Usa un frasco estéril, de farmacia o de cualquiera de nuestras sucursales.</p>
      <h2>Los pasos</h2>
      <ol>
        <li>Lávate las manos y asea la zona genital.</li>
        <li>Abre el frasco sin tocar el interior.</li>
        <li>Deja caer el primer chorro en el inodoro.</li>
        <li>Llena el frasco hasta la mitad y ciérralo bien.</li>
        <li>Entrégalo en menos de dos horas.</li>
      </ol>
      <blockquote>Avísanos si estás en tu periodo o si tomas antibióticos.</blockquote>
    english:
      title: Your urine sample, step by step
      topic: Preparation
      summary: A good collection saves you from repeating the study.
      source: *sourceEnglish
      body: |
        <p>The first urine of the morning is the most concentrated. Use a sterile container from a pharmacy or any of our branches.</p>
        <h2>The steps</h2>
        <ol>
          <li>Wash your hands and the genital area.</li>
          <li>Open the container without touching the inside.</li>
          <li>Let the first stream go into the toilet.</li>
          <li>Fill the container halfway and close it well.</li>
          <li>Hand it in within two hours.</li>
        </ol>
        <blockquote>Tell us if you are on your period or taking antibiotics.</blockquote>

  - id: valores-de-referencia
    relatedStudyIds: [quimica-sanguinea]
    title: Qué son los valores de referencia
    topic: Tus resultados
    summary: Un valor fuera de rango no es un diagnóstico.
    source: *source
    body: |
      <p>Junto a cada valor verás un rango. Es el intervalo en el que se encuentra la mayoría de las personas sanas con el método que usa el laboratorio.</p>
      <h2>Por qué cambian</h2>
      <p>El rango depende de la edad, el sexo, el equipo y las unidades. Por eso conviene comparar cada valor con el rango de <strong>su propio reporte</strong>.</p>
      <h2>Si un valor sale marcado</h2>
      <ul>
        <li>Revisa si seguiste la preparación.</li>
        <li>Anota tus síntomas y tus medicamentos.</li>
        <li>Comparte el reporte completo con tu médico.</li>
      </ul>
      <blockquote>Solo tu médico puede interpretar tus resultados. No cambies un tratamiento por tu cuenta.</blockquote>
    english:
      title: What reference ranges mean
      topic: Your results
      summary: A value outside the range is not a diagnosis.
      source: *sourceEnglish
      body: |
        <p>Next to each value you will see a range. It is the interval where most healthy people fall with the method that the lab uses.</p>
        <h2>Why they differ</h2>
        <p>The range depends on age, sex, equipment and units. That is why each value should be compared with the range on <strong>its own report</strong>.</p>
        <h2>If a value is flagged</h2>
        <ul>
          <li>Check whether you followed the preparation.</li>
          <li>Write down your symptoms and medication.</li>
          <li>Share the full report with your doctor.</li>
        </ul>
        <blockquote>Only your doctor can interpret your results. Do not change a treatment on your own.</blockquote>

  - id: glucosa-y-a1c
    relatedStudyIds: [glucosa, hemoglobina-glucosilada, control-diabetes]
    title: Glucosa y hemoglobina glucosilada
    topic: Tus resultados
    summary: Una es la foto de hoy; la otra, el resumen de tres meses.
    source: *source
    body: |
      <p>Ambos estudios hablan del azúcar en tu sangre, pero responden preguntas distintas.</p>
      <h2>Glucosa en ayuno</h2>
      <p>Muestra tu nivel en el momento de la toma. Puede variar con la cena, el sueño, el estrés o una infección.</p>
      <h2>Hemoglobina glucosilada</h2>
      <p>También se llama <strong>HbA1c</strong>. Refleja tu promedio de dos a tres meses y no necesita ayuno. La anemia y el embarazo pueden influir en ella.</p>
      <h2>Para tu consulta</h2>
      <ul>
        <li>Lleva tus resultados anteriores.</li>
        <li>Menciona si hay diabetes en tu familia.</li>
        <li>Pregunta cada cuánto repetir los estudios.</li>
      </ul>
    english:
      title: Glucose and hemoglobin A1c
      topic: Your results
      summary: One is today’s snapshot; the other sums up three months.
      source: *sourceEnglish
      body: |
        <p>Both studies are about the sugar in your blood, but they answer different questions.</p>
        <h2>Fasting glucose</h2>
        <p>It shows your level when the sample is taken. It can vary with dinner, sleep, stress or an infection.</p>
        <h2>Hemoglobin A1c</h2>
        <p>Also called <strong>HbA1c</strong>, it reflects your average over two to three months and needs no fasting. Anemia and pregnancy can affect it.</p>
        <h2>For your visit</h2>
        <ul>
          <li>Bring your earlier results.</li>
          <li>Mention any diabetes in your family.</li>
          <li>Ask how often to repeat the studies.</li>
        </ul>

  - id: colesterol
    relatedStudyIds: [perfil-lipidos]
    title: "Colesterol: qué significa cada número"
    topic: Prevención
    summary: HDL, LDL y triglicéridos, en palabras sencillas.
    source: *source
    body: |
      <p>Tu cuerpo necesita colesterol para formar células y hormonas. Cuando está alto no suele dar síntomas, y por eso se mide.</p>
      <h2>Lo que verás en tu reporte</h2>
      <ul>
        <li><strong>LDL:</strong> en exceso puede acumularse en las arterias.</li>
        <li><strong>HDL:</strong> ayuda a llevar el colesterol de vuelta al hígado.</li>
        <li><strong>Triglicéridos:</strong> grasa que guardas como energía.</li>
      </ul>
      <h2>Tu meta es personal</h2>
      <p>Depende de tu edad, tu presión, si fumas y tus antecedentes. Tu médico la define contigo.</p>
    english:
      title: "Cholesterol: what each number means"
      topic: Prevention
      summary: HDL, LDL and triglycerides in plain words.
      source: *sourceEnglish
      body: |
        <p>Your body needs cholesterol to build cells and hormones. High cholesterol rarely causes symptoms, which is why it is measured.</p>
        <h2>What your report shows</h2>
        <ul>
          <li><strong>LDL:</strong> in excess it can build up in the arteries.</li>
          <li><strong>HDL:</strong> helps carry cholesterol back to the liver.</li>
          <li><strong>Triglycerides:</strong> fat that you store for energy.</li>
        </ul>
        <h2>Your target is personal</h2>
        <p>It depends on your age, blood pressure, smoking and history. Your doctor sets it with you.</p>

  - id: chequeo-anual
    relatedStudyIds: [chequeo-general]
    title: Cómo aprovechar tu chequeo
    topic: Prevención
    summary: Qué llevar, qué preguntar y qué guardar.
    source: *source
    body: |
      <p>Un chequeo sirve para notar cambios antes de que den molestias. No todas las personas necesitan los mismos estudios: elígelos con tu médico.</p>
      <h2>Antes de venir</h2>
      <ol>
        <li>Lee la preparación de cada estudio.</li>
        <li>Haz una lista de tus medicamentos y suplementos.</li>
        <li>Agenda temprano para que el ayuno sea más llevadero.</li>
      </ol>
      <h2>Después</h2>
      <p>Guarda tus resultados. Ver cómo cambia un valor con los años suele decir más que una sola medición.</p>
    english:
      title: Getting the most from a checkup
      topic: Prevention
      summary: What to bring, what to ask and what to keep.
      source: *sourceEnglish
      body: |
        <p>A checkup helps you notice changes before they cause trouble. Not everyone needs the same studies: choose them with your doctor.</p>
        <h2>Before you come</h2>
        <ol>
          <li>Read the preparation for each study.</li>
          <li>List your medication and supplements.</li>
          <li>Book early so that fasting is easier.</li>
        </ol>
        <h2>Afterwards</h2>
        <p>Keep your results. How a value changes over the years often says more than a single measurement.</p>

  - id: electrocardiograma
    relatedStudyIds: [electrocardiograma, holter]
    title: Qué esperar de un electrocardiograma
    topic: Preparación
    summary: Diez minutos, sin agujas y sin dolor.
    source: *source
    body: |
      <p>El electrocardiograma registra las señales eléctricas de tu corazón. El equipo solo las lee: no envía electricidad a tu cuerpo.</p>
      <h2>Durante el estudio</h2>
      <p>Te recostarás y colocaremos electrodos en tu pecho, brazos y piernas. Respira con normalidad y procura no moverte ni hablar.</p>
      <h2>Cómo prepararte</h2>
      <ul>
        <li>Usa ropa de dos piezas.</li>
        <li>No te pongas crema en el pecho.</li>
      </ul>
      <blockquote>Si tienes dolor de pecho, falta de aire o un desmayo, no esperes una cita: llama al <a href="tel:911">911</a>.</blockquote>
    english:
      title: What to expect from an electrocardiogram
      topic: Preparation
      summary: Ten minutes, no needles and no pain.
      source: *sourceEnglish
      body: |
        <p>An electrocardiogram records your heart’s electrical signals. The device only reads them: it sends no electricity into your body.</p>
        <h2>During the study</h2>
        <p>You will lie down and we will place electrodes on your chest, arms and legs. Breathe normally and try not to move or talk.</p>
        <h2>How to prepare</h2>
        <ul>
          <li>Wear two-piece clothing.</li>
          <li>Do not put lotion on your chest.</li>
        </ul>
        <blockquote>If you have chest pain, shortness of breath or fainting, do not wait for an appointment: call <a href="tel:911">911</a>.</blockquote>

  - id: primera-mastografia
    relatedStudyIds: [mastografia-bilateral, ultrasonido-mamario]
    title: Tu primera mastografía
    topic: Salud de la mujer
    summary: Cómo es el estudio y cómo hacerlo más cómodo.
    source: *source
    body: |
      <p>La mastografía puede mostrar cambios en la mama antes de que se sientan. Pregunta a tu médico a qué edad empezar y cada cuánto repetirla.</p>
      <h2>Cómo es</h2>
      <p>Una técnica coloca cada mama entre dos placas y la comprime unos segundos. La visita dura unos veinte minutos.</p>
      <h2>Para estar más cómoda</h2>
      <ul>
        <li>Agenda la semana después de tu periodo.</li>
        <li>No uses desodorante, talco ni crema.</li>
        <li>Si sientes dolor, dilo: podemos ajustar la posición.</li>
      </ul>
      <blockquote>Es común que pidan imágenes adicionales. Por sí solo, eso no significa que haya cáncer.</blockquote>
    english:
      title: Your first mammogram
      topic: Women’s health
      summary: What the study is like and how to make it more comfortable.
      source: *sourceEnglish
      body: |
        <p>A mammogram can show changes in the breast before they can be felt. Ask your doctor when to start and how often to repeat it.</p>
        <h2>What it is like</h2>
        <p>A technologist places each breast between two plates and compresses it for a few seconds. The visit takes about twenty minutes.</p>
        <h2>To be more comfortable</h2>
        <ul>
          <li>Book for the week after your period.</li>
          <li>Skip deodorant, powder and lotion.</li>
          <li>If it hurts, say so: we can adjust the position.</li>
        </ul>
        <blockquote>Being asked for more images is common. On its own, it does not mean that there is cancer.</blockquote>

  - id: papanicolaou-y-colposcopia
    relatedStudyIds: [papanicolaou, colposcopia, vph]
    title: Papanicolaou, VPH y colposcopía
    topic: Salud de la mujer
    summary: Tres estudios distintos que cuidan el cuello del útero.
    source: *source
    body: |
      <p>Se parecen en la preparación, pero cada uno busca algo diferente.</p>
      <h2>En qué se distinguen</h2>
      <ul>
        <li><strong>Papanicolaou:</strong> busca cambios en las células.</li>
        <li><strong>Prueba de VPH:</strong> busca el virus que puede causarlos.</li>
        <li><strong>Colposcopía:</strong> permite ver el tejido con aumento.</li>
      </ul>
      <h2>Antes de tu cita</h2>
      <p>Ven fuera de tu periodo y evita las relaciones sexuales y las duchas vaginales 48 horas antes. Puedes pedir una pausa en cualquier momento.</p>
    english:
      title: Pap smear, HPV test and colposcopy
      topic: Women’s health
      summary: Three different studies that look after the cervix.
      source: *sourceEnglish
      body: |
        <p>Their preparation is similar, but each looks for something different.</p>
        <h2>How they differ</h2>
        <ul>
          <li><strong>Pap smear:</strong> looks for changes in the cells.</li>
          <li><strong>HPV test:</strong> looks for the virus that can cause them.</li>
          <li><strong>Colposcopy:</strong> shows the tissue under magnification.</li>
        </ul>
        <h2>Before your appointment</h2>
        <p>Come outside your period, and avoid intercourse and douching for 48 hours. You can ask for a pause at any time.</p>

  - id: ninos-en-el-laboratorio
    relatedStudyIds: [biometria-hematica]
    title: Cómo acompañar a un niño a su toma de sangre
    topic: Familia
    summary: Ideas para que la visita sea más tranquila.
    source: *source
    body: |
      <p>Los niños llevan mejor la toma cuando saben qué va a pasar y tienen cerca a alguien de confianza.</p>
      <h2>En casa</h2>
      <ul>
        <li>Explícale con la verdad: sentirá un piquete corto.</li>
        <li>Dale agua simple, a menos que su médico diga otra cosa.</li>
        <li>Deja que elija un juguete para acompañarlo.</li>
      </ul>
      <h2>En la sucursal</h2>
      <p>Puedes sentarlo en tus piernas. Contar, cantar o soplar despacio ayuda a distraerlo. Lleva algo de comer para después.</p>
      <blockquote>Pregunta a su pediatra cuántas horas debe ayunar: suele ser menos tiempo que un adulto.</blockquote>
    english:
      title: Helping a child through a blood draw
      topic: Family
      summary: Ideas for a calmer visit.
      source: *sourceEnglish
      body: |
        <p>Children cope better when they know what will happen and have someone they trust nearby.</p>
        <h2>At home</h2>
        <ul>
          <li>Be honest: they will feel a quick pinch.</li>
          <li>Offer plain water, unless their doctor says otherwise.</li>
          <li>Let them pick a toy to bring.</li>
        </ul>
        <h2>At the branch</h2>
        <p>They can sit on your lap. Counting, singing or blowing slowly helps distract them. Bring a snack for afterwards.</p>
        <blockquote>Ask their pediatrician how long they should fast: it is often less than for an adult.</blockquote>
