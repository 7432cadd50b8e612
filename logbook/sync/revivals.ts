import {groupBy} from '../groupBy';
import {type AnyRecord, mapRecords, type Records} from '../records/logbook';
import {ownerKeyOf} from '../records/owners';
import {live} from '../records/stamps';

/**
 * Attaching a file leaves its owner's time alone, or it would undo an edit made
 * elsewhere. Yet it must outrank an earlier deletion, as any edit does. So when
 * such a deletion arrives, our copy of the owner takes the file's time.
 */
export const revivals = (ours: Records, arrived: Records): Records => {
  const attachments = groupBy(live(ours.attachments), ownerKeyOf);
  return mapRecords(kind => {
    const deletions = groupBy<AnyRecord, string>(
      arrived[kind].filter(({deleted}) => deleted),
      ({id}) => id,
    );
    return live<AnyRecord>(ours[kind]).flatMap(owner =>
      (attachments.get(`${kind}/${owner.id}`) ?? [])
        .filter(({createdAt}) =>
          deletions
            .get(owner.id)
            ?.some(
              ({updatedAt}) =>
                owner.updatedAt <= updatedAt && updatedAt < createdAt,
            ),
        )
        .map(({createdAt}) => ({...owner, updatedAt: createdAt})),
    );
  });
};
