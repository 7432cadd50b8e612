import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Disclosure} from '../../components/Disclosure';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {statusNames} from '../../i18n/messages';
import {space} from '../../theme/sizes';
import {messages} from './messages';
import type {Group} from './useGroups';

export const GroupHeading: FC<{group: Group; onToggle(): void}> = ({
  group: {key, count, data},
  onToggle,
}) => {
  const {t} = useLocale();
  const name = t(key === 'archived' ? messages.archived : statusNames[key]);
  const title = t(messages.group, {name, count});
  return (
    <View style={styles.heading}>
      {key === 'archived' ? (
        <Disclosure title={title} open={data.length > 0} onToggle={onToggle} />
      ) : (
        <Section title={title} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({heading: {marginTop: space.xl}});
