import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {themedSheet} from '../helpers/theme';
import {spoken} from '../i18n/lists';
import {space} from '../theme/sizes';
import {AppText} from './AppText';
import {FigureText} from './FigureText';
import {Tappable} from './Tappable';

interface Props {
  /** The whole item as one sentence. */
  label: string;
  onPress(): unknown;
  children: ReactNode;
}

export const ListItem: FC<Props> = props => (
  <Tappable {...props} style={useSheet().item} />
);

/** An item that is only read. */
export const TextRow: FC<{title: string; lines: string[]; color?: 'error'}> = ({
  title,
  lines,
  color,
}) => (
  <View accessible aria-label={spoken(title, ...lines)} style={useSheet().item}>
    <AppText size="detail" bold color={color}>
      {title}
    </AppText>
    <FigureText size="caption" color="muted">
      {lines.filter(Boolean).join('\n')}
    </FigureText>
  </View>
);

const useSheet = themedSheet(colors => ({
  item: {
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
