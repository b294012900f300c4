import {createFakeNetInfo} from '../../../dev/standIns/createFakeNetInfo';
import {createConnectivityService} from '../../../src/services/connectivity/createConnectivityService';

let netInfo;
let connectivity;

beforeEach(async () => {
  netInfo = createFakeNetInfo();
  jest.spyOn(netInfo, 'configure');
  connectivity = createConnectivityService({
    netInfo,
    apiBaseUrl: 'https://example.com',
  });
  await connectivity.initialize();
});

test('reachability is checked against our own server', () => {
  expect(netInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://example.com/health',
  });
});

test.each([
  ['wifi', true, {isOnline: true, isCellular: false}],
  ['cellular', true, {isOnline: true, isCellular: true}],
  ['none', false, {isOnline: false, isCellular: false}],
  ['wifi', false, {isOnline: false, isCellular: false}],
  ['wifi', null, {isOnline: true, isCellular: false}],
])(
  'type=%s with isInternetReachable=%s gives %j',
  (type, isInternetReachable, expectedState) => {
    netInfo.setNetworkType(type, {isInternetReachable});

    expect(connectivity.getState()).toEqual(expectedState);
  },
);

test('the state stops changing after dispose', () => {
  connectivity.dispose();

  netInfo.setNetworkType('none');

  expect(connectivity.getState().isOnline).toBe(true);
});
