import {useState} from 'react';
import {useAccount} from '../../../context/useAccount';
import {useServices} from '../../../context/useServices';
import {
  createAccountJson,
  createRecordsCsv,
  type ExportFile,
} from '../../../domain/export';
import {useFormatter} from '../../../i18n/useFormatter';
import {useAsyncAction} from '../../../utils/useAsyncAction';

export type ExportFormat = 'json' | 'csv';

interface Export {
  activeFormat: ExportFormat | null;
  failedFormat: ExportFormat | null;
  exportFile: (format: ExportFormat) => Promise<void>;
}

export function useExport(): Export {
  const {adapters, session} = useServices();
  const {data} = useAccount();
  const {language} = useFormatter();
  const {activeName, runAction} = useAsyncAction<ExportFormat>();
  const [failedFormat, setFailedFormat] = useState<ExportFormat | null>(null);

  function createFile(format: ExportFormat): ExportFile {
    const {records, settings, visits, unlocksById} = data.state;
    const now = adapters.clock.getNow();
    if (format === 'csv') {
      return createRecordsCsv(records, language, now);
    }
    const {user} = session.signedIn!;
    const unlocks = [...unlocksById.values()];
    return createAccountJson({user, settings, records, visits, unlocks}, now);
  }

  async function saveFile(format: ExportFormat): Promise<void> {
    setFailedFormat(null);
    // Lets the spinner render before a large account is serialised.
    await new Promise(resolve => setTimeout(resolve, 0));
    try {
      await adapters.fileExporter.exportFile(createFile(format));
    } catch {
      setFailedFormat(format);
    }
  }

  return {
    activeFormat: activeName,
    failedFormat,
    exportFile: format => runAction(format, () => saveFile(format)),
  };
}
