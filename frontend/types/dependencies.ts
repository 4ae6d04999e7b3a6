import type { ComponentType } from 'react';

import type { ScanResult } from './api';
import type { CameraFacing } from './settings';

export type Unsubscribe = () => void;
export type CancelTimer = () => void;
export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface Clock {
  /** Returns the device time in milliseconds since the Unix epoch. */
  now(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change, also from Wi-Fi to cellular. */
  subscribe(listener: (hasNetwork: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceInformation {
  appVersion: string;
  getBatteryPercent(): Promise<number | null>;
}

export interface ErrorReporter {
  reportError(error: unknown): void;
}

export interface AppConfig {
  defaultServerUrl: string | null;
  /** Whether this build may connect to a server over cleartext HTTP. */
  allowsHttp: boolean;
}

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraPreviewProps {
  facing: CameraFacing;
  isTorchOn: boolean;
  /** Called for each code in each frame. */
  onRead(rawCode: string): void;
  onError(): void;
}

export interface Camera {
  /** Fills its parent. The camera runs for as long as this component is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
}

/** Neither method throws or blocks: feedback must not delay a result. */
export interface Feedback {
  playTone(result: ScanResult): void;
  vibrate(result: ScanResult): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  activate(): () => void;
}

/** What the services need. It is available in the background task, which has no React tree. */
export interface ServiceDependencies {
  config: AppConfig;
  openDatabase(): Promise<SqlConnection>;
  fetch(request: Request, init?: RequestInit): Promise<Response>;
  clock: Clock;
  secureStorage: KeyValueStorage;
  keyValueStorage: KeyValueStorage;
  /** Returns the lower-case hexadecimal SHA-256 digest of `text` encoded as UTF-8. */
  hashSha256(text: string): Promise<string>;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  deviceInformation: DeviceInformation;
  errorReporter: ErrorReporter;
}

/** What an entry point passes to the app. */
export interface Dependencies extends ServiceDependencies {
  camera: Camera;
  feedback: Feedback;
  keepAwake: KeepAwake;
}
