const FLEET = [
  ['Sørvåg Star', '9000003', 'NO', 'Oil tanker', 62400],
  ['Baltic Petrel', '9000015', 'MT', 'Bulk carrier', 43000],
  ['Northern Fulmar', '9000027', 'MH', 'Oil tanker', 81300],
  ['Cape Shearwater', '9000039', 'LR', 'Container ship', 94700],
  ['Amber Tern', '9000041', 'CY', 'Chemical tanker', 11900],
  ['Pacific Gannet', '9000053', 'PA', 'Bulk carrier', 32800],
  ['Hanse Skua', '9000065', 'AG', 'General cargo', 7500],
] as const;

/** Invented ships. */
export const SHIPS = FLEET.map(
  ([vesselName, imo, flag, vesselType, grossTonnage]) => ({
    vesselName,
    imo,
    flag,
    vesselType,
    company: `${vesselName.split(' ')[0]} Shipping`,
    grossTonnage,
    deadweight: (grossTonnage * 17) / 10,
    engineType: 'MAN B&W 6S60MC',
    enginePowerKw: grossTonnage / 4,
  }),
);
