import type {Locale, Message} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import {
  type Grouping,
  seaTimeBy,
  seaTimeOf,
} from '../../logbook/sea-time/breakdown';
import {phaseOf, shipsSailed} from '../../logbook/sea-time/contracts';
import type {Career} from './career';
import {type Html, html} from './html';
import {messages} from './messages';

export const summary = (
  {profile, contracts, today}: Career,
  {t, number, duration}: Locale,
): Html[] => {
  const served = contracts.filter(
    contract => phaseOf(contract, today) !== 'planned',
  );
  if (served.length === 0) {
    return [];
  }
  const total = seaTimeOf(served, profile.countingMethod, today);

  const figure = (label: Message, value: string): Html =>
    html`<div class="figure">
      <div class="value">${value}</div>
      <div class="label">${t(label)}</div>
    </div>`;

  const bars = (title: Message, grouping: Grouping): Html =>
    html`<div class="column">
      <h3>${t(title)}</h3>
      ${seaTimeBy(grouping, served, profile.countingMethod, today).map(
        group => html`<div class="share whole">
          <div class="ends">
            <span>${group.name || t(terms.notStated)}</span
            ><b>${duration(group.length)}</b>
          </div>
          <div class="track">
            <div
              style="width: ${Math.ceil(
                (100 * group.seaDays) / total.seaDays,
              )}%"></div>
          </div>
        </div>`,
      )}
    </div>`;

  return [
    html`<div class="figures">
      ${figure(terms.totalSeaTime, duration(total.length))}
      ${figure(messages.seaDays, number(total.seaDays))}
      ${figure(messages.contracts, number(served.length))}
      ${figure(messages.vessels, number(shipsSailed(served).length))}
    </div>`,
    html`<div class="ends">
      ${bars(terms.byRank, 'rank')}${bars(terms.byVesselType, 'vesselType')}
    </div>`,
  ];
};
