import {memoised} from '../memoised';
import type {Language} from '../records/preferences';
import {fold, plainWords, tidy} from '../text';
import {nameIn} from './names';

export const TANKER_CARGOES = ['oil', 'chemical', 'gas'] as const;
export type TankerCargo = (typeof TANKER_CARGOES)[number];

export interface VesselType {
  /** In the order of LANGUAGES, with commas between. */
  names: string;
  /** Words that give it away. A star stands for any ending. */
  words: string;
  /** Present on every tanker. */
  cargoes?: TankerCargo[];
}

const type = (
  names: string,
  words: string,
  cargoes?: TankerCargo[],
): VesselType => ({names, words, cargoes});

// prettier-ignore
const ANY_TANKER = type('Tanker, Tankowiec, Tanker, Tanker, Navire-citerne, Buque tanque, Танкер', 'zbiornikowiec, tankschiff, tankschip', []);

/** The most common first, but a general type after the particular ones. */
// prettier-ignore
const VESSEL_TYPES: VesselType[] = [
  type('Bulk carrier, Masowiec, Massengutfrachter, Bulkcarrier, Vraquier, Granelero, Балкер', 'bulk*, b c, ore carrier, capesize, supramax, kamsarmax, massengut*, навалочн*'),
  type('Container ship, Kontenerowiec, Containerschiff, Containerschip, Porte-conteneurs, Portacontenedores, Контейнеровоз', 'container*, cont, feeder, boxship'),
  type('Oil tanker, Tankowiec do ropy, Öltanker, Olietanker, Pétrolier, Petrolero, Нефтяной танкер', 'crude, vlcc, ulcc, suezmax, aframax, shuttle tanker, tanker oil, bitumen, asphalt, ropowiec, rohol*, нефтеналивн*, нефтян*', ['oil']),
  type('Chemical tanker, Chemikaliowiec, Chemikalientanker, Chemicaliëntanker, Chimiquier, Quimiquero, Химовоз', 'chem*', ['chemical']),
  type('Oil/chemical tanker, Produktowiec-chemikaliowiec, Öl-/Chemikalientanker, Olie-/chemicaliëntanker, Pétrolier-chimiquier, Petrolero-quimiquero, Нефтехимовоз', 'oil chem*, oil and chem*, chem* oil, chem* and oil, prod* chem*, chem* prod*, ol und chem*, olie en chem*', ['oil', 'chemical']),
  type('General cargo, Drobnicowiec, Stückgutfrachter, Stukgoedschip, Cargo polyvalent, Carga general, Сухогруз', 'gen cargo, g c, dry cargo, multipurpose, multi purpose, mpp, mpv, coaster, stuckgut*, mehrzweck*, kumo'),
  type('LNG carrier, Gazowiec LNG, LNG-Tanker, LNG-tanker, Méthanier, Metanero, Газовоз СПГ', 'lng*, gnl, спг, fsru', ['gas']),
  type('LPG carrier, Gazowiec LPG, LPG-Tanker, LPG-tanker, Transporteur de GPL, Gasero de GLP, Газовоз СУГ', 'lpg*, vlgc, gpl, glp, ethylene, butanier', ['gas']),
  type('Product tanker, Produktowiec, Produktentanker, Productentanker, Transporteur de produits raffinés, Buque de productos, Продуктовоз', 'prod* tanker, tanker prod*, product* carrier, bunker*, oil product*, produktowy, mr tanker, lr1, lr2', ['oil']),
  type('Gas carrier, Gazowiec, Gastanker, Gastanker, Gazier, Gasero, Газовоз', 'gas tanker, tanker gas, liquefied gas, flussiggas*', ['gas']),
  type('Gas/chemical tanker, Gazowiec-chemikaliowiec, Gas-/Chemikalientanker, Gas-/chemicaliëntanker, Gazier-chimiquier, Gasero-quimiquero, Газовоз-химовоз', 'gas chem*, chem* gas', ['gas', 'chemical']),
  ANY_TANKER,
  type('Car carrier, Samochodowiec, Autotransporter, Autoschip, Transporteur de voitures, Portavehículos, Автомобилевоз', 'pctc, pcc, vehicle* carrier, автовоз'),
  type('Ferry, Prom, Fähre, Veerboot, Ferry, Ferri, Паром', 'ro pax, ropax, fahrschiff, transbordador, transbordeur'),
  type('Ro-ro, Ro-ro, RoRo-Schiff, Roroschip, Roulier, Ro-ro, Ролкер', 'roro, rorowiec, conro, ро ро'),
  type('Reefer, Chłodniowiec, Kühlschiff, Koelschip, Navire frigorifique, Buque frigorífico, Рефрижератор', 'refrigerated, frigorifi*'),
  type('Heavy lift, Ciężarowiec, Schwergutschiff, Zwareladingschip, Transporteur de colis lourds, Carga pesada, Тяжеловоз', 'heavylift, heavy load, schwergut*'),
  type('Cruise ship, Wycieczkowiec, Kreuzfahrtschiff, Cruiseschip, Paquebot, Crucero, Круизное судно', 'cruise, круизн*'),
  type('Passenger ship, Statek pasażerski, Fahrgastschiff, Passagiersschip, Navire à passagers, Buque de pasaje, Пассажирское судно', 'passenger, passagier*'),
  type('Anchor handler, Holownik AHTS, Ankerziehschlepper, Ankerbehandelingsschip, Releveur d’ancres, Buque de manejo de anclas, Якорезаводчик', 'ahts, aht, anchor handling'),
  type('Platform supply vessel, Statek zaopatrzeniowy, Versorger, Bevoorradingsschip, Ravitailleur, Buque de suministro, Судно снабжения', 'psv, osv, supply, снабженец'),
  type('Offshore construction, Statek konstrukcyjny, Offshore-Bauschiff, Constructieschip, Navire de construction, Buque de construcción, Строительное судно', 'ocv, csv, dsv, pipe lay*, pipelay*'),
  type('Cable layer, Kablowiec, Kabelleger, Kabellegger, Câblier, Cablero, Кабелеукладчик', 'cable, clv'),
  type('Drillship, Statek wiertniczy, Bohrschiff, Boorschip, Navire de forage, Buque de perforación, Буровое судно', 'drill*'),
  type('FPSO, FPSO, FPSO, FPSO, FPSO, FPSO, FPSO', 'fso'),
  type('Dredger, Pogłębiarka, Baggerschiff, Baggerschip, Drague, Draga, Земснаряд', 'dredg*, tshd, sleephopper*'),
  type('Tug, Holownik, Schlepper, Sleepboot, Remorqueur, Remolcador, Буксир', 'tugboat, towboat, atb'),
  type('Research vessel, Statek badawczy, Forschungsschiff, Onderzoeksschip, Navire de recherche, Buque de investigación, Научное судно', 'research, survey, seismic, нис'),
  type('Fishing vessel, Statek rybacki, Fischereifahrzeug, Vissersschip, Navire de pêche, Pesquero, Рыболовное судно', 'fishing, trawler, chalutier, траулер'),
  type('Yacht, Jacht, Yacht, Jacht, Yacht, Yate, Яхта', 'superyacht, megayacht'),
];

