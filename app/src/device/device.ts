import type { AlertTarget, DeviceToken } from '@dutylane/domain/alerts/alert';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface Secrets {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export interface SignInBrowser {
  redirectUri: string;
  /** Opens the page, and gives the address that it redirected to. Null if the person closed it. */
  open: (url: string) => Promise<string | null>;
}

export type PhotoSource = 'camera' | 'library';

/** Photos that wait to be uploaded. Each is known by a name that stays valid across app updates. */
export interface Photos {
  /** Picks, resizes and keeps up to `limit` photos for this account. */
  pick: (source: PhotoSource, limit: number, accountId: string) => Promise<string[] | 'denied'>;
  uriOf: (name: string) => string;
  /** What FormData takes for the photo. Null if its file is gone. */
  formPart: (name: string) => Promise<Blob | null>;
  remove: (name: string) => void;
  namesKeptFor: (accountId: string) => string[];
}

export interface PickedFile {
  name: string;
  size: number;
  read: () => Promise<ArrayBuffer>;
}

export interface Files {
  pickCsv: () => Promise<PickedFile | null>;
  shareCsv: (name: string, text: string) => Promise<void>;
  /** Deletes the copies that were made for the share sheet. */
  forgetShared: () => void;
}

export interface Notifications {
  /** Null if permission is not given or the build has no push. It prompts only with `mayAsk`. */
  token: (options: { mayAsk: boolean }) => Promise<DeviceToken | null>;
  /** Also fires for the notification that launched the app. */
  onTap: (listener: (target: AlertTarget) => void) => Unsubscribe;
  onArrival: (listener: () => void) => Unsubscribe;
}

export interface Question {
  title: string;
  message: string;
  /** The label of the button that says yes. */
  action: string;
  destructive?: boolean;
}

export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  /** Null when the person backs out. */
  onClose: (value: string | null) => void;
}

/** What only a phone has. The entry point hands one to the app. */
export interface Device {
  secrets: Secrets;
  signInBrowser: SignInBrowser;
  photos: Photos;
  files: Files;
  notifications: Notifications;
  MomentPicker: ComponentType<MomentPickerProps>;
  confirm: (question: Question) => Promise<boolean>;
  onNetworkChange: (listener: (connected: boolean) => void) => Unsubscribe;
  onForeground: (listener: () => void) => Unsubscribe;
  /** Hands an address to another app, such as the dialler. Rejects if no app takes it. */
  openUrl: (url: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  randomId: () => string;
  sha256Base64: (text: string) => Promise<string>;
}
