import {type FC, useState} from 'react';
import {RowCard} from '../../components/Card';
import type {DocumentFieldValues} from '../../components/documents/values';
import {useWhenValid} from '../../components/forms/useWhenValid';
import {ButtonRow} from '../../components/Row';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {dotted} from '../../i18n/lists';
import type {ImportItem} from '../../logbook/import/items';
import {messages} from './messages';

interface Props {
  item: ImportItem;
  others: ImportItem[];
  /** Which of the item's pages is shown. */
  place: number;
  onSplit(values: DocumentFieldValues, starts: number[]): unknown;
  onJoin(values: DocumentFieldValues, other: ImportItem): unknown;
  onRemove(): unknown;
}

export const PageActions: FC<Props> = ({
  item: {pages},
  others,
  place,
  onSplit,
  onJoin,
  onRemove,
}) => {
  const {t} = useLocale();
  const whenValid = useWhenValid<DocumentFieldValues>();
  const [isJoining, setJoining] = useState(false);
  const split = (starts: number[]): unknown =>
    whenValid(values => onSplit(values, starts));
  const start = Math.max(place, 1);

  return (
    <Section
      title={t(messages.pages)}
      note={[...new Set(pages.map(({file}) => file.name))].join(', ')}>
      <RowCard>
        {pages.length > 1 && (
          <ButtonRow
            icon="scissor"
            title={t(messages.splitHere, {page: start + 1})}
            navigates={false}
            onPress={() => split([start])}
          />
        )}
        {pages.length > 2 && (
          <ButtonRow
            icon="block"
            title={t(messages.splitAll)}
            navigates={false}
            onPress={() => split([...pages.keys()].slice(1))}
          />
        )}
        {others.length > 0 && (
          <ButtonRow
            icon="link"
            title={t(messages.join)}
            onPress={() => setJoining(!isJoining)}
          />
        )}
        {isJoining &&
          others.map(other => (
            <ButtonRow
              key={other.key}
              title={other.fields.title}
              detail={dotted(other.fields.number, other.pages[0].file.name)}
              navigates={false}
              onPress={() => whenValid(values => onJoin(values, other))}
            />
          ))}
        <ButtonRow
          icon="delete"
          title={t(messages.remove)}
          navigates={false}
          onPress={onRemove}
        />
      </RowCard>
    </Section>
  );
};