const patternOf = memoised(({names, words}: VesselType): RegExp => {
  const phrases = [
    ...names.split(',').map(plainWords),
    ...fold(words).split(', '),
  ];
  return new RegExp(` (${phrases.join('|').replaceAll('*', '\\S*')}) `);
});

/** The ship type that the user's text stands for, if the table knows it. */
export const recogniseVesselType = memoised(
  (text: string): VesselType | undefined => {
    const words = ` ${plainWords(text)} `;
    const named = VESSEL_TYPES.filter(each => patternOf(each).test(words));
    const cargoes = named.flatMap(each => each.cargoes ?? []);
    const combined = VESSEL_TYPES.find(
      ({cargoes: own = []}) =>
        own.length > 1 && own.every(cargo => cargoes.includes(cargo)),
    );
    if (combined) {
      return combined;
    }
    // An "LNG ferry" only burns it, and a "bulk chemical tanker" is no bulk carrier.
    const saysTanker = named.includes(ANY_TANKER);
    return (
      named.find(each => Boolean(each.cargoes) === saysTanker) ?? named.at(0)
    );
  },
);

/** A recognised type's usual name, and any other text as it is. */
export const vesselTypeName = (text: string, language: Language): string => {
  const recognised = recogniseVesselType(text);
  return recognised ? nameIn(language, recognised) : tidy(text);
};

export const usualVesselTypes = memoised((language: Language) =>
  VESSEL_TYPES.map(each => nameIn(language, each)),
);

/** Whether it is a tanker for all of these cargoes. With none, whether it is any tanker. */
export const isTankerFor = (cargoes: TankerCargo[], text: string): boolean => {
  const carried = recogniseVesselType(text)?.cargoes;
  return (
    carried !== undefined && cargoes.every(cargo => carried.includes(cargo))
  );
};
