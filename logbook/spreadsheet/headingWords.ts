import {fold} from '../text';

/**
 * The words of headings in the seven languages, by what they mean. A star
 * stands for any ending or beginning, so "Schiffstyp" is a vessel and a type.
 */
// prettier-ignore
const WORDS = {
  vessel: `vessel*, vsl, ship, ships, shipname, boat, yacht, craft, rig, mv, m v, statek, statk*, jednostk*, schiff*, fahrzeug*, schip, schepen, scheeps*, vaartuig*,
    navire*, bateau, bâtiment, buque*, barco, nave, embarcación, судно, судна, судов, судне, т х, теплоход*`,
  name: 'name, *name, nazwa, naam, *naam, nom, nombre, название, наименование, имя',
  type: 'type, *type, kind, category, typ, *typ, rodzaj, art, schiffsart, *gattung, soort, *soort, genre, tipo, clase, тип, вид',
  imo: 'imo, imono, imonr, imonummer, imonumber, omi, имо, lloyds, lloyd s',
  flag: `flag*, registry, port of registry, home port, bander*, vlag*, pavillon, pabellón, флаг*, порт приписки, heimathafen, thuishaven,
    port macierzysty, przynależność, port d attache`,
  country: 'country, nationality, regist*, kraj, rejestr*, land, nationalität, nationaliteit, pays, nationalité, immatriculation, país, nacionalidad, matrícula, страна',
  rank: `rank, ranks, position, rating, role, job, post, designation, served as, serving as, sailed as, stanowisk*, funkcja, stopień, ranga, jako,
    dienstgrad, dienststellung, stellung, funktion, tätigkeit, als, rang, functie, positie, hoedanigheid, fonction*, function, poste, emploi, grade, qualité,
    puesto, empleo, rango, grado, categoría, plaza, función, должност*, звание, позиция, ранг`,
  rankOrOther: 'cargo, capacity, duty, duties, title, as',
  company: `company, companies, co, employer*, owner*, shipowner*, operator, principal, armator*, firma, firmy, pracodawc*, reeder*, arbeitgeber, eigner, *eigner, unternehmen,
    rederij, reder, werkgever, maatschappij, bedrijf, eigenaar, compagnie, armateur, armement, employeur, société, entreprise, navier*, armador*, empresa, compañía, empleador,
    компани*, судовладел*, работодател*, владелец, фирма, оператор`,
  agent: `agent*, agenc*, manning, crewing*, manager*, management, bereeder*, uitzendbureau, крюинг*, круинг*, агент*, менеджер`,
  gross: `gt, g t, grt, gross, brz, brt, bt, brutto*, bruto*, brut, brute, tjb, ums, trb, брт, врт, брутто, валов*, вместимость, pojemność, jauge, arqueo`,
  deadweight: `dwt, d w, dw, dwat, tdw, deadweight, dead weight, nośność, tragfähigkeit, tragfaehigkeit, draagvermogen, laadvermogen, port en lourd, tpl,
    peso muerto, tpm, дедвейт*, дэдвейт*, двт`,
  tonnage: 'tonnage, tonaż, tonelaje, vermessung, тоннаж',
  net: 'net, netto*, nette, neto, nt, nrt, nrz, нетто, чистая',
  engine: `engine, engines, eng, m e, me, propulsion, machinery, silnik*, sg, napęd*, motor*, *motor, maschine*, hauptmaschine*, hauptmotor*, antrieb*, hoofdmotor*, voortstuwing*,
    moteur*, machine*, máquina*, двигател*, гд, сэу, гэу`,
  power: 'power, output, moc, leistung, *leistung, vermogen, *vermogen, puissance, potencia, мощн*',
  kilowatts: 'kw, kilowatt*, квт',
  horsepower: 'hp, bhp, shp, horsepower, horse power',
  metricHorsepower: 'km, ps, pk, ch, cv, л с, лс',
  signOn: `sign on, signed on, signing on, signon, sign in, s on, son, join*, embark*, engaged, engagement, shipped, shipment, boarded, boarding, hired,
    zamustr*, zaokręt*, angemustert, anmuster*, einstieg*, eingestiegen, einschiff*, dienstantritt, aangemonsterd, aanmonster*, inscheping, opgestapt,
    embarq*, embarco, embarcado, enrol*, alta, посадк*, прибыти*, приём*, принят, зачислен*`,
  signOff: `sign off, signed off, signing off, signoff, sign out, off board, s off, soff, left, leaving, paid off, pay off, disembark*, debark*, discharge*, relieved,
    wymustr*, zmustr*, wyokręt*, abgemustert, abmuster*, ausstieg*, ausgestiegen, ausschiff*, von bord, van boord, afgemonsterd, afmonster*, ontscheping, afgestapt,
    débarq*, desembar*, desenrol*, baja, cese, списан*, убыти*, увольнени*, уволен`,
  start: 'start*, begin*, *beginn, commence*, since, first day, początek, rozpocz*, anfang*, aanvang*, vanaf, début, desde, inicio, comienzo, начал*',
  end: `end, ended, ending, enddate, finish*, completed, completion, until, till, last day, koniec, zakończ*, ende, *ende, enddatum, bis, eind*, tot, t m, fin, final, hasta, término,
    окончани*, конец`,
  from: 'from, on, od, von, vom, van, du, del, с, c, от',
  to: 'to, off, do, au, al, по, до',
  onBoard: 'on board, onboard, aboard, an bord, aan boord, à bord, a bordo',
  planned: 'plan*, expected, estimated, est, due, scheduled, tentative, relief, przewidywan*, geplan*, voraussichtlich*, verwacht*, prévu*, previst*, план*, ожидаем*',
  date: 'date, dates, data, daty, datum, *datum, fecha*, дата, даты',
  period: 'period*, okres, termin, zeitraum, *zeitraum, период*, срок, сроки',
  place: 'port, ports, place, where, location, miejsce, hafen, *hafen, ort, *sort, haven, *haven, plaats, *plaats, lieu, puerto, lugar, порт, место',
  wage: `wage*, salary, pay, płaca, pensja, wynagrodzeni*, heuer, *heuer, gehalt, *gehalt, lohn, *lohn, gage, *gage, salaris, *salaris, loon, *loon,
    salaire, solde, rémunération, salario, sueldo, paga, remuneración, зарплата, заработная плата, з п, зп, оклад`,
  rate: 'rate, *rate, stawka, *satz, tarief, *tarief, taux, tarif, tarifa, ставка',
  earnings: 'earn*, income, zarob*, verdienst, *verdienst, verdiend, inkomsten, gains, revenus, ingresos, ganado, заработок, заработано, доход',
  paid: 'paid, payment, received, wypła*, zapłac*, bezahlt*, gezahlt*, zahlung*, betaal*, payé, paiement, pagado, pago, cobrado, оплат*, оплач*, выпла*',
  amount: 'amount, kwota, betrag, bedrag, montant, importe, сумма',
  currency: 'currency, curr, cur, ccy, waluta, währung, waehrung, valuta, munt*, devise, monnaie, moneda, divisa, валюта',
  total: 'total*, łączn*, razem, suma, gesamt*, summe, totaal*, всего, итого, общ*',
  contract: 'contract*, kontrakt*, umow*, vertrag*, contrat, contrato, контракт*',
  day: 'day*, daily, d, dd, pd, dzień, dzienn*, dni, tag*, t, tt, dag*, jour*, j, jj, día*, diari*, день, дня, дней, дневн*, сутки, суточн*, число, д, дд',
  month: 'month*, mth*, mo, m, mm, mmm, pm, mies*, monat*, mtl, maand*, mois, mensuel*, mes, meses, mensual*, мес*, ежемесячн*, м, мм',
  year: 'year*, annual*, annum, pa, yr, y, yy, yyyy, rok, roczn*, rr, rrrr, jahr*, jjjj, jaar*, année*, annuel*, año*, anual*, aa, aaaa, год*, гг, гггг',
  notes: `note*, remark*, comment*, notatki, uwagi, notiz*, bemerkung*, anmerkung*, notitie*, opmerking*, bijzonderheden, remarque*, observa*, nota*, comentario*,
    заметки, примечани*, комментари*`,
  /** What a contract does not record. */
  other: `reason*, cause, phone, tel, telephone, mail, email, address, contact, call sign, callsign, mmsi, official, built, length, loa, teu, mw, мвт, area, trade, trading, route,
    aux, auxiliary, generator*, thruster*, boiler*, department, dept, overtime, bonus, leave pay, allotment, tax, hour*, week*, signature, stamp,
    powód, przyczyna, adres, telefon*, budowy, rejon, długość, grund, *grund, baujahr, fahrtgebiet, *signal, rufzeichen, länge, stunde*, woche*, adresse,
    reden, bouwjaar, vaargebied, roepnaam, lengte, uur*, motif, longueur, horaire, indicatif, motivo, causa, eslora, hora, semana*, dirección, teléfono,
    причина, адрес, телефон*, контакт*, постройки, район, длина, позывной`,
  /** The other tables of an application form. */
  otherTable: `certificate*, licen*, course*, training*, document*, passport, visa, book, issue*, expir*, valid*, birth, school, college, institut*, universit*, education, relation*, vaccin*,
    świadectw*, certyfikat*, dyplom*, kurs*, szkoleni*, dokument*, wydani*, ważn*, urodzenia, szkoł*, uczelni*, zeugnis*, *zeugnis, zertifikat*, lehrgang*, ausgestellt, ausstellung*, gültig*, geburt*, schule, *schule,
    certificaat, diplom*, cursus, opleiding*, afgifte*, afgegeven, geldig*, geboorte*, brevet*, certificat*, délivr*, naissance, école, formation, certificado*, curso*, título*, expedición, caducidad, nacimiento, escuela,
    сертификат*, диплом*, свидетельств*, документ*, курс, курсы, курса, выда*, действ*, годен, рождения, учебн*`,
  filler: `of, the, s, a, p, at, in, per, for, no, nr, n, number, main, make, maker, model, sea, service, served, held, particulars, details, shipping, state, basic, tons, tonnes, ton, mt,
    lp, numer, na, za, w, główn*, des, der, pro, am, nummer, het, merk, de, la, le, l, en, par, numéro, marque, el, por, marca,
    п, номер, в, на, за, главн*, марка, модель, работы, т, тонн`,
};

