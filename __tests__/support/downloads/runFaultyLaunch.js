import {
  copyDeviceState,
  launchDownloadServices,
  waitUntilIdle,
} from './launchDownloadServices';

export const FAULT_ITEM_IDS = ['guide', 'coast'];

// Such a file arrives by a rename, which cannot be torn.
const INSTALLED_PATH = /\/[0-9a-f]{64}\//;

const FILE_SYSTEM_OPERATIONS = [
  'appendFile',
  'exists',
  'getFSInfo',
  'hash',
  'mkdir',
  'moveFile',
  'readdir',
  'readFile',
  'readJsonFile',
  'stat',
  'unlink',
];

/** Calls `takeError` before each fallible native call, which fails with the error that it returns. */
function injectFailures({fileSystem, zipArchive, storage, sqlite}, takeError) {
  function wrapMethod(target, name) {
    const method = target[name];
    target[name] = (...methodArguments) => {
      const error = takeError(name);
      return error ? Promise.reject(error) : method(...methodArguments);
    };
  }
  FILE_SYSTEM_OPERATIONS.forEach(name => wrapMethod(fileSystem, name));
  wrapMethod(zipArchive, 'unzip');
  wrapMethod(storage, 'setItem');

  const {openDatabase} = sqlite;
  sqlite.openDatabase = (...openArguments) => {
    const connection = openDatabase(...openArguments);
    const {executeSql} = connection;
    connection.executeSql = (sql, parameters, onSuccess, onError) => {
      const error = takeError(sql === 'COMMIT' ? 'commit' : 'executeSql');
      return error
        ? onError(error)
        : executeSql(sql, parameters, onSuccess, onError);
    };
    return connection;
  };
}

/**
 * Launches the app on `deviceState`, requests the items, applies the faults of
 * `launch` and kills the app. A step is one change to a file, a database or
 * AsyncStorage, so a kill also lands inside an unzip or a recursive delete.
 *
 * Resolves to the `deviceState` and the `items` at the kill, the file
 * `requests` before it, and the `commands` that the traveller gave.
 */
export async function runFaultyLaunch({host, sqlJs, deviceState}, launch) {
  const commands = [];
  const operationCounts = {};
  let app = null;
  let standIns;
  let outcome = null;
  let stepIndex = 0;
  let isDiskFull = false;

  function killApp() {
    outcome ??= {
      deviceState: copyDeviceState(deviceState),
      items: app?.downloads.getState().items,
      requests: [...host.fileRequests],
      commands: [...commands],
    };
  }

  async function applyEvent({type, id, freeBytes}) {
    // A tap or a system event never interrupts a native call.
    await Promise.resolve();
    if (outcome !== null || app === null) {
      return;
    }
    if (type === 'fillDisk') {
      isDiskFull = true;
      standIns.fileSystem.setFreeBytes(freeBytes);
    } else if (type === 'interruptNetwork') {
      standIns.netInfo.setNetworkType('none');
      setTimeout(() => standIns.netInfo.setNetworkType('wifi'), 1000);
    } else if (type === 'republish') {
      host.publishItem(id, {paddingBytes: launch.paddingBytes});
    } else if (type === 'republishAndPrune') {
      host.pruneItem(id);
      host.publishItem(id, {paddingBytes: launch.paddingBytes});
    } else {
      commands.push({type, id});
      app.downloads[type](id);
    }
  }

  function handleStep(path) {
    if (stepIndex === launch.killStepIndex) {
      killApp();
      const bytes = outcome.deviceState.files.get(path);
      if (bytes && launch.isLastWriteTorn && !INSTALLED_PATH.test(path)) {
        outcome.deviceState.files.set(path, bytes.slice(0, -1));
      }
    }
    launch.events
      .filter(event => event.stepIndex === stepIndex)
      .forEach(applyEvent);
    stepIndex += 1;
  }

  function takeError(name) {
    if (app === null) {
      return null;
    }
    if (isDiskFull && ['setItem', 'commit'].includes(name)) {
      return new Error('database or disk is full');
    }
    operationCounts[name] = (operationCounts[name] ?? 0) + 1;
    const isFailing = launch.failures.some(
      failure =>
        failure.name === name && failure.callNumber === operationCounts[name],
    );
    return isFailing ? new Error(`EIO in ${name}`) : null;
  }

  host.fileRequests.length = 0;
  host.selectFault = () => launch.responseFaults[host.fileRequests.length];
  app = await launchDownloadServices({
    host,
    sqlJs,
    deviceState,
    onFileChange: handleStep,
    onDatabaseChange: () => handleStep(),
    prepareStandIns(createdStandIns) {
      standIns = createdStandIns;
      const {setItem} = standIns.storage;
      standIns.storage.setItem = async (key, text) => {
        await setItem(key, text);
        handleStep();
      };
      injectFailures(standIns, takeError);
    },
  });
  await app.downloads.refreshManifest();
  await app.downloads.startAllDownloads(FAULT_ITEM_IDS);
  await waitUntilIdle();

  killApp();
  app.downloads.dispose();
  await waitUntilIdle();
  host.selectFault = () => null;
  return outcome;
}

export const FALLIBLE_OPERATIONS = [
  ...FILE_SYSTEM_OPERATIONS,
  'unzip',
  'setItem',
  'executeSql',
  'commit',
];
