import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {InputError} from '../../InputError.js';
import {
  eventSchema,
  practicalFactSchema,
  sightSchema,
  stationSchema,
  townSchema,
} from './contentSchemas.js';
import {formatEntryError, readContentFile} from './readContentFile.js';

const CONTENT_DIRECTORY = path.resolve(import.meta.dirname, '../../../content');

/** Merges the results of `readContentFile` for all YAML files of one subdirectory. */
function readContentFiles(contentDirectory, directoryName, schema) {
  const directory = path.join(contentDirectory, directoryName);
  if (!existsSync(directory)) {
    throw new InputError(`${directory} does not exist`);
  }
  const files = readdirSync(directory)
    .filter(fileName => /\.ya?ml$/.test(fileName))
    .sort()
    .map(fileName =>
      readContentFile(contentDirectory, `${directoryName}/${fileName}`, schema),
    );
  return {
    entries: files.flatMap(file => file.entries),
    declaredIds: files.flatMap(file => file.declaredIds),
    errors: files.flatMap(file => file.errors),
  };
}

/** Reports each value that occurs more than once across `fields` of all entries. */
function findDuplicates({entries}, fields) {
  const locationsByValue = new Map();
  const errors = [];
  for (const entry of entries) {
    for (const field of fields) {
      for (const value of [entry[field]].flat()) {
        if (locationsByValue.has(value)) {
          const message = `duplicate ${value}, also in ${locationsByValue.get(value)}`;
          errors.push(formatEntryError(entry, field, message));
        } else {
          locationsByValue.set(value, entry.location);
        }
      }
    }
  }
  return errors;
}

function findUnknownReferences({entries}, field, {declaredIds}, targetName) {
  return entries
    .filter(entry => entry[field] && !declaredIds.includes(entry[field]))
    .map(entry =>
      formatEntryError(entry, field, `unknown ${targetName} ${entry[field]}`),
    );
}

/** Reads and validates all editorial content. Throws one `InputError` that lists every error. */
export function readContent(contentDirectory = CONTENT_DIRECTORY) {
  const readFile = (fileName, schema) =>
    readContentFile(contentDirectory, fileName, schema);
  const towns = readFile('towns.yaml', townSchema);
  const stations = readFile('climate-stations.yaml', stationSchema);
  const sights = readContentFiles(contentDirectory, 'sights', sightSchema);
  const events = readContentFiles(contentDirectory, 'events', eventSchema);
  const practicalFacts = readFile('practical-facts.yaml', practicalFactSchema);

  const errors = [
    ...[towns, stations, sights, events, practicalFacts].flatMap(
      file => file.errors,
    ),
    ...findDuplicates(towns, ['id', 'osmId']),
    ...findDuplicates(stations, ['id']),
    ...findDuplicates(sights, ['id', 'duplicateIds']),
    ...findDuplicates(events, ['id']),
    ...findDuplicates(practicalFacts, ['id']),
    ...findUnknownReferences(towns, 'station', stations, 'station'),
    ...findUnknownReferences(sights, 'town', towns, 'town'),
    ...findUnknownReferences(events, 'town', towns, 'town'),
    ...findUnknownReferences(events, 'placeId', sights, 'sight'),
  ];
  if (errors.length === 0 && towns.entries.length === 0) {
    errors.push('towns.yaml: expected at least one town');
  }
  if (errors.length > 0) {
    throw new InputError(
      [`Invalid content in ${contentDirectory}:`, ...errors].join('\n  '),
    );
  }
  return {
    towns: towns.entries,
    stations: stations.entries,
    sights: sights.entries,
    events: events.entries,
    practicalFacts: practicalFacts.entries,
  };
}
