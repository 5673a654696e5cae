import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ModelScreen } from '../ModelScreen';
import { Toolbar } from '../Toolbar';
import type { useFileImport } from '../useFileImport';

interface ImportListScreenProps {
  readonly title: string;
  readonly fileImport: ReturnType<typeof useFileImport>;
  /** The main button, beside Import. */
  readonly action?: ReactNode;
  /** A virtualised list, and its overlays. */
  readonly children: ReactNode;
}

/** The frame of a list of stored items to which the pilot can add a file. */
export function ImportListScreen({ title, fileImport, action, children }: ImportListScreenProps) {
  const { t } = useTranslation();
  return (
    <ModelScreen
      title={title}
      isScrollable={false}
      pinned={fileImport.errorBanner}
      toolbar={
        <Toolbar>
          <Button
            variant="secondary"
            icon={action ? undefined : 'file-import-outline'}
            label={t(action ? 'backups.import' : 'backups.importFile')}
            isFlexible={!action}
            isBusy={fileImport.isImporting}
            onPress={fileImport.startImport}
          />
          {action}
        </Toolbar>
      }
    >
      {children}
    </ModelScreen>
  );
}
