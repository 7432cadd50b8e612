import type {FC} from 'react';
import {useLocale} from '../helpers/locale';
import {EmptyState} from './EmptyState';
import {messages} from './messages';

export const NoMatches: FC = () => {
  const {t} = useLocale();
  return (
    <EmptyState
      icon="search"
      title={t(messages.noMatches)}
      text={t(messages.noMatchesHint)}
    />
  );
};
