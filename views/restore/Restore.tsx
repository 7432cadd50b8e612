import type {FC} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loading} from '../../components/Loading';
import {common} from '../../components/messages';
import {ScrollScreen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import {Decision} from './Decision';
import {messages} from './messages';
import {useRestore} from './useRestore';

export const Restore: FC = () => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {state, chooseFile, restore} = useRestore();
  useTopBar({
    title: t(messages.title),
    left: {
      label: t(common.close),
      onPress: () => state.step !== 'restoring' && navigation.close(),
    },
  });

  return (
    <ScrollScreen>
      {state.step === 'choose' && state.error && (
        <Banner kind="error" {...state.error} />
      )}
      {state.step === 'choose' && (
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
          onDecide={(mode, broughtBack) =>
            restore(state.staged, mode, broughtBack)
          }
        />
      )}
      {state.step === 'restoring' && <Loading label={t(messages.restoring)} />}
    </ScrollScreen>
  );
};
