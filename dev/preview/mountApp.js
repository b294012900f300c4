import React from 'react';
import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {createServices} from '../../src/services/createServices';
import {updateControls} from './controls';
import {createPreviewPlatform} from './createPreviewPlatform';

// A list under a screen hidden with `display: none` would mount hundreds of rows.
const STACK_OPTIONS = {presentation: 'transparentModal'};

export async function mountApp(rootTag) {
  // For the end-to-end tests, which open the app without the controls around it.
  window.updatePreviewControls = updateControls;

  const services = createServices(await createPreviewPlatform());
  AppRegistry.registerComponent('Preview', () => () => (
    <App services={services} stackOptions={STACK_OPTIONS} />
  ));
  AppRegistry.runApplication('Preview', {rootTag});
}
