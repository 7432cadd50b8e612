import {type FC, useState} from 'react';
import {Button} from '../../components/Button';
import {common} from '../../components/messages';
import {NavyTheme} from '../../components/NavyTheme';
import {Screen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import type {ScreenParams} from '../../services/navigator';
import {shareAttachment} from '../../store/attachments/share';
import {messages} from './messages';
import {ZoomingPage} from './ZoomingPage';

export const AttachmentViewer: FC<ScreenParams['AttachmentViewer']> = ({
  paths,
  first,
  title,
}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const [index, setIndex] = useState(first);
  const pages = paths.length;
  const position = t(messages.title, {page: index + 1, pages});
  const fileName = pages > 1 ? `${title} ${index + 1}` : title;

  useTopBar({
    title: position,
    left: {label: t(common.close), onPress: navigation.close},
    right: {
      label: t(messages.share),
      onPress: () => dispatch(shareAttachment(paths[index], fileName)),
    },
  });

  const turn = (step: number): void => setIndex((index + step + pages) % pages);

  return (
    <NavyTheme>
      <Screen
        footer={
          pages > 1 && (
            <>
              <Button
                grow
                variant="secondary"
                label={t(messages.previous)}
                onPress={() => turn(-1)}
              />
              <Button
                grow
                variant="secondary"
                label={t(messages.next)}
                onPress={() => turn(1)}
              />
            </>
          )
        }>
        <ZoomingPage path={paths[index]} label={position} />
      </Screen>
    </NavyTheme>
  );
};
