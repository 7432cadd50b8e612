import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {messages as attachments} from '../../components/attachments/messages';
import {PageImage} from '../../components/attachments/PageImage';
import {usePageImage} from '../../components/attachments/usePageImage';
import {ZoomablePage} from '../../components/attachments/ZoomablePage';
import {Button} from '../../components/Button';
import {common} from '../../components/messages';
import {NavyTheme} from '../../components/NavyTheme';
import {Screen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useNativeViews} from '../../helpers/screen';
import {useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import type {AttachmentFile} from '../../logbook/attachments/edits';
import type {ScreenParams} from '../../services/navigator';
import {shareAttachment} from '../../store/attachments/share';
import {messages} from './messages';

const PdfFile: FC<{file: AttachmentFile; label: string}> = ({file, label}) => {
  const {PdfView} = useNativeViews();
  const [hasFailed, setFailed] = useState(false);
  const page = {file, index: 0};
  const isHere = usePageImage(page, 'thumbnail').status === 'ready';
  // The page says why it cannot be shown.
  return isHere && !hasFailed ? (
    <View accessible role="img" aria-label={label} style={styles.fill}>
      <PdfView path={file.path} onError={() => setFailed(true)} />
    </View>
  ) : (
    <View style={styles.centre}>
      <PageImage page={page} size="thumbnail" box={{width: 210, height: 297}} />
    </View>
  );
};

export const AttachmentViewer: FC<ScreenParams['AttachmentViewer']> = ({
  files,
  first,
  title,
}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const [index, setIndex] = useState(first);
  const file = files[index];
  const count = files.length;
  const position = t(messages.title, {number: index + 1, count});

  useTopBar({
    title: position,
    left: {label: t(common.close), onPress: navigation.close},
    right: {
      label: t(common.share),
      onPress: () =>
        dispatch(
          shareAttachment(file, count > 1 ? `${title} ${index + 1}` : title),
        ),
    },
  });

  const turn = (step: number): void => setIndex((index + step + count) % count);

  return (
    <NavyTheme>
      <Screen
        footer={
          count > 1 && (
            <>
              <Button
                grow
                variant="secondary"
                label={t(attachments.previous)}
                onPress={() => turn(-1)}
              />
              <Button
                grow
                variant="secondary"
                label={t(attachments.next)}
                onPress={() => turn(1)}
              />
            </>
          )
        }>
        {file.mime === 'application/pdf' ? (
          <PdfFile key={file.path} file={file} label={position} />
        ) : (
          <ZoomablePage page={{file, index: 0}} label={position} />
        )}
      </Screen>
    </NavyTheme>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  centre: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
