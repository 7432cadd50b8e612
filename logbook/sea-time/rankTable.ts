export type Department = 'deck' | 'engine' | 'electrical' | 'catering';

/** From the lowest. `senior` is a chief mate or second engineer, and `head` the one above. */
export const LEVELS = [
  'cadet',
  'rating',
  'able',
  'officer',
  'senior',
  'head',
] as const;
export type Level = (typeof LEVELS)[number];

export interface Rank {
  department: Department;
  level: Level;
  /** In the order of LANGUAGES, with commas between. */
  names: string;
  /** Its abbreviations and other spellings. Numbers and shortened words need only one. */
  others: string;
}

const rank = (
  department: Department,
  level: Level,
  names: string,
  others: string,
): Rank => ({department, level, names, others});

/** The most common first. */
// prettier-ignore
export const RANKS: Rank[] = [
  rank('deck', 'head', 'Master, Kapitan, Kapitän, Kapitein, Capitaine, Capitán, Капитан',
    'captain, capt, cpt, master mariner, mstr, skipper, kpt, kpt żw, kapitaen, gezagvoerder, commandant, км'),
  rank('deck', 'senior', 'Chief Officer, Starszy oficer, Erster Offizier, Eerste stuurman, Second capitaine, Primer oficial, Старший помощник',
    `C/O, C/Off, chief mate, C/M, C/Mate, 1/O, 1st officer, 1st mate, I oficer, st oficer, starszy oficer pokładowy,
    1 NO, 1 nautischer Offizier, primer oficial de puente, primer oficial de cubierta, старпом, спкм, ст помощник, старший помощник капитана`),
  rank('deck', 'officer', 'Second Officer, II oficer, Zweiter Offizier, Tweede stuurman, Lieutenant, Segundo oficial, Второй помощник',
    `2/O, 2/M, 2nd mate, II oficer pokładowy, 2 NO, 2 nautischer Offizier, lieutenant pont, 1er lieutenant, lieutenant navigation,
    segundo oficial de puente, segundo oficial de cubierta, 2 пкм, второй помощник капитана, второй штурман`),
  rank('deck', 'officer', 'Third Officer, III oficer, Dritter Offizier, Derde stuurman, Deuxième lieutenant, Tercer oficial, Третий помощник',
    `3/O, 3/M, 3rd mate, III oficer pokładowy, 3 NO, 3 nautischer Offizier, tercer oficial de puente, tercer oficial de cubierta,
    3 пкм, третий помощник капитана, третий штурман`),
  rank('engine', 'head', 'Chief Engineer, Starszy mechanik, Leitender Ingenieur, Hoofdwerktuigkundige, Chef mécanicien, Jefe de máquinas, Старший механик',
    'C/E, C/Eng, chief engineer officer, st mechanik, Leiter der Maschinenanlage, LdM, HWTK, hoofdmachinist, стармех, ст механик, главный механик'),
  rank('engine', 'senior', 'Second Engineer, II mechanik, Zweiter Ingenieur, Tweede werktuigkundige, Second mécanicien, Primer oficial de máquinas, Второй механик',
    '2/E, 2nd engineer officer, 1st engineer, 1/E, 1st assistant engineer, 1 A/E, 2 technischer Offizier, 2 TO, 2 Ing, 2e WTK, 2e machinist, primer maquinista'),
  rank('deck', 'able', 'Able Seaman, Starszy marynarz, Vollmatrose, Volmatroos, Matelot qualifié, Marinero de primera, Матрос 1 класса',
    'AB, AB seaman, able seafarer, able seafarer deck, able bodied seaman, quartermaster, helmsman, st marynarz, Matrose, timonier, marinero preferente, старший матрос'),
  rank('deck', 'cadet', 'Deck Cadet, Kadet pokładowy, Nautischer Offiziersassistent, Stuurmansleerling, Élève officier pont, Alumno de puente, Палубный кадет',
    `D/C, D/Cadet, D/Cdt, cadet deck, deck apprentice, deck trainee, deck officer cadet, nautical cadet, praktykant pokładowy, asystent pokładowy, NOA,
    Deckskadett, leerling stuurman, élève pont, alumno de cubierta, cadete de cubierta, кадет палубный`),
  rank('engine', 'officer', 'Third Engineer, III mechanik, Dritter Ingenieur, Derde werktuigkundige, Troisième mécanicien, Segundo oficial de máquinas, Третий механик',
    '3/E, 3rd engineer officer, 2nd assistant engineer, 2 A/E, 3 technischer Offizier, 3 TO, 3 Ing, 3e WTK, 3e machinist, segundo maquinista'),
  rank('engine', 'officer', 'Fourth Engineer, IV mechanik, Vierter Ingenieur, Vierde werktuigkundige, Quatrième mécanicien, Tercer oficial de máquinas, Четвёртый механик',
    '4/E, 4th engineer officer, 3rd assistant engineer, 3 A/E, 4 Ing, 4e WTK, tercer maquinista'),
  rank('electrical', 'officer', 'Electro-Technical Officer, Oficer elektroautomatyk, Elektrotechnischer Offizier, Elektrotechnisch officier, Officier électrotechnicien, Oficial electrotécnico, Электромеханик',
    'ETO, E/O, electrical officer, electrical engineer, El Eng, oficer elektryk, elektroautomatyk'),
  rank('engine', 'cadet', 'Engine Cadet, Kadet maszynowy, Technischer Offiziersassistent, Leerling-werktuigkundige, Élève officier machine, Alumno de máquinas, Машинный кадет',
    `E/C, E/Cadet, E/Cdt, cadet engine, engineer cadet, engineering cadet, engine apprentice, trainee engineer, TME, praktykant maszynowy,
    asystent maszynowy, TOA, Maschinenkadett, élève machine, cadete de máquinas, кадет машинный`),
  rank('deck', 'able', 'Bosun, Bosman, Bootsmann, Bootsman, Maître d’équipage, Contramaestre, Боцман', 'boatswain, bos’n, BSN, bosco'),
  rank('deck', 'rating', 'Ordinary Seaman, Marynarz, Leichtmatrose, Matroos, Matelot, Marinero, Матрос 2 класса',
    'OS, ord seaman, ordinary seafarer, deckhand, deck boy, deck rating, seaman, młodszy marynarz, marynarz wachtowy, Decksmann, lichtmatroos, marinero de puente, матрос'),
  rank('engine', 'able', 'Motorman, Motorzysta, Motorenwärter, Motorman, Ouvrier mécanicien, Motorista, Моторист',
    'M/M, MTM, able seafarer engine, QMED, starszy motorzysta, моторист 1 класса, моторист 2 класса'),
  rank('engine', 'rating', 'Oiler, Smarownik, Öler, Olieman, Graisseur, Engrasador, Смазчик', 'OLR, greaser, engine rating, marinero de máquinas'),
  rank('engine', 'rating', 'Wiper, Młodszy motorzysta, Maschinenhelfer, Poetser, Nettoyeur, Limpiador, Вайпер', 'WPR, engine boy'),
  rank('engine', 'able', 'Fitter, Fiter, Schlosser, Bankwerker, Ajusteur, Ajustador, Слесарь', 'FTR, engine fitter, фиттер, токарь'),
  rank('deck', 'able', 'Pumpman, Pompowy, Pumpenmann, Pompman, Pompiste, Bombero, Донкерман', 'pompiarz'),
  rank('electrical', 'able', 'Electrician, Elektryk, Elektriker, Elektricien, Électricien, Electricista, Электрик', 'ETR, electro-technical rating'),
  rank('catering', 'able', 'Chief Cook, Szef kuchni, Chefkoch, Chef-kok, Chef cuisinier, Jefe de cocina, Шеф-повар', 'C/Cook, chef'),
  rank('catering', 'rating', 'Cook, Kucharz, Koch, Kok, Cuisinier, Cocinero, Повар', '2nd cook, ship’s cook, Schiffskoch, scheepskok, кок'),
  rank('catering', 'rating', 'Steward, Steward, Steward, Steward, Steward, Camarero, Стюард', 'stewardess, chief steward, chief stewardess, ochmistrz'),
  rank('catering', 'rating', 'Messman, Pomocnik stewarda, Messesteward, Messbediende, Garçon de carré, Marmitón, Буфетчик', 'mess boy, MSM, дневальный'),
  rank('deck', 'officer', 'Officer of the Watch, Oficer wachtowy, Nautischer Wachoffizier, Stuurman, Chef de quart passerelle, Oficial de puente, Вахтенный помощник',
    `OOW, OICNW, deck officer, mate, watch officer, navigation officer, junior officer, J/O, 4/O, 4th officer, 4th mate, NWO, Wachoffizier,
    officier pont, вахтенный помощник капитана, впкм, штурман, 4 пкм`),
  rank('engine', 'officer', 'Engineer of the Watch, Mechanik wachtowy, Technischer Wachoffizier, Werktuigkundige, Chef de quart machine, Oficial de máquinas, Вахтенный механик',
    'EOOW, OICEW, engineer officer, watch engineer, oficer mechanik, WTK, scheepswerktuigkundige, officier mécanicien, lieutenant machine'),
  rank('deck', 'senior', 'Staff Captain, Zastępca kapitana, Staff-Kapitän, Stafkapitein, Commandant adjoint, Capitán adjunto, Стафф-капитан', 'staff capt'),
  rank('deck', 'officer', 'Safety Officer, Oficer bezpieczeństwa, Sicherheitsoffizier, Veiligheidsofficier, Officier de sécurité, Oficial de seguridad, Помощник по безопасности', 'safety off'),
  rank('deck', 'officer', 'DP Operator, Operator DP, DP-Operator, DP-operator, Opérateur DP, Operador de DP, Оператор ДП', 'DPO, SDPO, JDPO'),
];
