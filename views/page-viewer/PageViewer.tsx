import {type FC, useState} from 'react';
import {Button} from '../../components/Button';
import {common} from '../../components/messages';
import {OnNavy} from '../../components/OnNavy';
import {Screen} from '../../components/Screen';
import {useLocale} from '../../helpers/locale';
import {useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import type {ScreenParams} from '../../services/navigator';
import {sharePage} from '../../store/scans/sharePage';
import {messages} from './messages';
import {ZoomingPage} from './ZoomingPage';

export const PageViewer: FC<ScreenParams['PageViewer']> = ({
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
      onPress: () => dispatch(sharePage(paths[index], fileName)),
    },
  });

  const turn = (step: number): void => setIndex((index + step + pages) % pages);

  return (
    <OnNavy>
      <Screen
        footer={
          pages > 1 && (
            <>
              <Button
                grow
                look="secondary"
                label={t(messages.previous)}
                onPress={() => turn(-1)}
              />
              <Button
                grow
                look="secondary"
                label={t(messages.next)}
                onPress={() => turn(1)}
              />
            </>
          )
        }>
        <ZoomingPage path={paths[index]} label={position} />
      </Screen>
    </OnNavy>
  );
};
