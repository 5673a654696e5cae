import { CodedError } from '../codedError';

type BackupErrorCode =
  | 'backupFileTooLarge'
  | 'backupFileEmpty'
  | 'backupFileForeign'
  | 'backupFileOtherFirmware'
  | 'backupFileCutOff'
  | 'backupFileDamaged'
  | 'backupFileTooNew'
  | 'backupFileNoVersion'
  | 'backupFileNoSettings'
  | 'backupLineInvalid'
  | 'backupNotFound'
  | 'cliCaptureIncomplete';

export class BackupError extends CodedError<BackupErrorCode> {}
