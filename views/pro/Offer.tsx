import {type FC, useState} from 'react';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Loading} from '../../components/Loading';
import {common} from '../../components/messages';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useLoaded} from '../../helpers/useLoaded';
import type {Locale, Message} from '../../i18n/locale';
import type {Product} from '../../services/billing';
import {purchasePro, restorePurchases} from '../../store/pro';
import {selectIsPurchasePending} from '../../store/selectors';
import {messages} from './messages';

const PER_PERIOD = {
  day: messages.perDay,
  week: messages.perWeek,
  month: messages.perMonth,
  year: messages.perYear,
};

const priceText = (
  {price, period, trialDays}: Product,
  {t}: Locale,
): string => {
  const regular = t(PER_PERIOD[period.unit], {price, count: period.count});
  return trialDays
    ? t(messages.trialThen, {days: trialDays, price: regular})
    : regular;
};

type Request = 'buy' | 'restore';

export const Offer: FC = () => {
  const locale = useLocale();
  const {t} = locale;
  const dispatch = useStoreDispatch();
  const product = useLoaded(useServices().billing.getProduct);
  const {logger} = useServices();
  const isPending = useSelect(selectIsPurchasePending);
  const [{notice, failed}, setOutcome] = useState<{
    notice?: Message;
    failed?: Request;
  }>({});

  /** Resolves with what the user should be told, if anything. */
  const send = async (request: Request): Promise<Message | undefined> => {
    if (request === 'buy') {
      await dispatch(purchasePro());
      return undefined;
    }
    const hasPro = await dispatch(restorePurchases());
    return hasPro ? undefined : messages.nothingToRestore;
  };

  const attempt = async (request: Request): Promise<void> => {
    setOutcome({});
    try {
      setOutcome({notice: await send(request)});
      // The store has answered, so it can give the price too.
      if (product.status === 'failed') {
        product.retry();
      }
    } catch (error) {
      logger.error('billing', error);
      setOutcome({failed: request});
    }
  };

  const reloadProduct = (): void => {
    setOutcome({});
    product.retry();
  };
  const retry =
    product.status === 'failed'
      ? reloadProduct
      : failed && (() => attempt(failed));

  return (
    <>
      {product.status === 'loading' && (
        <Loading label={t(messages.contacting)} />
      )}
      {product.status === 'ready' && (
        <>
          <AppText bold centred>
            {priceText(product.value, locale)}
          </AppText>
          <Button
            icon="crown"
            label={t(
              product.value.trialDays
                ? messages.startTrial
                : messages.subscribe,
            )}
            onPress={() => attempt('buy')}
          />
        </>
      )}
      {retry && (
        <Banner
          kind="error"
          title={t(messages.unreachableTitle)}
          text={t(messages.unreachable)}
          actions={[{label: t(common.retry), onPress: retry}]}
        />
      )}
      {isPending && <Banner announced kind="info" text={t(messages.pending)} />}
      {notice && <Banner announced kind="info" text={t(notice)} />}
      <Button
        variant="plain"
        icon="reload"
        label={t(messages.restore)}
        onPress={() => attempt('restore')}
      />
    </>
  );
};
