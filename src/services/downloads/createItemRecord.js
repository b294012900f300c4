import * as z from 'zod/mini';
import {artifactSchema, regionSchema} from '../api/responseSchemas';
import {logger} from '../logger';
import {throwIfAborted} from './abortable';
import {createTaskQueue} from '../createTaskQueue';
import {DOWNLOAD_ERROR_CODES} from './DownloadError';
import {GUIDE_ID} from './itemIds';

export const EMPTY_RECORD = {installed: null, request: null, error: null};

function createRecordSchema(id) {
  const entrySchema = id === GUIDE_ID ? artifactSchema : regionSchema;
  return z.object({
    installed: z.nullable(z.extend(entrySchema, {installedAt: z.string()})),
    // Present from the traveller's tap until the installation or Cancel.
    request: z.nullable(
      z.object({
        // Null until the transfer starts.
        artifact: z.nullable(entrySchema),
        // Null until the traveller answers the Wi-Fi-only prompt.
        cellularChoice: z.nullable(z.enum(['allow', 'wait'])),
      }),
    ),
    // A request with an error waits for Retry.
    error: z.nullable(
      z.object({
        code: z.enum(DOWNLOAD_ERROR_CODES),
        missingBytes: z.optional(z.number()),
      }),
    ),
  });
}

/** What is stored about one item. The copy in memory is authoritative. */
export function createItemRecord({id, persistence, onChange}) {
  const key = `downloads/items/${id}`;
  const enqueueWrite = createTaskQueue();
  let record = EMPTY_RECORD;
  let storedRecord = record;

  /** Resolves once pending writes end. A failed write is logged, and repeated by the next call. */
  const flushRecord = () =>
    enqueueWrite(async () => {
      const currentRecord = record;
      if (currentRecord !== storedRecord) {
        await persistence.writeValue(key, currentRecord);
        storedRecord = currentRecord;
      }
    }).catch(error => logger.warn(`Could not store key=${key}`, error));

  return {
    getRecord: () => record,
    getStoredRecord: () => storedRecord,
    flushRecord,

    async loadRecord() {
      record =
        (await persistence.readValue(key, createRecordSchema(id))) ??
        EMPTY_RECORD;
      storedRecord = record;
    },

    /** Applies `changes` at once, even on a full disk, and then stores them. */
    updateRecord(changes) {
      record = {...record, ...changes};
      const write = flushRecord();
      onChange();
      return write;
    },

    /** Applies `changes` only after they are stored, and rejects otherwise. */
    commitRecord: (changes, signal) =>
      enqueueWrite(async () => {
        throwIfAborted(signal);
        const nextRecord = {...record, ...changes};
        await persistence.writeValue(key, nextRecord);
        storedRecord = nextRecord;
        // A Cancel or Delete during the write wins, and has its own write queued.
        throwIfAborted(signal);
        record = nextRecord;
        onChange();
      }),
  };
}
