import {EVENT_KINDS, PARTICIPATION_MODES} from '../../events/eventEnums.js';
import {
  deleteOperatorEvents,
  insertOperatorEvents,
  listEditorialEvents,
} from '../../queries/operatorEvents.js';
import {listPlaceIds} from '../../queries/operatorPlaces.js';
import {
  booleanCell,
  createEnumCell,
  createLineCell,
  createTextCell,
  placeIdCell,
  slugCell,
} from './cells.js';
import {mapRows, RowError} from './rowErrors.js';
import {dateCell} from './dateCells.js';
import {
  assertDateOrder,
  assertPresent,
  createTownResolver,
  createUniquenessCheck,
  deriveId,
} from './rowChecks.js';

const EVENT_DEFAULTS = {kind: 'festival', desc_ru: '', desc_en: ''};

export const EVENT_COLUMNS = {
  id: slugCell.optional(),
  kind: createEnumCell(EVENT_KINDS).optional(),
  title_ru: createLineCell(120).optional(),
  title_en: createLineCell(120).optional(),
  desc_ru: createTextCell(2000).optional(),
  desc_en: createTextCell(2000).optional(),
  start_date: dateCell,
  end_date: dateCell.optional(),
  town_id: createLineCell(120).optional(),
  place_id: placeIdCell.optional(),
  participation: createEnumCell(PARTICIPATION_MODES).optional(),
  is_deleted: booleanCell.optional(),
};

/** Empty cells take the values of `editorialEvent`, so confirming its dates needs no more columns. */
function buildRecord(values, townId, editorialEvent) {
  const hasOwnLocation = townId || values.place_id;
  return {
    ...(editorialEvent ?? EVENT_DEFAULTS),
    ...values,
    ...(hasOwnLocation && {town_id: townId, place_id: values.place_id}),
    id:
      values.id ??
      deriveId('event', [
        values.title_en,
        values.start_date,
        townId ?? values.place_id,
      ]),
    end_date: values.end_date ?? values.start_date,
  };
}

/** The rows replace the operator's earlier events with the same id and year. */
export async function importEventRows({client, rows, towns}) {
  const resolveTownId = createTownResolver(towns);
  const placeIds = new Set(await listPlaceIds(client));
  const editorialEvents = await listEditorialEvents(client);
  const assertUnique = createUniquenessCheck('start_date');

  const records = mapRows(rows, row => {
    const {rowNumber, values} = row;
    assertDateOrder(row);
    if (values.place_id && !placeIds.has(values.place_id)) {
      const reason = `no listed place has the id ${values.place_id}`;
      throw new RowError({rowNumber, column: 'place_id', reason});
    }
    const record = buildRecord(
      values,
      resolveTownId(row),
      editorialEvents.find(event => event.id === values.id),
    );
    if (!(values.is_deleted && values.id)) {
      assertPresent(
        {rowNumber, values: record},
        ['title_ru', 'title_en', 'participation'],
        'unless id names an editorial event',
      );
    }
    assertUnique(rowNumber, `${record.id} ${record.start_date}`);
    return record;
  });
  await deleteOperatorEvents(client, records);
  await insertOperatorEvents(
    client,
    records.filter(record => !record.is_deleted),
  );
}
