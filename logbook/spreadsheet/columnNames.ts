import {type Language, LANGUAGES} from '../records/preferences';
import type {ColumnField} from './types';

/** In the order of LANGUAGES. Export writes these, and import knows them. */
// prettier-ignore
const COLUMN_NAMES: Record<ColumnField, string[]> = {
  vesselName: ['Vessel', 'Statek', 'Schiff', 'Schip', 'Navire', 'Buque', 'Судно'],
  imo: ['IMO number', 'Numer IMO', 'IMO-Nummer', 'IMO-nummer', 'Numéro OMI', 'Número OMI', 'Номер ИМО'],
  flag: ['Flag', 'Bandera', 'Flagge', 'Vlag', 'Pavillon', 'Bandera', 'Флаг'],
  vesselType: ['Vessel type', 'Typ statku', 'Schiffstyp', 'Scheepstype', 'Type de navire', 'Tipo de buque', 'Тип судна'],
  rank: ['Rank', 'Stanowisko', 'Dienstgrad', 'Rang', 'Fonction', 'Cargo', 'Должность'],
  signOn: ['Sign-on', 'Zamustrowanie', 'Anmusterung', 'Aanmonstering', 'Embarquement', 'Embarque', 'Посадка'],
  signOff: ['Sign-off', 'Wymustrowanie', 'Abmusterung', 'Afmonstering', 'Débarquement', 'Desembarque', 'Списание'],
  plannedEnd: ['Planned end', 'Planowany koniec', 'Geplantes Ende', 'Gepland einde', 'Fin prévue', 'Fin previsto', 'Плановое окончание'],
  company: ['Company', 'Armator', 'Reederei', 'Rederij', 'Compagnie', 'Naviera', 'Компания'],
  grossTonnage: ['Gross tonnage', 'Pojemność brutto', 'Bruttoraumzahl', 'Brutotonnage', 'Jauge brute', 'Arqueo bruto', 'Валовая вместимость'],
  deadweight: ['Deadweight', 'Nośność', 'Tragfähigkeit', 'Draagvermogen', 'Port en lourd', 'Peso muerto', 'Дедвейт'],
  engineType: ['Engine type', 'Typ silnika', 'Motortyp', 'Motortype', 'Type de moteur', 'Tipo de motor', 'Тип двигателя'],
  enginePowerKw: ['Power (kW)', 'Moc (kW)', 'Leistung (kW)', 'Vermogen (kW)', 'Puissance (kW)', 'Potencia (kW)', 'Мощность (кВт)'],
  currency: ['Currency', 'Waluta', 'Währung', 'Valuta', 'Devise', 'Moneda', 'Валюта'],
  monthlyWage: ['Monthly wage', 'Płaca miesięczna', 'Monatsheuer', 'Maandgage', 'Salaire mensuel', 'Salario mensual', 'Зарплата в месяц'],
  dayRate: ['Day rate', 'Stawka dzienna', 'Tagessatz', 'Dagtarief', 'Taux journalier', 'Tarifa diaria', 'Дневная ставка'],
  totalPay: ['Total pay', 'Wynagrodzenie łącznie', 'Gesamtheuer', 'Totale gage', 'Salaire total', 'Salario total', 'Зарплата за контракт'],
  paidStatus: ['Paid status', 'Status wypłaty', 'Zahlungsstatus', 'Betaalstatus', 'État du paiement', 'Estado del pago', 'Статус оплаты'],
  amountPaid: ['Amount paid', 'Wypłacona kwota', 'Gezahlter Betrag', 'Betaald bedrag', 'Montant payé', 'Importe pagado', 'Выплаченная сумма'],
  notes: ['Notes', 'Notatki', 'Notizen', 'Notities', 'Notes', 'Notas', 'Заметки'],
  period: ['Period (from–to)', 'Okres (od–do)', 'Zeitraum (von–bis)', 'Periode (van–tot)', 'Période (du–au)', 'Periodo (desde–hasta)', 'Период (с–по)'],
  enginePowerHp: ['Power (hp)', 'Moc (KM)', 'Leistung (PS)', 'Vermogen (pk)', 'Puissance (ch)', 'Potencia (CV)', 'Мощность (л. с.)'],
};

export const columnName = (field: ColumnField, language: Language): string =>
  COLUMN_NAMES[field][LANGUAGES.indexOf(language)];
