import type {FC} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loading} from '../../components/Loading';
import {common} from '../../components/messages';
import {ScrollScreen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useTopBar} from '../../helpers/useTopBar';
import {Decision} from './Decision';
import {Failure} from './Failure';
import {messages} from './messages';
import {Outcome} from './Outcome';
import {useRestore} from './useRestore';

export const Restore: FC = () => {
  const {t} = useLocale();
  const {state, chooseFile, restore, close} = useRestore();
  useTopBar({
    title: t(messages.title),
    left: {
      label: t(common.close),
      onPress: close,
    },
  });

  return (
    <ScrollScreen
      footer={
        state.step === 'done' && (
          <Button grow label={t(messages.done)} onPress={close} />
        )
      }>
      {state.step === 'failed' && <Failure error={state.error} />}
      {(state.step === 'choose' || state.step === 'failed') && (
        <EmptyState
          icon="import"
          title={t(messages.introTitle)}
          text={t(messages.intro)}>
          <Button
            icon="folder-open"
            label={t(messages.chooseFile)}
            onPress={chooseFile}
          />
        </EmptyState>
      )}
      {state.step === 'checking' && (
        <Loading label={t(messages.checking)} share={state.share} />
      )}
      {state.step === 'decide' && (
        <Decision
          staged={state.staged}
          onDecide={mode => restore(state.staged, mode)}
        />
      )}
      {state.step === 'restoring' && <Loading label={t(messages.restoring)} />}
      {state.step === 'done' && <Outcome outcome={state.outcome} />}
    </ScrollScreen>
  );
};
