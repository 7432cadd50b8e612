import {type FC, useEffect, useEffectEvent} from 'react';
import {Banner} from '../../components/Banner';
import {BrandCard} from '../../components/BrandCard';
import {RowCard} from '../../components/Card';
import {common} from '../../components/messages';
import {ButtonRow, Row} from '../../components/Row';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect} from '../../helpers/store';
import {useAction} from '../../helpers/useAction';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import {proStateNames} from '../../i18n/messages';
import {dayOf} from '../../logbook/days';
import {grantsPro} from '../../logbook/pro/entitlement';
import {FREE_LIMITS} from '../../logbook/pro/limits';
import type {ScreenParams} from '../../services/navigator';
import {selectDevice} from '../../store/device';
import {selectIsCovered} from '../../store/lock/selectors';
import {selectIsPro, selectProState} from '../../store/selectors';
import {messages, reasons} from './messages';
import {Offer} from './Offer';

export const Pro: FC<ScreenParams['Pro']> = ({reason, onPurchased}) => {
  const {t, date} = useLocale();
  const {run} = useAction();
  const {billing, syncStore, system} = useServices();
  const navigation = useNavigation();
  const state = useSelect(selectProState);
  useTopBar({
    title: t(messages.title),
    left: {label: t(common.close), onPress: navigation.close},
  });

  const expiresAt = useSelect(selectDevice).entitlement?.expiresAt;
  const trialEnd =
    state === 'trial' && expiresAt
      ? t(messages.trialEnds, {date: date(dayOf(new Date(expiresAt)))})
      : undefined;

  // The store's sheet can take long enough to lock the app, and nothing may open above the lock.
  const mayGoOn = useSelect(all => selectIsPro(all) && !selectIsCovered(all));
  const goOn = useEffectEvent(
    () => onPurchased && run(() => navigation.close().then(onPurchased)),
  );
  useEffect(() => {
    if (mayGoOn) {
      goOn();
    }
  }, [mayGoOn]);

  return (
    <ScrollScreen>
      <Section>
        <BrandCard
          title={t(messages.heading)}
          text={t(reason ? reasons[reason] : messages.freeTier, FREE_LIMITS)}
        />
        {state === 'expired' && (
          <Banner kind="info" text={t(messages.lapsed)} />
        )}
        <RowCard>
          <Row icon="idcard" title={t(messages.unlimited)} />
          <Row icon="bell" title={t(messages.reminders)} />
          <Row icon="file-pdf" title={t(messages.share)} />
          {syncStore && <Row icon="cloud-sync" title={t(messages.sync)} />}
        </RowCard>
      </Section>
      <Section note={`${t(messages.renewal)} ${t(messages.privacyNote)}`}>
        {grantsPro(state) ? (
          <Banner
            announced
            kind="success"
            title={t(proStateNames[state])}
            text={trialEnd}
          />
        ) : (
          <Offer />
        )}
      </Section>
      <RowCard>
        <ButtonRow
          title={t(messages.manage)}
          onPress={() => system.openUrl(billing.manageUrl)}
        />
        <ButtonRow
          title={t(messages.terms)}
          onPress={() => system.openUrl(billing.termsUrl)}
        />
        <ButtonRow
          title={t(common.privacyPolicy)}
          onPress={() => navigation.push({screen: 'Privacy'})}
        />
      </RowCard>
    </ScrollScreen>
  );
};
