import {createSelector} from '@reduxjs/toolkit';
import {type FC, useMemo} from 'react';
import {useSelect} from '../../helpers/store';
import {mostUsedFirst} from '../../logbook/text';
import {selectDocuments} from '../../store/logbook';
import {TextField} from '../forms/TextField';
import {fieldNames} from './messages';

const selectIssuers = createSelector([selectDocuments], documents =>
  mostUsedFirst(documents.map(({issuer}) => issuer)),
);

/** Suggests the issuers of the user's documents, after any that it is given. */
export const IssuerField: FC<{suggested?: boolean; issuers?: string[]}> = ({
  suggested,
  issuers,
}) => {
  const known = useSelect(selectIssuers);
  const suggestions = useMemo(
    () => mostUsedFirst([...(issuers ?? []), ...known]),
    [issuers, known],
  );
  return (
    <TextField
      name="issuer"
      label={fieldNames.issuer}
      suggested={suggested}
      suggestions={suggestions}
    />
  );
};
