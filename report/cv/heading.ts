import type {Locale, Message} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import {MARK_PATH} from '../../theme/mark';
import type {Career} from './career';
import {type Content, type Html, html} from './html';
import {messages} from './messages';

export const heading = ({profile, today}: Career, {t, date}: Locale): Html => {
  const fact = (label: Message, value: string | undefined): Content =>
    value &&
    html`<div class="fact">
      <div class="label">${t(label)}</div>
      ${value}
    </div>`;
  const facts = [
    fact(terms.nationality, profile.nationality),
    fact(terms.dateOfBirth, profile.dateOfBirth && date(profile.dateOfBirth)),
    fact(
      terms.availableFrom,
      profile.availableFrom && date(profile.availableFrom),
    ),
    fact(terms.email, profile.email),
    fact(terms.phone, profile.phone),
    fact(terms.nearestAirport, profile.nearestAirport),
  ].filter(Boolean);

  return html`<header>
      <div class="top">
        <div>
          <h1>${profile.fullName}</h1>
          <div class="rank">${profile.rank}</div>
        </div>
        <div class="brand">
          <svg viewBox="0 0 48 48" width="40" height="40">
            <path fill-rule="evenodd" d="${MARK_PATH}" />
          </svg>
          <div>Dittybox</div>
        </div>
      </div>
      ${facts.length > 0 && html`<div class="facts">${facts}</div>`}
    </header>
    <div class="as-of">${t(messages.asOf, {date: date(today)})}</div>`;
};
