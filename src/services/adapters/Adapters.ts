import type { CallMedia } from './calls';
import type {
  Biometrics,
  Camera,
  Connectivity,
  ContactPicker,
  CredentialStorage,
  SystemUi,
} from './core';
import type { DatePicker } from './datePicker';
import type { FileAdapters } from './files';
import type { PushGateway } from './push';
import type { Calendar, LocalNotifications } from './reminders';
import type { WebBrowser } from './webBrowser';

/** The native capabilities that an entry point hands to the app. */
export type Adapters = {
  biometrics: Biometrics;
  calendar: Calendar;
  callMedia: CallMedia;
  camera: Camera;
  connectivity: Connectivity;
  contactPicker: ContactPicker;
  credentialStorage: CredentialStorage;
  datePicker: DatePicker;
  files: FileAdapters;
  localNotifications: LocalNotifications;
  pushGateway: PushGateway;
  systemUi: SystemUi;
  webBrowser: WebBrowser;
};
