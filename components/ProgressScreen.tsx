import type {FC} from 'react';
import {useLocale} from '../helpers/locale';
import {Button} from './Button';
import {Loading} from './Loading';
import {common} from './messages';
import {ScrollScreen} from './Screen';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  detail?: string;
  onCancel(): void;
}

/** A whole screen for long work that can be called off. */
export const ProgressScreen: FC<Props> = ({onCancel, ...loading}) => {
  const {t} = useLocale();
  return (
    <ScrollScreen
      footer={
        <Button
          grow
          variant="secondary"
          label={t(common.cancel)}
          onPress={onCancel}
        />
      }>
      <Loading {...loading} />
    </ScrollScreen>
  );
};
