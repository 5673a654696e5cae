import type { Clock } from '../domain/clock';
import type { Model } from '../domain/model';
import type { SettingValues } from '../domain/settings/settingValues';
import type { FcLink } from '../link/fcLink';
import type { Database } from '../storage/database';
import type { FileStore } from '../storage/fileStore';

/** The phone's storage, or a demo's in-memory storage. */
export interface StorageContext {
  readonly database: Database;
  readonly files: FileStore;
  readonly clock: Clock;
  createId(): string;
}

/** What an operation on a saved model needs. */
export interface ModelContext extends StorageContext {
  readonly model: Model;
}

/** What an operation on a connected model needs. */
export interface OperationContext extends ModelContext {
  readonly link: FcLink;
  /** Stores values that were just read from the controller, and shows them on screen. */
  recordValues(values: SettingValues): Promise<void>;
}