export type Term = keyof typeof WORDS | 'unknown';

const LONGEST_PHRASE = 3;
const SHORTEST_STEM = 3;

const listTerms = (): Map<string, Term> =>
  new Map(
    (Object.keys(WORDS) as (keyof typeof WORDS)[]).flatMap(term =>
      fold(WORDS[term])
        .split(', ')
        .map(phrase => [phrase, term] as const),
    ),
  );

let termsByPhrase: Map<string, Term> | undefined;

const termOf = (phrase: string): Term | undefined =>
  (termsByPhrase ??= listTerms()).get(phrase);

/** What the longest known beginning and the longest known ending mean. */
const termsOfStems = (word: string): Term[] => {
  let beginning: Term | undefined;
  let ending: Term | undefined;
  for (let length = word.length; length >= SHORTEST_STEM; length--) {
    beginning ??= termOf(`${word.slice(0, length)}*`);
    ending ??= termOf(`*${word.slice(-length)}`);
  }
  return ending ? [beginning ?? 'unknown', ending] : [beginning ?? 'unknown'];
};

const CAMEL_CASE = /([a-z]{2})([A-Z])/g;
const DOTTED_INITIALS = /(?<![a-zа-я])[a-zа-я](?:\.[a-zа-я])+(?![a-zа-я])/g;

/** Folded, and without digits or punctuation. "signOn" is two words, and "D.W.T." is one. */
export const wordsIn = (text: string): string[] =>
  fold(text.replace(CAMEL_CASE, '$1 $2'))
    .replace(DOTTED_INITIALS, initials => initials.replaceAll('.', ''))
    .match(/[a-zа-я]+/g) ?? [];

/** What each word or phrase means, in the order of the text. */
export const termsIn = (text: string): Term[] => {
  const words = wordsIn(text);
  const terms: Term[] = [];
  for (let start = 0; start < words.length; ) {
    const phrase = words.slice(start, start + LONGEST_PHRASE);
    while (phrase.length > 1 && !termOf(phrase.join(' '))) {
      phrase.pop();
    }
    const term = termOf(phrase.join(' '));
    terms.push(...(term ? [term] : termsOfStems(phrase[0])));
    start += phrase.length;
  }
  return terms;
};

export const hasAny = (terms: Term[], ...wanted: Term[]): boolean =>
  wanted.some(term => terms.includes(term));
