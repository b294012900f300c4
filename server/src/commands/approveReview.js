import {runModerationCommand} from './runModerationCommand.js';

await runModerationCommand({
  scriptName: 'approve:review',
  status: 'approved',
  resultLabel: 'Approved reviews',
});
