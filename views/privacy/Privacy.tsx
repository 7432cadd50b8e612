import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {common} from '../../components/messages';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useTopBar} from '../../helpers/useTopBar';
import {messages} from './messages';

const PARAGRAPHS = [
  [messages.nothingTitle, messages.nothing],
  [messages.deviceTitle, messages.device],
  [messages.sharingTitle, messages.sharing],
  [messages.othersTitle, messages.others],
  [messages.deletingTitle, messages.deleting],
];

export const Privacy: FC = () => {
  const {t} = useLocale();
  useTopBar({title: t(common.privacyPolicy)});
  return (
    <ScrollScreen>
      {PARAGRAPHS.map(([title, text]) => (
        <Section key={title.id} title={t(title)}>
          <Card>
            <AppText size="detail">{t(text)}</AppText>
          </Card>
        </Section>
      ))}
    </ScrollScreen>
  );
};
