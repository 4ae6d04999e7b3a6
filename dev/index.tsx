import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { GatelineApp } from '../frontend/GatelineApp';
import { createServices } from '../frontend/services/createServices';
import { createBrowserDependencies } from './adapters/browser/dependencies';
import { createControlStore } from './preview/controls';
import { shouldShowWorkbench, Workbench } from './preview/Workbench';
import './preview/phone.css';

function registerApp(): void {
  window.previewControls = createControlStore(window.initialPreviewControls);
  const dependencies = createBrowserDependencies(window.previewControls);
  const services = createServices(dependencies);

  document.body.classList.add('phone-screen');
  registerRootComponent(() => <GatelineApp dependencies={dependencies} services={services} />);
}

// The workbench loads this same page in an iframe, so that the app's window is the phone's screen.
if (shouldShowWorkbench()) {
  registerRootComponent(Workbench);
} else {
  registerApp();
}
