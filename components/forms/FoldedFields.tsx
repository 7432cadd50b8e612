import {useFormikContext} from 'formik';
import {
  type ComponentProps,
  type FC,
  type PropsWithChildren,
  useState,
} from 'react';
import {View} from 'react-native';
import {Card} from '../Card';
import {Disclosure} from '../Disclosure';
import {TextField} from './TextField';

interface Props extends PropsWithChildren {
  title: string;
  fields: ComponentProps<typeof TextField>[];
}

/** Optional fields under a heading that unfolds. Its children stand above them. */
export const FoldedFields: FC<Props> = ({title, fields, children}) => {
  const {errors} = useFormikContext<Record<string, string>>();
  const [open, setOpen] = useState(false);

  // An error that bars saving must not be folded away.
  if (!open && fields.some(({name}) => errors[name])) {
    setOpen(true);
  }

  return (
    <View>
      <Disclosure title={title} open={open} onToggle={() => setOpen(!open)} />
      {open && (
        <Card>
          {children}
          {fields.map(field => (
            <TextField key={field.name} {...field} />
          ))}
        </Card>
      )}
    </View>
  );
};
