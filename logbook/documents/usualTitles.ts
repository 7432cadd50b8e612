import type {Category} from '../records/document';

/**
 * The common documents, most common first, each with the phrases by which a
 * scanned page shows it (in the notation of the reader's tables).
 */
export const USUAL_TITLES: Record<Category, Record<string, string>> = {
  stcw: {
    'Basic Safety Training VI/1': `basic safety|training, sicherheitsgrundausbildung, basisveiligheid,
      formation de base à la sécurité, formación básica en seguridad, начальная подготовка по безопасности`,
    'Certificate of Competency': `certificate of competency|competence, befähigungszeugnis,
      vaarbevoegdheidsbewijs, brevet d'aptitude, título de competencia, dyplom oficera|kapitana|starszego,
      found competent to perform`,
    'Security Awareness VI/6': `security awareness, problematyki ochrony, sensibilisation à la sûreté,
      básica en protección`,
    'Survival Craft and Rescue Boats VI/2': `survival craft,
      survival craft and rescue boats other than fast rescue boats, other than fast rescue, überlebensfahrzeugen|überlebensfahrzeuge,
      świadectwo ratownika, reddingmiddelen, embarcations et radeaux, embarcaciones de supervivencia`,
    'Advanced Fire Fighting VI/3': `advanced fire|firefighting, advanced training in fire|firefighting,
      przeciwpożarowej stopnia|stopień wyższego|wyższy, fortschrittliche|moderne brandbekämpfung,
      brandbestrijding voor gevorderden, avancée à la lutte, avanzado en lucha`,
    'Medical First Aid VI/4': 'medical first aid, pierwszej pomocy medycznej',
    'Designated Security Duties VI/6': 'designated security duties',
    'GMDSS IV/2':
      'gmdss, certificate of competency as|for gmdss, general|restricted operator certificate',
    'Flag State Endorsement I/10': `endorsement attesting the recognition, endorsement of recognition,
      flag state endorsement, certificate of equivalent competency, certificate of recognition,
      regulation|regla|règle|reg i 10`,
    'Medical Care VI/4': 'medical care, opieki medycznej',
    'Personal Survival Techniques VI/1':
      'personal survival techniques, indywidualnych technik ratunkowych',
    'Fire Prevention and Fire Fighting VI/1': 'fire prevention',
    'Elementary First Aid VI/1': 'elementary first aid',
    'Personal Safety and Social Responsibilities VI/1':
      'personal safety and social',
    'Ship Security Officer VI/5': `ship security officer, oficera ochrony statku, gefahrenabwehr auf dem schiff,
      agent de sûreté du navire, oficial de protección del buque`,
    'Navigational Watch Rating II/4':
      'part of a navigational watch, navigational watch rating',
    'Engine Room Watch Rating III/4':
      'part of an engineering|engine, engine room watch rating',
    'Able Seafarer Deck II/5': 'able seafarer deck',
    'Able Seafarer Engine III/5': 'able seafarer engine',
    'ECDIS II/1': 'ecdis, electronic chart display',
    'Type-Specific ECDIS': `type specific ecdis, ecdis type specific, type specific training|familiarisation|familiarization`,
    'Radar and ARPA II/1': `arpa, automatic radar plotting, radar navigation|observer|simulator|observation`,
    'Bridge Resource Management II/1':
      'bridge resource management, bridge team and resource management',
    'Engine Room Resource Management III/1': 'engine room resource management',
    'Fast Rescue Boats VI/2': `fast rescue boat|boats|craft, szybkich łodzi ratowniczych, schnelle|schnellen bereitschaftsboote|bereitschaftsbooten,
      snelle hulpverleningsboten, canots de secours rapides, botes de rescate rápidos`,
    'High Voltage III/1':
      'high voltage, wysokiego napięcia, hochspannung|hoogspanning, haute tension, alto voltaje',
    'Dangerous Goods (HAZMAT)': `dangerous|hazardous goods|cargo|cargoes|substances|materials, dangerous and hazardous, hazmat,
      ładunków|towarów niebezpiecznych, gefahrgut, gevaarlijke stoffen, marchandises dangereuses, mercancías peligrosas`,
    'Ship Handling and Manoeuvring':
      'ship handling, shiphandling, manewrowania statkiem',
    'Basic Oil and Chemical Tanker Training V/1-1':
      'basic training for oil, basic oil and chemical',
    'Advanced Oil Tanker Training V/1-1':
      'advanced training for oil, advanced oil tanker',
    'Advanced Chemical Tanker Training V/1-1':
      'advanced training for chemical, advanced chemical tanker',
    'Basic Liquefied Gas Tanker Training V/1-2':
      'basic training for liquefied|gas, basic liquefied gas',
    'Advanced Liquefied Gas Tanker Training V/1-2':
      'advanced training for liquefied|gas, advanced liquefied gas',
    'Crowd Management V/2': 'crowd management',
    'Crisis Management and Human Behaviour V/2': 'crisis management',
    'Certificate of Competency Endorsement I/2':
      'endorsement attesting the issue, certificate of competency endorsement i 2',
    'Certificate of Receipt of Application I/10': 'receipt of application',
    'Basic IGF Code Training V/3':
      'basic training for service on ships subject, basic igf',
    'Basic Polar Waters Training V/4':
      'basic training for ships operating in polar, basic polar',
  },
  medical: {
    'Seafarer Medical Certificate I/9': `medical certificate, medical fitness|examination certificate, eng1, eng 1,
      certificate of medical fitness, świadectwo zdrowia, seediensttauglichkeitszeugnis, geneeskundige verklaring,
      certificat médical, certificado médico, медицинское свидетельство|заключение`,
    'International Certificate of Vaccination':
      'certificate of vaccination, international de vaccination',
    'Drug and Alcohol Test': 'drug and alcohol, drug alcohol',
  },
  passport: {
    Passport:
      'passport|paszport|reisepass|paspoort|passeport|pasaporte|паспорт',
  },
  visa: {
    'US C1/D Visa': 'c1 d, c 1 d, c1d',
    'Schengen Visa': 'schengen|schengenstaten',
    'Australian Maritime Crew Visa': 'maritime crew visa, subclass 988',
    'US B1/B2 Visa': 'b1 b2, b1b2',
  },
  seamansBook: {
    "Seaman's Book": `seaman|seamans|seafarer book, książeczka żeglarska, seefahrtbuch, monsterboekje,
      livret professionnel maritime, libreta marítima, мореходная книжка`,
    'Discharge Book': 'discharge book',
    "Seafarer's Identity Document":
      'seafarer|seafarers identity document, удостоверение личности моряка',
    "Seafarer's Record Book":
      'seafarer|seafarers|seaman record book, identification and record book',
    'Continuous Discharge Certificate': 'continuous discharge certificate',
  },
  other: {
    "Ship's Cook Certificate":
      'ship cook certificate, certificate of competency as ship cook',
    'Seafarer Employment Agreement': 'employment agreement',
    'BOSIET Offshore Safety Training': 'bosiet, basic offshore safety',
    'Helicopter Underwater Escape Training':
      'huet, helicopter underwater escape',
    'Dynamic Positioning':
      'dynamic positioning, dp operator|induction|simulator|basic|advanced',
    'Transportation Worker Identification Credential':
      'twic, transportation worker identification',
  },
};

export const usualTitles = (category: Category): string[] =>
  Object.keys(USUAL_TITLES[category]);
