import type {Contract} from '../../logbook/records/contract';

const BALTIC = {company: 'Baltic Amber Lines', currency: 'USD'};
const MERIDIAN = {company: 'Meridian Crest Tankers', currency: 'USD'};
const NORDVAG = {company: 'Nordvåg Tankers AS', currency: 'EUR'};
const HANSE = {company: 'Hansekai Reederei', currency: 'EUR'};
const CALEDON = {company: 'Caledon Bulk Ltd', currency: 'GBP'};

// prettier-ignore
const FLEET = {
  // name: [IMO, flag, type, GT, DWT, engine, kW, employer]
  'Sørvåg Star': ['9000003', 'NO', 'Oil/chemical tanker', 29_735, 49_990, 'MAN B&W 6G50ME-C', 7_820, NORDVAG],
  'Sørvåg Sky': ['9000015', 'NO', 'Oil/chemical tanker', 23_240, 37_870, 'MAN B&W 6S50MC-C', 9_480, NORDVAG],
  'Sørvåg Spirit': ['9000027', 'MT', 'Oil tanker', 62_395, 114_760, 'MAN B&W 6S60MC-C', 13_560, NORDVAG],
  // Sørvåg Spirit, before she was sold.
  'Northern Fulmar': ['9000027', 'MH', 'Oil tanker', 62_395, 114_760, 'MAN B&W 6S60MC-C', 13_560, MERIDIAN],
  'Northern Petrel': ['9000039', 'LR', 'Oil tanker', 81_310, 158_420, 'MAN B&W 6S70MC-C', 18_660, MERIDIAN],
  'Northern Skua': ['9000041', 'MH', 'Product tanker', 42_010, 74_990, 'Sulzer 6RTA58T', 12_240, MERIDIAN],
  'Amber Tern': ['9000053', 'CY', 'Chemical tanker', 11_935, 19_980, 'Wärtsilä 6L46', 6_300, BALTIC],
  'Amber Gannet': ['9000065', 'MT', 'Chemical tanker', 8_540, 13_050, 'MaK 6M43C', 5_400, BALTIC],
  'Ziemia Kaszubska': ['7000009', 'PL', 'Bulk carrier', 16_450, 26_600, 'Sulzer 6RND68', 7_280, BALTIC],
  'Powstaniec Kociewski': ['8000006', 'PL', 'General cargo', 11_570, 15_620, 'Sulzer 5RTA58', 7_080, BALTIC],
  'Cape Shearwater': ['8000018', 'BS', 'Bulk carrier', 35_890, 68_760, 'Sulzer 6RTA62', 9_930, CALEDON],
  'Cape Kittiwake': ['9000077', 'IM', 'Bulk carrier', 88_930, 176_350, 'MAN B&W 6S70MC', 16_860, CALEDON],
  'Cape Guillemot': ['9000089', 'PA', 'Bulk carrier', 32_840, 58_110, 'MAN B&W 6S50MC-C', 8_400, CALEDON],
  'Hansekai Trader': ['9000091', 'AG', 'Container ship', 9_960, 11_430, 'MaK 9M43', 8_400, HANSE],
  'Hansekai Pacific': ['9000106', 'LR', 'Container ship', 40_540, 50_790, 'MAN B&W 8K90MC-C', 36_560, HANSE],
  'Hansekai Atlantic': ['9000118', 'PT', 'Container ship', 94_720, 112_170, 'MAN B&W 9S90ME-C', 47_430, HANSE],
  'Hansekai Horizon': ['9000120', 'PT', 'Container ship', 141_750, 146_090, 'WinGD 10X92', 52_700, HANSE],
} as const;

export type ShipName = keyof typeof FLEET;

type Ship = Pick<
  Contract,
  | 'vesselName'
  | 'imo'
  | 'flag'
  | 'vesselType'
  | 'grossTonnage'
  | 'deadweight'
  | 'engineType'
  | 'enginePowerKw'
  | 'company'
  | 'currency'
>;

/** What a contract says about an invented ship and her owner. */
export const shipNamed = (vesselName: ShipName): Ship => {
  const [
    imo,
    flag,
    vesselType,
    grossTonnage,
    deadweight,
    engineType,
    enginePowerKw,
    employer,
  ] = FLEET[vesselName];
  return {
    vesselName,
    imo,
    flag,
    vesselType,
    grossTonnage,
    deadweight,
    engineType,
    enginePowerKw,
    ...employer,
  };
};
