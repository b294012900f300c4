import {waitUntilIdle} from '../../support/downloads/launchDownloadServices';
import {
  MIB,
  setUpDownloadFixture,
} from '../../support/downloads/setUpDownloadFixture';

const app = setUpDownloadFixture();

const isPromptVisible = () => app.downloads.getState().isCellularPromptVisible;

/** Leaves the coast pack transferring its fourth chunk of ten. */
async function downloadThirtyPercent() {
  await app.publishItem('coast', {paddingBytes: 10 * MIB - 1000});
  app.setFault('stall', 3 * MIB);
  await app.runDownload('coast');
  app.clearFaults();
}

describe('without a network', () => {
  test('a download waits and spends no retry', async () => {
    await downloadThirtyPercent();

    await app.setNetworkType('none');

    expect(app.getItem('coast')).toMatchObject({
      state: 'downloading',
      activity: 'waitingForNetwork',
      error: null,
    });
  });

  test('a waiting download resumes when the network returns', async () => {
    await downloadThirtyPercent();
    await app.setNetworkType('none');

    await app.setNetworkType('wifi');

    expect(app.listRangeStarts()[0]).toBe(3 * MIB);
    expect(app.getItem('coast').state).toBe('downloaded');
  });

  test('failures just before the phone notices the outage are not counted', async () => {
    app.setFault('refusal');
    await app.downloads.startDownload('coast');
    await jest.advanceTimersByTimeAsync(3000);
    await app.setNetworkType('none');
    app.host.fileRequests.length = 0;

    await app.setNetworkType('wifi');

    expect(app.host.fileRequests).toHaveLength(4);
  });
});

describe('with Wi-Fi only', () => {
  test('a download on cellular asks before any transfer', async () => {
    await app.setNetworkType('cellular');

    await app.runDownload('coast');

    expect(isPromptVisible()).toBe(true);
    expect(app.getItem('coast').activity).toBe('waitingForWifi');
    expect(app.host.fileRequests).toEqual([]);
  });

  test('moving to cellular at 30% pauses and asks', async () => {
    await downloadThirtyPercent();

    await app.setNetworkType('cellular');

    expect(isPromptVisible()).toBe(true);
    expect(app.getItem('coast')).toMatchObject({
      activity: 'waitingForWifi',
      progress: expect.closeTo(0.3),
    });
    expect(app.host.fileRequests).toEqual([]);
  });

  test('a download paused at 30% resumes from 30% on Wi-Fi', async () => {
    await downloadThirtyPercent();
    await app.setNetworkType('cellular');
    await app.downloads.waitForWifi();

    await app.setNetworkType('wifi');

    expect(app.listRangeStarts()[0]).toBe(3 * MIB);
    expect(app.getItem('coast').state).toBe('downloaded');
  });

  test('the prompt closes by itself when Wi-Fi returns', async () => {
    await app.setNetworkType('cellular');
    await app.runDownload('coast');

    await app.setNetworkType('wifi');

    expect(isPromptVisible()).toBe(false);
  });

  test('one permission covers all of Download everything', async () => {
    await app.setNetworkType('cellular');
    await app.downloads.startAllDownloads();

    await app.downloads.allowCellular();
    await waitUntilIdle();

    expect(app.getItem('north').state).toBe('downloaded');
  });

  test('a permission does not cover a later download', async () => {
    await app.setNetworkType('cellular');
    await app.runDownload('guide');
    await app.downloads.allowCellular();

    await app.runDownload('coast');

    expect(isPromptVisible()).toBe(true);
  });

  test('a permission does not cover a download that was told to wait', async () => {
    await app.setNetworkType('cellular');
    await app.runDownload('coast');
    await app.downloads.waitForWifi();
    await app.runDownload('north');

    await app.downloads.allowCellular();
    await waitUntilIdle();

    expect(app.getItem('coast').activity).toBe('waitingForWifi');
    expect(app.getItem('north').state).toBe('downloaded');
  });

  test('the choice to wait is not asked again after a restart', async () => {
    await app.setNetworkType('cellular');
    await app.runDownload('coast');
    await app.downloads.waitForWifi();

    await app.restartApp({networkType: 'cellular'});

    expect(isPromptVisible()).toBe(false);
    expect(app.getItem('coast').activity).toBe('waitingForWifi');
  });

  test('requesting a waiting download asks again', async () => {
    await app.setNetworkType('cellular');
    await app.runDownload('coast');
    await app.downloads.waitForWifi();

    await app.runDownload('coast');

    expect(isPromptVisible()).toBe(true);
  });

  test('turning the setting off starts a waiting download', async () => {
    await app.setNetworkType('cellular');
    await app.runDownload('coast');

    await app.settings.updateSettings({wifiOnly: false});
    await waitUntilIdle();

    expect(app.getItem('coast').state).toBe('downloaded');
  });
});
