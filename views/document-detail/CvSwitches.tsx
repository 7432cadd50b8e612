import type {FC} from 'react';
import {RowCard} from '../../components/Card';
import {SwitchRow} from '../../components/Row';
import {useLocale} from '../../helpers/locale';
import {useStoreDispatch} from '../../helpers/store';
import type {Document} from '../../logbook/records/document';
import {changeDocument} from '../../store/documents';
import {messages} from './messages';

export const CvSwitches: FC<{document: Document}> = ({document}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const isSomeoneElses = document.belongsTo === 'someoneElse';
  return (
    <RowCard>
      {!isSomeoneElses && (
        <SwitchRow
          icon="solution"
          title={t(messages.inCv)}
          value={!document.hiddenFromCv}
          onChange={inCv =>
            dispatch(changeDocument(document, {hiddenFromCv: !inCv}))
          }
        />
      )}
      {document.belongsTo && (
        <SwitchRow
          icon="team"
          title={t(messages.someoneElses)}
          detail={t(messages.someoneElsesDetail)}
          value={isSomeoneElses}
          onChange={on =>
            dispatch(
              changeDocument(document, {belongsTo: on ? 'someoneElse' : 'me'}),
            )
          }
        />
      )}
    </RowCard>
  );
};
