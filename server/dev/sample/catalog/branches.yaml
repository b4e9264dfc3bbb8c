# Sample branches in the format of PUT /lab/branches/{branchId}. Addresses and phones are fictional.

schedules:
  - &everyDay
    monday: {open: '07:00', close: '19:00'}
    tuesday: {open: '07:00', close: '19:00'}
    wednesday: {open: '07:00', close: '19:00'}
    thursday: {open: '07:00', close: '19:00'}
    friday: {open: '07:00', close: '19:00'}
    saturday: {open: '07:00', close: '19:00'}
    sunday: {open: '07:00', close: '14:00'}
  - &extended
    monday: {open: '07:00', close: '19:00'}
    tuesday: {open: '07:00', close: '19:00'}
    wednesday: {open: '07:00', close: '19:00'}
    thursday: {open: '07:00', close: '19:00'}
    friday: {open: '07:00', close: '19:00'}
    saturday: {open: '07:00', close: '15:00'}
    sunday: {open: '08:00', close: '13:00'}
  - &standard
    monday: {open: '07:00', close: '18:00'}
    tuesday: {open: '07:00', close: '18:00'}
    wednesday: {open: '07:00', close: '18:00'}
    thursday: {open: '07:00', close: '18:00'}
    friday: {open: '07:00', close: '18:00'}
    saturday: {open: '07:00', close: '14:00'}
  - &mornings
    monday: {open: '06:30', close: '14:00'}
    tuesday: {open: '06:30', close: '14:00'}
    wednesday: {open: '06:30', close: '14:00'}
    thursday: {open: '06:30', close: '14:00'}
    friday: {open: '06:30', close: '14:00'}
    saturday: {open: '07:00', close: '12:00'}

entries:
  - id: del-valle
    name: Del Valle
    lat: 19.3838
    lng: -99.1652
    address: Av. Coyoacán 1025, Col. del Valle, Benito Juárez
    city: Ciudad de México
    timeZone: America/Mexico_City
    hours: *everyDay
    services: [blood, urine, imaging, cardiology, gynecology, packages]
    phone: 55 5550 0101
    slotCapacity: 4
    active: true

  - id: coyoacan
    name: Coyoacán
    lat: 19.3467
    lng: -99.1617
    address: Av. Miguel Ángel de Quevedo 720, Coyoacán
    city: Ciudad de México
    timeZone: America/Mexico_City
    hours: *extended
    services: [blood, urine, imaging, cardiology, gynecology, packages]
    phone: 55 5550 0102
    slotCapacity: 3
    active: true

  - id: polanco
    name: Polanco
    lat: 19.4335
    lng: -99.1935
    address: Av. Horacio 845, Polanco, Miguel Hidalgo
    city: Ciudad de México
    timeZone: America/Mexico_City
    hours: *extended
    services: [blood, urine, imaging, cardiology, gynecology, packages]
    phone: 55 5550 0103
    slotCapacity: 4
    active: true

  - id: roma
    name: Roma Norte
    lat: 19.4178
    lng: -99.1601
    address: Av. Álvaro Obregón 142, Roma Norte, Cuauhtémoc
    city: Ciudad de México
    timeZone: America/Mexico_City
    hours: *standard
    services: [blood, urine, cardiology, gynecology, packages]
    phone: 55 5550 0104
    slotCapacity: 3
    active: true

  - id: lindavista
    name: Lindavista
    lat: 19.4903
    lng: -99.1301
    address: Av. Montevideo 310, Lindavista, Gustavo A. Madero
    city: Ciudad de México
    timeZone: America/Mexico_City
    hours: *standard
    services: [blood, urine, imaging, cardiology, packages]
    excludedStudyIds: [tomografia-craneo]
    phone: 55 5550 0105
    slotCapacity: 3
    active: true

  - id: santa-fe
    name: Santa Fe
    lat: 19.3659
    lng: -99.2621
    address: Av. Vasco de Quiroga 3650, Santa Fe, Cuajimalpa
    city: Ciudad de México
    timeZone: America/Mexico_City
    hours: *mornings
    services: [blood, urine, packages]
    phone: 55 5550 0106
    slotCapacity: 2
    active: true

  - id: coapa
    name: Coapa
    lat: 19.2982
    lng: -99.1262
    address: Canal de Miramontes 3150, Coapa, Tlalpan
    city: Ciudad de México
    timeZone: America/Mexico_City
    hours: *standard
    services: [blood, urine, imaging, cardiology, gynecology, packages]
    excludedStudyIds: [tomografia-craneo]
    phone: 55 5550 0107
    slotCapacity: 3
    active: true

  - id: iztapalapa
    name: Iztapalapa
    lat: 19.3562
    lng: -99.0901
    address: Calz. Ermita Iztapalapa 1380, Iztapalapa
    city: Ciudad de México
    timeZone: America/Mexico_City
    hours: *mornings
    services: [blood, urine, gynecology, packages]
    phone: 55 5550 0108
    slotCapacity: 3
    active: true

  - id: monterrey
    name: Monterrey Obispado
    lat: 25.6762
    lng: -100.3421
    address: Av. Hidalgo 2040, Obispado
    city: Monterrey
    timeZone: America/Monterrey
    hours: *extended
    services: [blood, urine, imaging, cardiology, gynecology, packages]
    phone: 81 5550 0109
    slotCapacity: 4
    active: true

  - id: guadalajara
    name: Guadalajara Providencia
    lat: 20.6952
    lng: -103.3851
    address: Av. Providencia 2480, Providencia
    city: Guadalajara
    timeZone: America/Mexico_City
    hours: *extended
    services: [blood, urine, imaging, cardiology, gynecology, packages]
    phone: 33 5550 0110
    slotCapacity: 3
    active: true

  - id: tijuana
    name: Tijuana Río
    lat: 32.5211
    lng: -117.0121
    address: Paseo de los Héroes 10150, Zona Río
    city: Tijuana
    timeZone: America/Tijuana
    hours: *extended
    services: [blood, urine, imaging, cardiology, gynecology, packages]
    phone: 664 555 0111
    slotCapacity: 3
    active: true

  - id: cancun
    name: Cancún Centro
    lat: 21.1561
    lng: -86.8351
    address: Av. Cobá 85, Supermanzana 24
    city: Cancún
    timeZone: America/Cancun
    hours: *standard
    services: [blood, urine, imaging, gynecology, packages]
    excludedStudyIds: [tomografia-craneo]
    phone: 998 555 0112
    slotCapacity: 2
    active: true
