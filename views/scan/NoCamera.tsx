import type {FC} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {common} from '../../components/messages';
import {scrollingProps} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {messages} from './messages';

interface Props {
  isDenied: boolean;
  onRetry(): void;
  onSkip(): unknown;
}

export const NoCamera: FC<Props> = ({isDenied, onRetry, onSkip}) => {
  const {t} = useLocale();
  const {system} = useServices();
  return (
    <ScrollView {...scrollingProps}>
      <EmptyState
        icon="camera"
        title={t(isDenied ? messages.deniedTitle : messages.absentTitle)}
        text={t(isDenied ? messages.denied : messages.absent)}>
        {isDenied && (
          <Button
            label={t(common.openSettings)}
            onPress={system.openSettings}
          />
        )}
        <Button
          variant="secondary"
          label={t(messages.enterByHand)}
          onPress={onSkip}
        />
        <Button variant="plain" label={t(common.retry)} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
};
