import type {FC} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CountedSections} from '../../components/CountedSections';
import {Figure} from '../../components/Figure';
import {TextRow} from '../../components/ListItem';
import {common} from '../../components/messages';
import {NavyTheme} from '../../components/NavyTheme';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSnapshot} from '../../helpers/store';
import {dotted} from '../../i18n/lists';
import {MEGABYTE} from '../../logbook/records/size';
import {selectProfile} from '../../store/logbook';
import {
  type PreparedCopies,
  SEND_MEGABYTES,
} from '../../store/send/prepareCopies';
import {messages} from './messages';

const LARGEST_NAMED = 5;

interface Props {
  copies: PreparedCopies;
  onShare(): Promise<void>;
  onBack(): void;
}

export const Prepared: FC<Props> = ({
  copies: {files, sizes, incomplete},
  onShare,
  onBack,
}) => {
  const {t, number} = useLocale();

  const megabytes = SEND_MEGABYTES[useSnapshot(selectProfile).sendSize];
  const total = files.reduce((sum, {bytes}) => sum + bytes, 0);
  const sizeText = (bytes: number): string =>
    t(messages.megabytes, {
      size: number(Math.ceil((10 * bytes) / MEGABYTE) / 10),
    });
  const largest = sizes
    .slice(0, LARGEST_NAMED)
    .map(({title, bytes}) => dotted(title, sizeText(bytes)));

  return (
    <Screen
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label={t(messages.back)}
            onPress={onBack}
          />
          {files.length > 0 && (
            <Button
              grow
              icon="share-alt"
              label={t(common.share)}
              onPress={onShare}
            />
          )}
        </>
      }>
      <CountedSections
        sections={[{heading: messages.files, data: files}]}
        renderRow={({name, bytes}) => (
          <TextRow title={name} lines={[sizeText(bytes)]} />
        )}
        header={
          <Section>
            <NavyTheme>
              <Card>
                <Figure label={t(messages.total)} value={sizeText(total)} />
              </Card>
            </NavyTheme>
            {total > megabytes * MEGABYTE && (
              <Banner
                announced
                kind="warning"
                title={t(messages.tooLarge, {megabytes})}
                text={largest.join('\n')}
              />
            )}
            {incomplete.length > 0 && (
              <Banner
                announced
                kind="warning"
                title={t(messages.incomplete)}
                text={incomplete.join('\n')}
              />
            )}
          </Section>
        }
      />
    </Screen>
  );
};
