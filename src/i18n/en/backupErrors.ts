export const backupErrors = {
  backupFileTooLarge: 'That file is over 5 MB, so it is not a backup. Choose another file.',
  backupFileEmpty: 'That file is empty. Save it again, or choose another file.',
  backupFileForeign:
    'That file is neither a Swashlink backup nor Rotorflight “diff all” or “dump all” text saved as UTF-8. Choose another file.',
  backupFileOtherFirmware:
    'That file comes from {{firmwareName}}, not Rotorflight. Its values do not fit this helicopter.',
  backupFileCutOff:
    'That file is incomplete: its end is missing or damaged. Save or send it again in full.',
  backupFileDamaged: 'That backup is damaged at “{{field}}”. Export it again.',
  backupFileTooNew: 'That backup was made by a newer Swashlink. Update the app to open it.',
  backupFileNoVersion:
    'That text does not say which firmware it is for. Save the whole “diff all”, including the “# Rotorflight” line at the top.',
  backupFileNoSettings:
    'That file sets nothing. If it is a preset, change UNCHECKED to CHECKED for the options you want.',
  backupLineInvalid:
    'Line {{lineNumber}} of that file cannot be read: “{{text}}”. Correct it, or save the file again.',
  backupNotFound: 'That backup has been deleted.',
  cliCaptureIncomplete:
    'The controller’s command line stopped before the end. Check the USB cable and try again.',
} as const;
