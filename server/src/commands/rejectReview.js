import {runModerationCommand} from './runModerationCommand.js';

await runModerationCommand({
  scriptName: 'reject:review',
  status: 'rejected',
  resultLabel: 'Rejected reviews',
});
