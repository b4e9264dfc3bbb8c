# The sample body of PUT /lab/profile. The certifications and their issuers are fictional.
name: Laboratorio Aclara
phone: 55 5550 0100
email: contacto@example.com
address: Av. Coyoacán 1025, Col. del Valle, Benito Juárez, Ciudad de México
certifications:
  - name: Acreditación de laboratorio clínico
    issuer: Organismo nacional de muestra
    description: Ejemplo de una acreditación de competencia técnica. No es una certificación real.
    scope: national
    validUntil: '2030-06-30'
    english:
      name: Clinical laboratory accreditation
      issuer: Sample national body
      description: An example of a technical competence accreditation. It is not a real certification.
  - name: Evaluación externa de la calidad
    issuer: Programa nacional de muestra
    description: Ejemplo de un programa que compara resultados entre laboratorios. No es una certificación real.
    scope: national
    english:
      name: External quality assessment
      issuer: Sample national program
      description: An example of a program that compares results between labs. It is not a real certification.
  - name: Sistema de gestión de la calidad
    issuer: Organismo internacional de muestra
    description: Ejemplo de una certificación de procesos. No es una certificación real.
    scope: international
    validUntil: '2030-11-30'
    english:
      name: Quality management system
      issuer: Sample international body
      description: An example of a process certification. It is not a real certification.
