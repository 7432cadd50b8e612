import {
  Component,
  type FC,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useLocale} from '../../helpers/locale';
import {useNavigation} from '../../helpers/useNavigation';
import type {Logger} from '../../services/logger';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {common} from '../messages';
import {ScrollScreen} from '../Screen';
import {messages} from './messages';

interface Props {
  /** False for a screen that has nothing beneath it. */
  canGoBack: boolean;
}

const ErrorFallback: FC<Props & {onRetry(): void}> = ({canGoBack, onRetry}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <EmptyState
        icon="tool"
        title={t(messages.crashTitle)}
        text={t(messages.crash)}>
        <Button label={t(common.retry)} onPress={onRetry} />
        {canGoBack && (
          <Button
            variant="secondary"
            label={t(messages.goBack)}
            onPress={navigation.close}
          />
        )}
      </EmptyState>
    </ScrollScreen>
  );
};

export class ErrorBoundary extends Component<
  PropsWithChildren<Props & {logger: Logger}>
> {
  state = {hasThrown: false};

  static getDerivedStateFromError(): {hasThrown: boolean} {
    return {hasThrown: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.logger.error('render', error);
  }

  render(): ReactNode {
    return this.state.hasThrown ? (
      <ErrorFallback
        canGoBack={this.props.canGoBack}
        onRetry={() => this.setState({hasThrown: false})}
      />
    ) : (
      this.props.children
    );
  }
}
