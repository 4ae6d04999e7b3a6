// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import once from 'lodash/once';
import { createElement, type ReactElement } from 'react';

import { GatelineApp } from './GatelineApp';
import { createServices } from './services/createServices';
import { registerBackgroundUpload } from './services/platform/backgroundUpload';
import { createAppDependencies, createServiceDependencies } from './services/platform/dependencies';

// The screens and the background task share these services, and so one SQLite connection.
const serviceDependencies = createServiceDependencies();
const services = createServices(serviceDependencies);
const { errorReporter } = serviceDependencies;

registerBackgroundUpload(() => services.sync.uploadInBackground(), errorReporter);

// Created at the first render, so that a start for the background task loads no tones.
const getAppDependencies = once(() => createAppDependencies(serviceDependencies));

function App(): ReactElement {
  return createElement(GatelineApp, { dependencies: getAppDependencies(), services });
}

preventAutoHideAsync().catch(errorReporter.reportError);
registerRootComponent(App);
