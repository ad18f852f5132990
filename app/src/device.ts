import type { Position } from '@erp/domain/attendance/punches';
import type { Output } from '@erp/domain/contract';
import type { DocumentType } from '@erp/domain/files/entities';
import type { PushAddress } from '@erp/domain/notifications/push';
import { createContext, use, type ComponentType } from 'react';
import type { ClientDevice } from './data/client-device';
import type { ArrivingFile } from './data/transport';

/** `undecided` means that the system will still ask. */
export type Permission = 'granted' | 'undecided' | 'denied';

export interface Permissioned {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

export interface ScannerViewProps {
  torch: boolean;
  /** Called for every frame that shows a code. */
  onRead(code: string): void;
  onUnavailable(): void;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value?: string;
  onPick(value: string): void;
  onClose(): void;
}

export interface DeviceFile {
  name: string;
  contentType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Shutter {
  /** What the camera sees now, as a shrunk JPEG. */
  capture: () => Promise<DeviceFile>;
}

export interface SelfieViewProps {
  facing: 'front' | 'back';
  onReady(shutter: Shutter): void;
  onUnavailable(): void;
}

export interface Locator extends Permissioned {
  /** Measured now. It fails when no position is found in time. */
  position(): Promise<Position>;
}

export interface PushReceiver extends Permissioned {
  /** Whether a server with these settings can push to this device. */
  canUse(settings: Output<'push/settings'>): boolean;
  address(webKey: string | null): Promise<PushAddress>;
  /** Gives the data of each push that is tapped, starting with the one that opened the app. */
  onTap(listener: (data: unknown) => void): () => void;
}

/** What the app needs from the phone or browser. Entry points hand it in: `devices/` for real, stand-ins in tests. */
export interface Device extends ClientDevice {
  push: PushReceiver;
  locator: Locator;
  camera: Permissioned;
  SelfieView: ComponentType<SelfieViewProps>;
  ScannerView: ComponentType<ScannerViewProps>;
  /** Lets someone who is not looking tell a good read from a bad one. */
  signal(outcome: 'good' | 'bad'): void;
  /** Opens the system's own picker when it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** A shrunk JPEG without metadata, or undefined if the person backs out. It fails for a file that is no picture. */
  pickPhoto(source: 'camera' | 'library'): Promise<DeviceFile | undefined>;
  /** False in a browser, whose one chooser offers the camera too. */
  hasCameraApp: boolean;
  pickDocument(types: readonly DocumentType[]): Promise<DeviceFile | undefined>;
  /** The share sheet on a phone, a download in a browser. */
  share(file: ArrivingFile): Promise<void>;
  /** A page cannot open the browser's settings. */
  openSettings?: () => void;
  /** Names the browser's tab after the screen in view. */
  showTitle?: (title: string) => void;
}

export const DeviceContext = createContext<Device | undefined>(undefined);

export const useDevice = () => use(DeviceContext) as Device;
