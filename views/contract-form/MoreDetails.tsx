import {useFormikContext} from 'formik';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Disclosure} from '../../components/Disclosure';
import {TextField} from '../../components/forms/TextField';
import {useLocale} from '../../helpers/locale';
import {messages} from './messages';
import type {ContractValues} from './values';

const FIELDS = [
  {name: 'company', label: messages.company, kind: 'name'},
  {name: 'grossTonnage', label: messages.grossTonnage, kind: 'decimal'},
  {name: 'deadweight', label: messages.deadweight, kind: 'decimal'},
  {name: 'engineType', label: messages.engineType, kind: 'name'},
  {name: 'enginePowerKw', label: messages.enginePower, kind: 'decimal'},
] as const;

export const MoreDetails: FC = () => {
  const {t} = useLocale();
  const {errors} = useFormikContext<ContractValues>();
  const [open, setOpen] = useState(false);

  // An error that bars saving must not be folded away.
  if (!open && FIELDS.some(({name}) => errors[name])) {
    setOpen(true);
  }

  return (
    <View>
      <Disclosure
        title={t(messages.moreDetails)}
        open={open}
        onToggle={() => setOpen(!open)}
      />
      {open && (
        <Card>
          {FIELDS.map(field => (
            <TextField key={field.name} {...field} />
          ))}
        </Card>
      )}
    </View>
  );
};
