// The browser preview. The page shows the controls and frames a copy of itself, opened with `?app`, as the phone.
import {mountApp} from './preview/mountApp';
import {mountControlPage} from './preview/mountControlPage';

const mountPage = new URLSearchParams(location.search).has('app')
  ? mountApp
  : mountControlPage;
mountPage(document.getElementById('root'));
