import {type FC, useState} from 'react';
import {common} from '../../components/messages';
import {ProgressScreen} from '../../components/ProgressScreen';
import {useLocale} from '../../helpers/locale';
import {useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useProgress} from '../../helpers/useProgress';
import {useTopBar} from '../../helpers/useTopBar';
import {useWorkFolders} from '../../helpers/useWorkFolders';
import type {Contract} from '../../logbook/records/contract';
import type {Document} from '../../logbook/records/document';
import type {PreparedCopies} from '../../store/send/prepareCopies';
import {prepareToSend} from '../../store/send/send';
import {sharePdfs} from '../../store/share';
import {messages} from './messages';
import {Prepared} from './Prepared';
import {Selection} from './Selection';

export const SendDocuments: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const workFolders = useWorkFolders();
  const progress = useProgress();
  const [prepared, setPrepared] = useState<PreparedCopies>();
  useTopBar({
    title: t(messages.title),
    left: {label: t(common.close), onPress: navigation.close},
  });

  const prepare = async (records: (Document | Contract)[]): Promise<void> => {
    const copies = await progress.run(onProgress =>
      dispatch(prepareToSend(records, onProgress)),
    );
    if (copies) {
      workFolders.hold(copies.folder);
      setPrepared(copies);
    }
  };

  if (progress.done !== undefined) {
    return (
      <ProgressScreen
        label={t(messages.preparing)}
        share={progress.done}
        onCancel={progress.cancel}
      />
    );
  }
  if (!prepared) {
    return <Selection onPrepare={prepare} />;
  }

  const share = (): Promise<void> =>
    dispatch(sharePdfs(prepared.files.map(({path}) => path)));
  const goBack = (): void => {
    workFolders.removeAll();
    setPrepared(undefined);
  };
  return <Prepared copies={prepared} onShare={share} onBack={goBack} />;
};
