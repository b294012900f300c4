// The browser preview. The page shows the controls and frames a copy of itself, opened with `?app`, as the phone.
import {mountApp} from './preview/mountApp';
import {mountWorkbench} from './preview/mountWorkbench';

const mountPage = new URLSearchParams(location.search).has('app')
  ? mountApp
  : mountWorkbench;
mountPage(document.getElementById('root'));
